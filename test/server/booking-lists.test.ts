import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { addStaffBooking } from '@rumfa/dev/actors/bookings';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { expect, test } from 'vitest';

import { createHotel, createSalon, toIsoTime } from '../support/venue';
import { serverForTests } from './harness';

const stack = await serverForTests();

/** Follows the cursors with a page size of 1. */
async function listAllIds({ call, branchId }, endpoint, query) {
  const items = await readAllPages((cursor) =>
    call(endpoint, { branchId, query: { ...query, limit: 1, cursor } }),
  );
  return items.map(({ id }) => id);
}

test('the calendar pages through exactly the stays that overlap its dates, by start', async () => {
  const hotel = await createHotel(stack, { capacity: 5 });
  await hotel.bookStay('2027-03-02', '2027-03-04');
  await hotel.bookStay('2027-03-20', '2027-03-21');
  await hotel.cancelAsCustomer(await hotel.bookStay('2027-03-09', '2027-03-12'));
  const expectedStays = [
    await hotel.bookStay('2027-03-08', '2027-03-11'),
    await hotel.bookStay('2027-03-10', '2027-03-11'),
    await hotel.bookStay('2027-03-12', '2027-03-13'),
    await hotel.bookStay('2027-03-19', '2027-03-25'),
  ];
  expect(
    await listAllIds(hotel, calendarEndpoints.calendarBookingList, {
      from: '2027-03-10',
      to: '2027-03-20',
    }),
  ).toEqual(expectedStays.map(({ id }) => id));
});

test('a search that matches two names of a customer lists each booking once, newest first', async () => {
  const salon = await createSalon(stack);
  const addBooking = (time) =>
    addStaffBooking(salon, salon.service, { start: toIsoTime(time), customerName: 'Ada Adamu' });
  const firstBooking = await addBooking('10:00');
  const secondBooking = await addBooking('12:00');
  expect(
    await listAllIds(salon, bookingEndpoints.bookingList, { tab: 'done', search: 'ada' }),
  ).toEqual([secondBooking.id, firstBooking.id]);
});
