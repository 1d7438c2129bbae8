import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { bookingEndpoints, type CustomerBooking } from '@rumfa/contract/bookings/endpoints';
import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { BOOKING_STATUS_NAMES } from '@rumfa/contract/bookings/status';
import { clockTime } from '@rumfa/contract/businesses/hours';
import { calendarDate } from '@rumfa/contract/core/fields';
import {
  formatDate,
  lagosDate,
  lagosInstant,
  lagosTime,
  shiftDate,
} from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { formatServicePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';
import { type Command, InvalidArgumentError, Option } from 'commander';

import {
  type CustomerBookingRequest,
  fetchSlots,
  findService,
  placeBooking,
  placePaidBooking,
} from '../../actors/bookings';
import type { Call } from '../../api-client';
import { readAllPages, startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

interface BookOptions extends VisitOptions {
  date: string;
  time?: string;
  minutes?: number;
  nights: number;
  note?: string;
  unpaid?: boolean;
}

const SERVICE_ARGUMENT = ['[service]', 'words from its name (default: the first one)'] as const;

function createOptionParser(
  schema: typeof clockTime | typeof calendarDate,
): (value: string) => string {
  return (value) => {
    const message = schema.safeParse(value).error?.issues[0]?.message;
    if (message) throw new InvalidArgumentError(message);
    return value;
  };
}

function createDateOption(): Option {
  return new Option('--date <YYYY-MM-DD>', 'the Lagos date')
    .argParser(createOptionParser(calendarDate))
    .default(shiftDate(lagosDate(Date.now()), 1), 'tomorrow');
}

function formatPlacesLeft(count: number): string {
  return count === 0 ? 'Full' : `${count} left`;
}

async function listAvailability(
  marketplace: Call,
  service: Service,
  date: string,
): Promise<string[]> {
  if (!isNightly(service)) {
    const slots = await fetchSlots(marketplace, service, date);
    return slots.map(
      ({ start, placesLeft }) => `${lagosTime(start)}  ${formatPlacesLeft(placesLeft)}`,
    );
  }
  const { roomTypes } = await marketplace(calendarEndpoints.listingRoomNights, {
    branchId: service.branchId,
    query: { from: date, to: shiftDate(date, 1, 'week') },
  });
  const nights = roomTypes.find(({ serviceId }) => serviceId === service.id)?.nights ?? [];
  return nights.map(
    (night) => `${formatDate(night.date, 'ddd D MMM')}  ${formatPlacesLeft(night.roomsLeft)}`,
  );
}

async function resolveTiming(
  marketplace: Call,
  service: Service,
  { date, time, minutes, nights }: BookOptions,
): Promise<CustomerBookingRequest> {
  if (isNightly(service)) return { stay: { checkIn: date, checkOut: shiftDate(date, nights) } };
  if (time) return { start: lagosInstant(date, time).toISOString(), durationMin: minutes };
  const slot = (await fetchSlots(marketplace, service, date, minutes)).find(
    ({ placesLeft }) => placesLeft > 0,
  );
  if (!slot) throw new Error(`${service.name} has no free slot on ${date}. Pass another --date.`);
  return { start: slot.start, durationMin: minutes };
}

function describeBooking(booking: CustomerBooking): string {
  return `${booking.serviceName}, ${formatBookingPeriod(booking)}, ${formatNaira(booking.priceKobo)}: ${BOOKING_STATUS_NAMES[booking.status]} (id ${booking.id})`;
}

export default function addBookingCommands(program: Command, marketplace: Call): void {
  visitCommand(program, 'services')
    .description("list a branch's services and room types")
    .action(async (options: VisitOptions) => {
      const { branch } = await startVisit(marketplace, options);
      const services = await readAllPages((cursor) =>
        marketplace(serviceEndpoints.listingServices, { branchId: branch.id, query: { cursor } }),
      );
      const lines = services
        .filter(({ available }) => available)
        .map((service) => `${service.name}: ${formatServicePrice(service)}`);
      console.log(lines.join('\n') || `${titleOf(branch)} has nothing to book.`);
    });

  visitCommand(program, 'slots')
    .description("show a day's slots, or a week of rooms left")
    .argument(...SERVICE_ARGUMENT)
    .addOption(createDateOption())
    .action(async (search: string | undefined, options: BookOptions) => {
      const { branch } = await startVisit(marketplace, options);
      const service = await findService(marketplace, branch.id, search);
      const lines = await listAvailability(marketplace, service, options.date);
      console.log(
        `${service.name} at ${titleOf(branch)}, ${options.date}\n${lines.join('\n') || 'No slots.'}`,
      );
    });

  visitCommand(program, 'book')
    .description('book a service or a room and pay for it')
    .argument(...SERVICE_ARGUMENT)
    .addOption(createDateOption())
    .option(
      '--time <HH:mm>',
      'the start (default: the first free slot)',
      createOptionParser(clockTime),
    )
    .option('--minutes <count>', 'the length of a per-hour booking', Number)
    .option('--nights <count>', 'the length of a stay', Number, 1)
    .option('--note <text>', 'a note for the business')
    .option('--unpaid', 'print the checkout link and do not pay')
    .action(async (search: string | undefined, options: BookOptions) => {
      const { branch, customer } = await startVisit(marketplace, options);
      const service = await findService(marketplace, branch.id, search);
      const request = {
        ...(await resolveTiming(marketplace, service, options)),
        customer,
        note: options.note,
      };
      const booking = await (options.unpaid ? placeBooking : placePaidBooking)(
        marketplace,
        service,
        request,
      );
      console.log(describeBooking(booking));
      if (options.unpaid && booking.paymentRef) {
        const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, {
          reference: booking.paymentRef,
        });
        console.log(`Pay at ${checkoutUrl}`);
      }
    });

  program
    .command('cancel-booking <id>')
    .description('cancel a booking')
    .action(async (bookingId: string) => {
      const booking = await marketplace(bookingEndpoints.customerBookingCancel, { bookingId });
      console.log(
        `${describeBooking(booking)}\nRefunded: ${formatNaira(booking.paidKobo - booking.refundableKobo)}`,
      );
    });
}
