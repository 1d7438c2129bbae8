import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { isConfirmed } from '@rumfa/contract/bookings/status';
import {
  datesBetween,
  lagosDate,
  lagosInstant,
  shiftDate,
  weekdayOf,
} from '@rumfa/contract/core/lagos-time';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import type { ServiceFields } from '@rumfa/contract/services/schemas';

import {
  addResource,
  addService,
  addStaffBooking,
  addTimeBlock,
  completeBooking,
  fetchDayBookings,
  findService,
  placePaidBooking,
} from '../../actors/bookings';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const STYLIST_NAMES = ['Bisi', 'Amaka', 'Zainab'];

const SERVICES: (Partial<ServiceFields> & { stylistNames: string[] })[] = [
  {
    name: 'Knotless braids',
    pricingType: 'from',
    priceKobo: 2_500_000,
    durationMin: 180,
    bufferMin: 15,
    leadTimeMin: 120,
    stylistNames: ['Bisi', 'Amaka'],
  },
  { name: 'Cornrows', priceKobo: 900_000, durationMin: 90, stylistNames: ['Bisi', 'Amaka'] },
  { name: 'Wash and set', priceKobo: 800_000, durationMin: 90, stylistNames: STYLIST_NAMES },
  { name: 'Silk press', priceKobo: 1_500_000, durationMin: 120, stylistNames: ['Amaka'] },
  { name: 'Pedicure', priceKobo: 700_000, durationMin: 60, stylistNames: ['Zainab'] },
  {
    name: 'Make-up and gele',
    pricingType: 'per_hour',
    priceKobo: 1_200_000,
    cancelWindowHr: 48,
    autoConfirm: false,
    stylistNames: ['Zainab'],
  },
];

/** A fully booked day in which no stylist has two appointments at once. */
const DAY_TEMPLATE = [
  {
    time: '09:00',
    serviceName: 'Knotless braids',
    stylistName: 'Bisi',
    note: 'Waist length, colour 27',
  },
  { time: '10:00', serviceName: 'Wash and set', stylistName: 'Amaka' },
  { time: '10:30', serviceName: 'Pedicure', stylistName: 'Zainab' },
  { time: '12:30', serviceName: 'Silk press', stylistName: 'Amaka' },
  { time: '13:00', serviceName: 'Cornrows', stylistName: 'Bisi' },
  { time: '14:30', serviceName: 'Pedicure', stylistName: 'Zainab' },
  { time: '15:30', serviceName: 'Knotless braids', stylistName: 'Bisi' },
  { time: '16:00', serviceName: 'Wash and set', stylistName: 'Amaka', note: 'Sensitive scalp' },
];

async function findStylistId(
  { salon: { call, branchId } }: World,
  name: string,
): Promise<string | undefined> {
  const { items } = await call(serviceEndpoints.resourceList, { branchId });
  return items.find((resource) => resource.name === name)?.id;
}

/** Books `count` entries of the template. Every third one is a phone booking that staff enter. */
async function bookDay(world: World, date: string, count: number): Promise<void> {
  const { salon, marketplace } = world;
  const weekday = weekdayOf(date);
  const requests = Array.from({ length: count }, async (_, index) => {
    const { time, serviceName, stylistName, note } = inTurn(DAY_TEMPLATE, weekday + index * 3);
    const customer = inTurn(SAMPLE_CUSTOMERS, weekday * 2 + index);
    const service = await findService(marketplace, salon.branchId, serviceName);
    const request = {
      start: lagosInstant(date, time).toISOString(),
      resourceId: await findStylistId(world, stylistName),
      note,
    };
    return index % 3 === 2
      ? addStaffBooking(salon, service, {
          ...request,
          customerName: customer.name,
          customerPhone: customer.phone,
        })
      : placePaidBooking(marketplace, service, { ...request, customer });
  });
  await Promise.all(requests);
}

async function finishEndedBookings({ salon, stack }: World): Promise<void> {
  const now = stack.clock.now();
  const bookings = await fetchDayBookings(salon, lagosDate(now));
  const ended = bookings.filter((booking) => isConfirmed(booking) && new Date(booking.end) <= now);
  const noShow = weekdayOf(lagosDate(now)) === 3 ? ended[2] : undefined;
  await Promise.all(
    ended.map((booking) =>
      booking === noShow
        ? salon.call(bookingEndpoints.bookingNoShow, {
            branchId: salon.branchId,
            bookingId: booking.id,
          })
        : completeBooking(salon, booking),
    ),
  );
}

const BOOKING_COUNT_BY_WEEKDAY = [4, 4, 5, 5, 6, 7, 8];

const salonStory: Story = {
  async setUp({ salon }) {
    const stylists = await Promise.all(STYLIST_NAMES.map((name) => addResource(salon, name)));
    for (const { stylistNames, ...fields } of SERVICES) {
      const resourceIds = stylists
        .filter(({ name }) => stylistNames.includes(name))
        .map(({ id }) => id);
      await addService(salon, { ...fields, resourceIds, capacity: resourceIds.length });
    }
  },

  async eachDay(world, { date, daysAgo }) {
    const tomorrow = shiftDate(date, 1);
    // Days before the last week get one booking each, so that the sample data loads quickly.
    await bookDay(
      world,
      tomorrow,
      daysAgo > 7 ? 1 : inTurn(BOOKING_COUNT_BY_WEEKDAY, weekdayOf(tomorrow)),
    );
    if (daysAgo === 1) {
      await addTimeBlock(world.salon, {
        start: lagosInstant(tomorrow, '14:30').toISOString(),
        end: lagosInstant(tomorrow, '15:30').toISOString(),
        resourceId: await findStylistId(world, 'Amaka'),
        reason: 'School run',
      });
    }
    world.stack.clock.set(lagosInstant(date, '19:00'));
    await finishEndedBookings(world);
  },

  async today(world) {
    const { salon, marketplace, stack } = world;
    const today = lagosDate(stack.clock.now());
    await finishEndedBookings(world);
    for (const [index, date] of datesBetween(shiftDate(today, 1), shiftDate(today, 7)).entries())
      await bookDay(world, date, 6 - index);

    const makeUp = await findService(marketplace, salon.branchId, 'Make-up');
    for (const daysAhead of [1, 3]) {
      await placePaidBooking(marketplace, makeUp, {
        start: lagosInstant(shiftDate(today, daysAhead), '12:00').toISOString(),
        durationMin: 120,
        customer: inTurn(SAMPLE_CUSTOMERS, daysAhead),
        note: 'For a wedding. I will bring my own gele.',
      });
    }
  },
};
export default salonStory;
