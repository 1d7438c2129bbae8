import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { addStaffBooking, addTimeBlock, fetchDayBookings } from '@rumfa/dev/actors/bookings';
import { createWeeklyHours, updateBranch } from '@rumfa/dev/actors/profile';
import { describe, expect, test } from 'vitest';

import { createHotel, TODAY, toIsoTime } from '../support/venue';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

async function listRoomsLeft({ marketplace, branchId }, from: string, to: string) {
  const { roomTypes } = await marketplace(calendarEndpoints.listingRoomNights, {
    branchId,
    query: { from, to },
  });
  return roomTypes[0].nights.map(({ roomsLeft }) => roomsLeft);
}

const checkIn = (hotel, stay, roomNumber = '12') =>
  hotel.callBooking('bookingCheckIn', stay, { roomNumber });
const createRoomBlock = ({ service }) => ({
  start: toIsoTime('14:00', '2027-03-12'),
  end: toIsoTime('12:00', '2027-03-14'),
  serviceId: service.id,
  resourceId: null,
  roomCount: 1,
});

test('with the suite taken 12–14 March, 10–12 and 14–15 both succeed', async () => {
  const hotel = await createHotel(stack);
  await hotel.bookStay('2027-03-12', '2027-03-14');
  expect(await hotel.bookStay('2027-03-10', '2027-03-12')).toMatchObject({
    status: 'confirmed',
    priceKobo: 9_000_000,
  });
  expect(await hotel.bookStay('2027-03-14', '2027-03-15')).toMatchObject({
    status: 'confirmed',
    priceKobo: 4_500_000,
  });
});

test('a stay with one full night is refused, naming that night', async () => {
  const hotel = await createHotel(stack);
  await hotel.bookStay('2027-03-12', '2027-03-13');
  await expect(hotel.bookStay('2027-03-10', '2027-03-15')).rejects.toThrow(
    'Suite is full on the night of Fri 12 Mar.',
  );
});

test('ten simultaneous requests for the last room give one stay', async () => {
  const hotel = await createHotel(stack);
  const outcomes = await outcomesOf(
    Array.from({ length: 10 }, () => hotel.bookStay('2027-03-12', '2027-03-14')),
  );
  expect(outcomes).toEqual(['ok', ...Array(9).fill('slot_full')]);
});

test.each([
  ['2027-03-12', 'Check-out must be after check-in.'],
  ['2027-06-13', 'A stay can be at most 92 nights.'],
])('a stay from 12 March to %s is refused', async (checkOut, message) => {
  await expect((await createHotel(stack)).bookStay('2027-03-12', checkOut)).rejects.toThrow(
    message,
  );
});

test('opening hours do not apply to a stay', async () => {
  const hotel = await createHotel(stack);
  await updateBranch(hotel, { hours: createWeeklyHours('08:00', '10:00') });
  expect((await hotel.bookStay('2027-03-12', '2027-03-14')).status).toBe('confirmed');
});

test('a request for tonight made after check-in time can be answered until midnight', async () => {
  const hotel = await createHotel(stack, { autoConfirm: false });
  stack.clock.set(toIsoTime('20:00', TODAY));
  expect((await hotel.bookStay(TODAY, '2027-03-02')).respondBy).toBe(
    toIsoTime('00:00', '2027-03-02'),
  );
});

test('a request moved to tonight after check-in time can be answered until midnight', async () => {
  const hotel = await createHotel(stack, { autoConfirm: false });
  const stay = await hotel.bookStay('2027-03-02', '2027-03-03');
  const evening = toIsoTime('20:00', TODAY);
  stack.clock.set(evening);
  const { respondBy } = await hotel.callBooking('bookingReschedule', stay, { start: evening });
  expect(respondBy).toBe(toIsoTime('00:00', '2027-03-02'));
});

test('a guest who walks in at 01:00 can take the night that began the day before', async () => {
  const hotel = await createHotel(stack);
  stack.clock.set(toIsoTime('01:00', '2027-03-02'));
  const stay = await addStaffBooking(hotel, hotel.service, {
    isWalkIn: true,
    stay: { checkIn: TODAY, checkOut: '2027-03-02' },
  });
  expect(stay).toMatchObject({ status: 'confirmed', priceKobo: 4_500_000 });
});

