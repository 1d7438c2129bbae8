import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { isConfirmed, isInHouse } from '@rumfa/contract/bookings/status';
import { lagosDate, lagosInstant, shiftDate, weekdayOf } from '@rumfa/contract/core/lagos-time';
import type { Customer } from '@rumfa/contract/marketplace/customer';

import {
  addService,
  addTimeBlock,
  completeBooking,
  fetchDayBookings,
  findService,
  placePaidBooking,
} from '../../actors/bookings';
import type { Merchant } from '../../actors/merchant';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const ROOM_TYPES = [
  {
    name: 'Standard room',
    priceKobo: 2_800_000,
    roomNumbers: ['101', '102', '103', '104', '105', '106', '107', '108'],
  },
  { name: 'Deluxe room', priceKobo: 3_600_000, roomNumbers: ['201', '202', '203', '204'] },
  {
    name: 'Executive suite',
    priceKobo: 4_500_000,
    roomNumbers: ['301', '302'],
    autoConfirm: false,
  },
];

/** One day's arrivals. Booked every day, they still fit into the rooms above. */
const ARRIVALS = [
  { roomTypeName: 'Standard room', nightCount: 2 },
  { roomTypeName: 'Deluxe room', nightCount: 3 },
  { roomTypeName: 'Standard room', nightCount: 3 },
  { roomTypeName: 'Executive suite', nightCount: 2 },
];
const ARRIVAL_COUNT_BY_WEEKDAY = [2, 3, 2, 3, 4, 4, 3];
const BOOKING_LEAD_DAYS = 4;

async function bookArrivals(
  { hotel, marketplace }: World,
  checkIn: string,
  count = inTurn(ARRIVAL_COUNT_BY_WEEKDAY, weekdayOf(checkIn)),
): Promise<void> {
  const requests = ARRIVALS.slice(0, count).map(async ({ roomTypeName, nightCount }, index) => {
    const roomType = await findService(marketplace, hotel.branchId, roomTypeName);
    const { id: bookingId, status } = await placePaidBooking(marketplace, roomType, {
      stay: { checkIn, checkOut: shiftDate(checkIn, nightCount) },
      customer: getGuest(weekdayOf(checkIn) * ARRIVALS.length + index),
    });
    if (status === 'pending')
      await hotel.call(bookingEndpoints.bookingConfirm, { branchId: hotel.branchId, bookingId });
  });
  await Promise.all(requests);
}

const GIVEN_NAMES = ['Emeka', 'Halima', 'Tobi', 'Grace', 'Sani', 'Ifeoma', 'David'];
const FAMILY_NAMES = ['Okonkwo', 'Yusuf', 'Adeleke', 'Bassey', 'Williams'];

/** The shared sample customers are too few to fill a hotel without repeats. */
function getGuest(index: number): Customer {
  return {
    id: `guest-${index}`,
    name: `${inTurn(GIVEN_NAMES, index)} ${inTurn(FAMILY_NAMES, index)}`,
    phone: `+234807555${1000 + index}`,
  };
}

async function checkInArrivals(hotel: Merchant, date: string, maxCount = Infinity): Promise<void> {
  const stays = await fetchDayBookings(hotel, date);
  const occupiedRooms = new Set(stays.filter(isInHouse).map(({ roomNumber }) => roomNumber));
  for (const stay of stays
    .filter((booking) => isConfirmed(booking) && !isInHouse(booking))
    .slice(0, maxCount)) {
    const roomNumber = ROOM_TYPES.find(({ name }) => name === stay.serviceName)?.roomNumbers.find(
      (candidate) => !occupiedRooms.has(candidate),
    );
    if (!roomNumber) throw new Error(`No room number of ${stay.serviceName} is free on ${date}.`);
    occupiedRooms.add(roomNumber);
    await hotel.call(bookingEndpoints.bookingCheckIn, {
      branchId: hotel.branchId,
      bookingId: stay.id,
      body: { roomNumber },
    });
  }
}

async function fetchDepartures(hotel: Merchant, date: string): Promise<BookingSummary[]> {
  return (await fetchDayBookings(hotel, date)).filter(
    (stay) => isInHouse(stay) && lagosDate(stay.end) <= date,
  );
}

const hotelStory: Story = {
  async setUp({ hotel }) {
    for (const { roomNumbers, ...fields } of ROOM_TYPES)
      await addService(hotel, {
        ...fields,
        pricingType: 'per_night',
        capacity: roomNumbers.length,
        cancelWindowHr: 48,
      });
  },

  async eachDay(world, { date, daysAgo }) {
    const { hotel, stack } = world;
    await Promise.all(
      (await fetchDepartures(hotel, date)).map((stay) => completeBooking(hotel, stay)),
    );
    // Older days get at most one arrival, so that the sample data loads quickly.
    await bookArrivals(
      world,
      shiftDate(date, BOOKING_LEAD_DAYS),
      daysAgo > 10 ? daysAgo % 2 : undefined,
    );
    stack.clock.set(lagosInstant(date, '15:00'));
    await checkInArrivals(hotel, date);
  },

  async today(world) {
    const { hotel, marketplace, stack } = world;
    const today = lagosDate(stack.clock.now());
    const [firstDeparture] = await fetchDepartures(hotel, today);
    if (firstDeparture) await completeBooking(hotel, firstDeparture);
    await checkInArrivals(hotel, today, 1);
    await bookArrivals(world, shiftDate(today, BOOKING_LEAD_DAYS));

    const suite = await findService(marketplace, hotel.branchId, 'Executive suite');
    await placePaidBooking(marketplace, suite, {
      stay: { checkIn: shiftDate(today, 6), checkOut: shiftDate(today, 9) },
      customer: inTurn(SAMPLE_CUSTOMERS, 3),
      note: 'Landing from London at 05:00. Is an early check-in possible?',
    });
    const standardRoom = await findService(marketplace, hotel.branchId, 'Standard room');
    await addTimeBlock(hotel, {
      start: lagosInstant(today, standardRoom.checkInTime).toISOString(),
      end: lagosInstant(shiftDate(today, 2), standardRoom.checkOutTime).toISOString(),
      serviceId: standardRoom.id,
      roomCount: 1,
      reason: 'Room 108: air conditioner repair',
    });
  },
};
export default hotelStory;
