import { parseNaira } from '@rumfa/contract/core/money';
import { Argument, Option } from 'commander';

import type { CourierFleet } from '../../stand-ins/courier/fleet';
import type { CourierStandIn } from '../../stand-ins/courier/start';
import type { ControlDesk } from '../serve-controls';

const COURIER_STATES = {
  up: (courier) => courier.resetBehaviour(),
  down: (courier) => (courier.outage = 'down'),
  'lose-requests': (courier) => (courier.outage = 'lose-requests'),
  'lose-answers': (courier) => (courier.outage = 'lose-answers'),
  'lose-events': (courier) => (courier.fleet.webhookCopies = 0),
  'no-riders': (courier) => (courier.hasFreeRiders = false),
  'link-only': (courier) => courier.setTrackingMode('link'),
} satisfies Record<string, (courier: CourierStandIn) => void>;

export default function addRiderControls({ program, stack, say }: ControlDesk): void {
  const couriers = Object.values(stack.couriers);

  async function endLiveTrips(
    orderNumber: string | undefined,
    endTrip: (fleet: CourierFleet, reference: string) => Promise<void>,
  ): Promise<void> {
    const matches = couriers
      .flatMap(({ fleet }) => fleet.listLiveTrips().map((trip) => ({ fleet, trip })))
      .filter(({ trip }) => orderNumber === undefined || trip.orderNumber === Number(orderNumber));
    if (matches.length === 0)
      throw new Error('No partner rider is on that job. Request one in the app first.');
    for (const { fleet, trip } of matches) {
      await endTrip(fleet, trip.report.reference);
      say(`The trip for order #${trip.orderNumber} is now: ${trip.report.status}.`);
    }
  }

  function setPaused(isPaused: boolean): void {
    for (const courier of couriers) courier.isPaused = isPaused;
    say(isPaused ? 'Riders are paused.' : 'Riders are moving.');
  }

  const rider = program
    .command('rider')
    .description("fail, finish, pause or resume the partners' riders");
  rider
    .command('fail')
    .description('fail live trips')
    .argument('[order-number]', 'default: every live trip')
    .option('--bill <naira>', 'the charge for the failed attempt (default: none)', parseBill)
    .action((orderNumber: string | undefined, { bill }: { bill?: number }) =>
      endLiveTrips(orderNumber, (fleet, reference) => fleet.failTrip(reference, bill)),
    );
  rider
    .command('deliver')
    .description('deliver live trips now')
    .argument('[order-number]', 'default: every live trip')
    .option('--bill <naira>', 'the final charge (default: the quote)', parseBill)
    .action((orderNumber: string | undefined, { bill }: { bill?: number }) =>
      endLiveTrips(orderNumber, (fleet, reference) => fleet.deliverOrder(reference, bill)),
    );
  rider
    .command('pause')
    .description('stop assigning and moving riders')
    .action(() => setPaused(true));
  rider
    .command('resume')
    .description('assign and move riders again')
    .action(() => setPaused(false));

  program
    .command('courier')
    .description('change how the delivery partners behave; "up" restores the default')
    .addArgument(new Argument('<state>').choices(Object.keys(COURIER_STATES)))
    .addOption(
      new Option('--only <partner>', 'default: every partner').choices(Object.keys(stack.couriers)),
    )
    .action((state: keyof typeof COURIER_STATES, { only }: { only?: string }) => {
      for (const courier of couriers.filter(({ profile }) => !only || profile.id === only)) {
        COURIER_STATES[state](courier);
        say(`${courier.profile.name} is now: ${state}.`);
      }
    });
}

function parseBill(naira: string): number {
  const kobo = parseNaira(naira);
  if (kobo === null || kobo < 0)
    throw new Error(`--bill must be an amount such as 500, not "${naira}".`);
  return kobo;
}