test('one room out of service takes one room from each of its nights', async () => {
  const hotel = await createHotel(stack, { capacity: 3 });
  await addTimeBlock(hotel, createRoomBlock(hotel));
  expect(await listRoomsLeft(hotel, '2027-03-11', '2027-03-15')).toEqual([3, 2, 2, 3]);
});

test('a block on all services leaves the rooms on sale', async () => {
  const hotel = await createHotel(stack);
  await addTimeBlock(hotel, { ...createRoomBlock(hotel), serviceId: null, roomCount: null });
  expect(await listRoomsLeft(hotel, '2027-03-12', '2027-03-14')).toEqual([1, 1]);
});

test('a block on all services affects no stay', async () => {
  const hotel = await createHotel(stack);
  await hotel.bookStay('2027-03-12', '2027-03-14');
  const { count } = await hotel.call(calendarEndpoints.affectedBookingList, {
    branchId: hotel.branchId,
    body: { block: { ...createRoomBlock(hotel), serviceId: null, roomCount: null } },
  });
  expect(count).toBe(0);
});

test.each([
  [1, 1],
  [2, 0],
])(
  'with %i rooms and one stay, a room out of service affects %i stays',
  async (capacity, expectedCount) => {
    const hotel = await createHotel(stack, { capacity });
    await hotel.bookStay('2027-03-13', '2027-03-15');
    const { count } = await hotel.call(calendarEndpoints.affectedBookingList, {
      branchId: hotel.branchId,
      body: { block: createRoomBlock(hotel) },
    });
    expect(count).toBe(expectedCount);
  },
);

test('a guest cannot check in before the arrival date', async () => {
  const hotel = await createHotel(stack);
  await expect(
    checkIn(hotel, await hotel.bookStay('2027-03-02', '2027-03-03')),
  ).rejects.toMatchObject({ code: 'booking_not_started' });
});

test('a guest cannot check in once the stay has ended', async () => {
  const hotel = await createHotel(stack);
  const stay = await hotel.bookStay(TODAY, '2027-03-02');
  stack.clock.set(toIsoTime('12:00', '2027-03-02'));
  await expect(checkIn(hotel, stay)).rejects.toMatchObject({ code: 'stay_ended' });
});

test('a guest who stays past check-out time can still change room', async () => {
  const hotel = await createHotel(stack);
  const stay = await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-02'));
  stack.clock.set(toIsoTime('15:00', '2027-03-02'));
  expect((await checkIn(hotel, stay, '14')).roomNumber).toBe('14');
});

describe('a guest who arrives at 02:00 on the arrival date', () => {
  async function createEarlyArrival(capacity = 1) {
    const hotel = await createHotel(stack, { capacity });
    const stay = await hotel.bookStay('2027-03-02', '2027-03-03');
    stack.clock.set(toIsoTime('02:00', '2027-03-02'));
    const addWalkIn = () =>
      addStaffBooking(hotel, hotel.service, {
        isWalkIn: true,
        stay: { checkIn: TODAY, checkOut: '2027-03-02' },
      });
    return { hotel, stay, addWalkIn };
  }

  test('holds one room on the night in progress and one on the booked night', async () => {
    const { hotel, stay } = await createEarlyArrival(3);
    await checkIn(hotel, stay);
    expect(await listRoomsLeft(hotel, TODAY, '2027-03-04')).toEqual([2, 2, 3]);
  });

  test('does not share the last room with a simultaneous walk-in', async () => {
    const { hotel, stay, addWalkIn } = await createEarlyArrival();
    expect(await outcomesOf([checkIn(hotel, stay), addWalkIn()])).toEqual(['ok', 'slot_full']);
  });

  test('is told to wait when the night in progress is full', async () => {
    const { hotel, stay, addWalkIn } = await createEarlyArrival();
    await addWalkIn();
    await expect(checkIn(hotel, stay)).rejects.toThrow('Check this guest in after 06:00');
  });

  test('can change room on that night', async () => {
    const { hotel, stay } = await createEarlyArrival();
    await checkIn(hotel, stay);
    expect((await checkIn(hotel, stay, '14')).roomNumber).toBe('14');
  });
});

