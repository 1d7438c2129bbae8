import { expect } from '@playwright/test';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { addStaffBooking } from '@rumfa/dev/actors/bookings';

import { newOwner } from '../support/shop';
import { createHotel, createSalon, TODAY, toIsoTime } from '../support/venue';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

test('check 7: a slot at capacity is shown as full when another booking is rescheduled', async ({
  page,
  stack,
  signInAs,
}) => {
  const salon = await createSalon(stack, { capacity: 1 });
  await addStaffBooking(salon, salon.service, { start: toIsoTime('10:00', TODAY) });
  await addStaffBooking(salon, salon.service, {
    start: toIsoTime('12:00', TODAY),
    customerName: 'Aisha Bello',
  });
  await signInAs(salon);
  await selectTab(page, 'Bookings');
  await getButton(page, /^Wash and set, Aisha Bello/).click();
  await getButton(page, 'Reschedule').click();
  await expect(page.getByRole('radio', { name: '10:00, Full' })).toBeDisabled();

  await page.getByRole('radio', { name: '11:00, 1 left' }).click();
  await getButton(page, 'Move to Mon 1 Mar, 11:00').click();
  await expect(getVisibleText(page, '11:00–12:00 · 1 hr')).toBeVisible();
});

test('a request arrives without a reload and can be confirmed', async ({
  page,
  stack,
  signInAs,
}) => {
  const salon = await createSalon(stack, { autoConfirm: false });
  await signInAs(salon);
  await selectTab(page, 'Bookings');
  await getVisibleText(page, /^No bookings on this day/).waitFor();
  const booking = await salon.bookSlot('10:00');
  await getButton(page, '1 request to answer').click();
  await getButton(page, 'Confirm').click();

  await expect(getVisibleText(page, 'No requests to answer')).toBeVisible();
  expect((await salon.callBooking('bookingDetail', booking)).status).toBe('confirmed');
});

test('a new salon adds a service and serves a walk-in', async ({ page, stack, signInAs }) => {
  await signInAs(await newOwner(stack, { category: 'salon' }));
  await selectTab(page, 'Bookings');
  await getButton(page, 'Add a service').click();
  await getField(page, 'Name').fill('Cornrows');
  await getField(page, 'Price').fill('9,000');
  await getButton(page, 'Add a person or place').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Bisi');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save service').click();

  await getButton(page, 'New booking').click();
  await getField(page, "Customer's name").fill('Kemi');
  await getButton(page, 'Add booking').click();
  await getButton(page, /^Cornrows, Kemi, .*, Bisi$/).click();
  await getButton(page, 'Complete').click();
  await page.getByRole('radio', { name: 'Paid ₦9,000.00 at the venue' }).click();
  await getButton(page, 'Complete booking').click();

  await expect(getVisibleText(page, '₦9,000.00 paid at the venue')).toBeVisible();
});

test('deleting a service with unsaved edits returns to the list', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await createSalon(stack));
  await page.goto('/services');
  await getButton(page, /^Wash and set/).click();
  await getField(page, 'Name').fill('Wash');
  await getButton(page, 'Delete service').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No services yet')).toBeVisible();
});

test('a block warns about the booking under it, and can be removed again', async ({
  page,
  stack,
  signInAs,
}) => {
  const salon = await createSalon(stack);
  await addStaffBooking(salon, salon.service, { start: toIsoTime('13:00', TODAY) });
  await signInAs(salon);
  await selectTab(page, 'Bookings');
  await getButton(page, 'Block time').click();
  await expect(getVisibleText(page, 'This affects 1 booking')).toBeVisible();

  await getField(page, 'Reason').fill('Generator service');
  await getButton(page, 'Save block').click();
  await getButton(page, 'Blocked, 13:00–14:00, Generator service').click();
  await getButton(page, 'Remove block').click();
  await expect(page.getByText('Generator service')).toHaveCount(0);
});

test('a hotel checks a guest in, extends the stay and checks them out', async ({
  page,
  stack,
  signInAs,
}) => {
  const hotel = await createHotel(stack);
  await hotel.bookStay(TODAY, '2027-03-02');
  await signInAs(hotel);
  await selectTab(page, 'Bookings');
  await getButton(page, /^Tunde Bakare/).click();
  await getButton(page, 'Check in').click();
  await getField(page, 'Room number').fill('12');
  await getButton(page, 'Check in guest').click();
  await getButton(page, 'Extend stay').click();
  await getButton(page, 'Add 1 night').click();
  await expect(getButton(page, 'Collect ₦45,000.00')).toBeVisible();

  await getButton(page, 'Check out').click();
  await page.getByRole('radio', { name: 'Paid ₦45,000.00 at the venue' }).click();
  await getButton(page, 'Check out guest').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '1 of 1 left')).toBeVisible();
});

test('at 02:00 a room can be taken out of service for the night in progress', async ({
  page,
  stack,
  signInAs,
}) => {
  stack.clock.set(lagosInstant('2027-03-02', '02:00'));
  await signInAs(await createHotel(stack));
  await selectTab(page, 'Bookings');
  await getButton(page, 'Take rooms out of service').click();
  await getButton(page, /^First night/).click();
  await page.getByRole('button', { name: /Monday 1 March/ }).click();
  await getField(page, 'Reason').fill('Burst pipe');
  await getButton(page, 'Save block').click();

  await expect(getVisibleText(page, 'Full')).toBeVisible();
});