test('two guests cannot check in to one room', async () => {
  const hotel = await createHotel(stack, { capacity: 2 });
  const [first, second] = await Promise.all([
    hotel.bookStay(TODAY, '2027-03-03'),
    hotel.bookStay(TODAY, '2027-03-03'),
  ]);
  expect(await outcomesOf([checkIn(hotel, first, '12a'), checkIn(hotel, second, '12A')])).toEqual([
    'ok',
    'room_occupied',
  ]);
});

test('a guest who has checked in cannot cancel', async () => {
  const hotel = await createHotel(stack);
  const stay = await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-03'));
  await expect(hotel.cancelAsCustomer(stay)).rejects.toMatchObject({
    code: 'booking_state_conflict',
  });
});

test('a repeated extension adds its nights to the balance once', async () => {
  const hotel = await createHotel(stack);
  const stay = await hotel.bookStay(TODAY, '2027-03-02');
  await hotel.callBooking('bookingExtend', stay, { checkOut: '2027-03-04' });
  expect(await hotel.callBooking('bookingExtend', stay, { checkOut: '2027-03-04' })).toMatchObject({
    end: toIsoTime('12:00', '2027-03-04'),
    balanceKobo: 9_000_000,
  });
});

test('a stay cannot be extended into a full night', async () => {
  const hotel = await createHotel(stack);
  const stay = await hotel.bookStay(TODAY, '2027-03-02');
  await hotel.bookStay('2027-03-03', '2027-03-04');
  await expect(
    hotel.callBooking('bookingExtend', stay, { checkOut: '2027-03-04' }),
  ).rejects.toMatchObject({ code: 'slot_full' });
});

test('an early check-out frees the remaining nights and refunds nothing', async () => {
  const hotel = await createHotel(stack);
  const stay = await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-04'));
  stack.clock.set(toIsoTime('08:00', '2027-03-02'));
  expect((await hotel.callBooking('bookingComplete', stay, {})).refundableKobo).toBe(13_500_000);
  expect(await listRoomsLeft(hotel, '2027-03-02', '2027-03-04')).toEqual([1, 1]);
});

test('a moved stay keeps its number of nights and may overlap its old dates', async () => {
  const hotel = await createHotel(stack);
  await hotel.callBooking('bookingReschedule', await hotel.bookStay('2027-03-12', '2027-03-14'), {
    start: toIsoTime('00:00', '2027-03-13'),
  });
  expect(await listRoomsLeft(hotel, '2027-03-12', '2027-03-16')).toEqual([1, 0, 0, 1]);
});

test('a guest who is still checked in after check-out time holds a room tonight only', async () => {
  const hotel = await createHotel(stack);
  await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-02'));
  stack.clock.set(toIsoTime('12:01', '2027-03-02'));
  expect(await listRoomsLeft(hotel, '2027-03-02', '2027-03-04')).toEqual([0, 1]);
  await expect(hotel.bookStay('2027-03-02', '2027-03-03')).rejects.toMatchObject({
    code: 'slot_full',
  });
});

test("an overstay does not block the guest's own extension", async () => {
  const hotel = await createHotel(stack);
  const stay = await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-02'));
  stack.clock.set(toIsoTime('15:00', '2027-03-02'));
  expect(await hotel.callBooking('bookingExtend', stay, { checkOut: '2027-03-03' })).toMatchObject({
    balanceKobo: 4_500_000,
  });
});

test("a guest who stays past the check-out date remains on today's calendar", async () => {
  const hotel = await createHotel(stack);
  const { id } = await checkIn(hotel, await hotel.bookStay(TODAY, '2027-03-02'));
  stack.clock.set(toIsoTime('09:00', '2027-03-04'));
  expect(await fetchDayBookings(hotel, '2027-03-04')).toMatchObject([{ id }]);
});
