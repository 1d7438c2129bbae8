import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { addStaffBooking } from '@rumfa/dev/actors/bookings';
import { payAtCheckout } from '@rumfa/dev/actors/customer';
import { describe, expect, test } from 'vitest';

import { archiveBranch } from '../support/ads';
import { alertsOf, availableOf, ledgerOf } from '../support/records';
import { newMember } from '../support/shop';
import { createSalon, TODAY, toIsoTime } from '../support/venue';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();

const FULL_REFUND = ['refund', -800_000, 'available'];

async function openPaystackCheckout({ marketplace }, reference: string) {
  const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, { reference });
  return { submitPayment: async () => (await fetch(checkoutUrl, { method: 'POST' })).text() };
}

async function openBalanceCheckout(salon, booking) {
  const { checkoutUrl } = await salon.callBooking('bookingBalanceCheckout', booking);
  return openPaystackCheckout(salon, checkoutUrl.split('/').at(-1));
}

describe('payment', () => {
  test('auto-confirm waits for the payment', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.holdSlot('10:00');
    expect(booking.status).toBe('pending');
    await payAtCheckout(salon.marketplace, booking.paymentRef);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('confirmed');
  });

  test('a duplicated webhook gives one sale, one fee and one alert', async () => {
    const salon = await createSalon(stack);
    stack.paystack.account.webhookCopies = 2;
    await salon.bookSlot('10:00');
    expect(await ledgerOf(stack, salon)).toEqual([
      ['booking', 800_000, 'pending'],
      ['service_fee', -40_000, 'pending'],
    ]);
    expect(await alertsOf(stack, salon, 'booking')).toEqual([
      'New booking from Tunde Bakare: Wash and set, Wed 3 Mar, 10:00–11:00',
    ]);
  });

  test('an unpaid booking cannot be confirmed', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    await expect(
      salon.callBooking('bookingConfirm', await salon.holdSlot('10:00')),
    ).rejects.toMatchObject({ code: 'booking_unpaid' });
  });

  test('an unpaid booking holds its slot for 15 minutes', async () => {
    const salon = await createSalon(stack);
    await salon.holdSlot('10:00');
    await stack.passTime(14);
    expect(await salon.listFreeTimes()).not.toContain('10:00');
    await stack.passTime(1);
    expect(await salon.listFreeTimes()).toContain('10:00');
  });

  test('a payment that arrives after the hold expired is refunded', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.holdSlot('10:00');
    const checkout = await openPaystackCheckout(salon, booking.paymentRef);
    await stack.passTime(16);
    await checkout.submitPayment();
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('cancelled');
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a payment that an outage hid until after the booked time is refunded', async () => {
    const salon = await createSalon(stack);
    stack.paystack.account.webhookCopies = 0;
    const booking = await salon.bookSlot('10:00', { start: toIsoTime('10:00', TODAY) });
    stack.paystack.outage = 'down';
    await stack.passTime(119);
    stack.paystack.outage = 'none';
    await stack.passTime(1);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('cancelled');
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a balance paid after the branch was archived is refunded', async () => {
    const salon = await createSalon(stack);
    const booking = await addStaffBooking(salon, salon.service, { isWalkIn: true });
    await salon.callBooking('bookingComplete', booking, {});
    const checkout = await openBalanceCheckout(salon, booking);
    await archiveBranch(salon);
    await checkout.submitPayment();
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a free booking needs no payment', async () => {
    const salon = await createSalon(stack, { priceKobo: 0 });
    expect(await salon.holdSlot('10:00')).toMatchObject({ status: 'confirmed', paymentRef: null });
  });

  test('an hourly price is the rate times the minutes over 60, rounded half up', async () => {
    const salon = await createSalon(stack, { pricingType: 'per_hour', priceKobo: 100_001 });
    expect((await salon.holdSlot('10:00', { durationMin: 90 })).priceKobo).toBe(150_002);
  });
});

describe('requests', () => {
  test('a request unanswered for 24 hours is declined and refunded', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    const booking = await salon.bookSlot('10:00');
    await stack.passTime(DAY_MINUTES - 1);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('pending');
    await stack.passTime(1);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('declined');
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a request cannot be confirmed at its start, even if the job is late', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    const booking = await salon.bookSlot('11:00', { start: toIsoTime('11:00', TODAY) });
    stack.clock.set(booking.start);
    await expect(salon.callBooking('bookingConfirm', booking)).rejects.toMatchObject({
      code: 'booking_expired',
    });
  });

  test('a confirmed request does not expire', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    const booking = await salon.callBooking('bookingConfirm', await salon.bookSlot('10:00'));
    await stack.passTime(DAY_MINUTES);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('confirmed');
  });

  test('declining refunds in full', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    await salon.callBooking('bookingDecline', await salon.bookSlot('10:00'), {
      reason: 'Fully booked',
    });
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });
});

describe('cancellation', () => {
  test('a customer who cancels exactly at the window is refunded', async () => {
    const salon = await createSalon(stack, { cancelWindowHr: 2 });
    const booking = await salon.bookSlot('12:00');
    stack.clock.set(toIsoTime('10:00'));
    await salon.cancelAsCustomer(booking);
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('the money of a late cancellation clears to the merchant after 24 hours', async () => {
    const salon = await createSalon(stack, { cancelWindowHr: 2 });
    const booking = await salon.bookSlot('12:00');
    stack.clock.set(toIsoTime('10:01'));
    await salon.cancelAsCustomer(booking);
    await stack.passTime(DAY_MINUTES);
    expect(await availableOf(stack, salon)).toBe(760_000);
  });

  test('a late cancellation of a pending request is refunded', async () => {
    const salon = await createSalon(stack, { cancelWindowHr: 72, autoConfirm: false });
    await salon.cancelAsCustomer(await salon.bookSlot('10:00'));
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a late cancellation of a request that the merchant moved and confirmed is refunded', async () => {
    const salon = await createSalon(stack, { cancelWindowHr: 72, autoConfirm: false });
    const booking = await salon.bookSlot('10:00');
    await salon.callBooking('bookingReschedule', booking, { start: toIsoTime('12:00') });
    await salon.callBooking('bookingConfirm', booking);
    await salon.cancelAsCustomer(booking);
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('a repeated customer cancellation alerts the merchant once', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('10:00');
    await Promise.all([salon.cancelAsCustomer(booking), salon.cancelAsCustomer(booking)]);
    expect(
      (await alertsOf(stack, salon, 'booking')).filter((title) => title.includes('cancelled')),
    ).toHaveLength(1);
  });

  test("a merchant's cancellation refunds in full, even within the window", async () => {
    const salon = await createSalon(stack, { cancelWindowHr: 72 });
    await salon.callBooking('bookingCancel', await salon.bookSlot('10:00'), { reason: 'No power' });
    expect(await ledgerOf(stack, salon)).toContainEqual(FULL_REFUND);
  });

  test('staff cannot cancel a confirmed booking', async () => {
    const salon = await createSalon(stack);
    const { id: bookingId } = await salon.bookSlot('10:00');
    const { call, branchId } = await newMember(stack, salon, 'staff');
    await expect(
      call(bookingEndpoints.bookingCancel, { branchId, bookingId, body: { reason: 'No power' } }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe('completion', () => {
  const FINAL_ACTIONS = [
    ['bookingComplete', {}],
    ['bookingNoShow', undefined],
  ] as const;

  test.each(FINAL_ACTIONS)('%s is refused before the start', async (endpointName, body) => {
    const salon = await createSalon(stack);
    await expect(
      salon.callBooking(endpointName, await salon.bookSlot('10:00'), body),
    ).rejects.toMatchObject({ code: 'booking_not_started' });
  });

  test.each(FINAL_ACTIONS)('the money clears 24 hours after %s', async (endpointName, body) => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('10:00');
    stack.clock.set(booking.end);
    await salon.callBooking(endpointName, booking, body);
    await stack.passTime(DAY_MINUTES - 1);
    expect(await availableOf(stack, salon)).toBe(0);
    await stack.passTime(1);
    expect(await availableOf(stack, salon)).toBe(760_000);
  });

  test('a fixed price cannot be changed at completion', async () => {
    const salon = await createSalon(stack);
    const booking = await addStaffBooking(salon, salon.service, { isWalkIn: true });
    await expect(
      salon.callBooking('bookingComplete', booking, { finalPriceKobo: 900_000 }),
    ).rejects.toThrow('The price of this booking is fixed.');
  });
});

describe('a "from" price', () => {
  async function startFromPriceBooking() {
    const salon = await createSalon(stack, { pricingType: 'from' });
    const booking = await salon.bookSlot('10:00');
    stack.clock.set(booking.end);
    return {
      salon,
      booking,
      completeBooking: (body) => salon.callBooking('bookingComplete', booking, body),
    };
  }

  test('completion needs the final price', async () => {
    const { completeBooking } = await startFromPriceBooking();
    await expect(completeBooking({})).rejects.toThrow('Enter the final price.');
  });

  test('the final price cannot be less than what was paid', async () => {
    const { completeBooking } = await startFromPriceBooking();
    await expect(completeBooking({ finalPriceKobo: 700_000 })).rejects.toThrow(
      'Enter at least the ₦8,000.00 already paid.',
    );
  });

  test('a balance paid by Paystack bears the fee and clears', async () => {
    const { salon, booking, completeBooking } = await startFromPriceBooking();
    await completeBooking({ finalPriceKobo: 1_000_000 });
    await (await openBalanceCheckout(salon, booking)).submitPayment();
    await stack.passTime(DAY_MINUTES);
    expect(await availableOf(stack, salon)).toBe(950_000);
  });

  test('a balance paid at the venue never enters the wallet', async () => {
    const { salon, completeBooking } = await startFromPriceBooking();
    expect(
      await completeBooking({ finalPriceKobo: 1_000_000, isBalancePaidAtVenue: true }),
    ).toMatchObject({ venuePaidKobo: 200_000, balanceKobo: 0 });
    await stack.passTime(DAY_MINUTES);
    expect(await availableOf(stack, salon)).toBe(760_000);
  });

  test('asking twice for the balance link returns the same link', async () => {
    const { salon, booking, completeBooking } = await startFromPriceBooking();
    await completeBooking({ finalPriceKobo: 1_000_000 });
    const [first, second] = await Promise.all([
      salon.callBooking('bookingBalanceCheckout', booking),
      salon.callBooking('bookingBalanceCheckout', booking),
    ]);
    expect(second).toEqual(first);
  });

  test('a balance paid by Paystack after it was paid at the venue is refunded', async () => {
    const { salon, booking, completeBooking } = await startFromPriceBooking();
    await completeBooking({ finalPriceKobo: 1_000_000 });
    const checkout = await openBalanceCheckout(salon, booking);
    await salon.callBooking('bookingVenuePayment', booking);
    await checkout.submitPayment();
    expect(await ledgerOf(stack, salon)).toContainEqual(['refund', -200_000, 'available']);
  });
});

test('a booking entered by staff survives the expiry of its payment link', async () => {
  const salon = await createSalon(stack);
  const booking = await addStaffBooking(salon, salon.service, { start: toIsoTime('10:00') });
  await salon.callBooking('bookingBalanceCheckout', booking);
  await stack.passTime(DAY_MINUTES + 1);
  expect((await salon.callBooking('bookingDetail', booking)).status).toBe('confirmed');
});

test("the summary counts today's bookings, paid requests and overdue bookings", async () => {
  const salon = await createSalon(stack, { autoConfirm: false });
  await addStaffBooking(salon, salon.service, { isWalkIn: true });
  await addStaffBooking(salon, salon.service, { start: toIsoTime('15:00', TODAY) });
  await salon.bookSlot('10:00');
  await salon.holdSlot('12:00');
  stack.clock.advance(60);
  expect(await salon.call(bookingEndpoints.bookingSummary, salon)).toEqual({
    todayCount: 2,
    pendingCount: 1,
    overdueCount: 1,
    hasServices: true,
  });
});

test.each(['olatunji', '0803 123', '08031234567'])(
  'a search for "%s" finds the booking in any tab',
  async (search) => {
    const salon = await createSalon(stack);
    await salon.holdSlot('12:00');
    const { id } = await addStaffBooking(salon, salon.service, {
      start: toIsoTime('10:00'),
      customerName: 'Yetunde Ọlátúnjí',
      customerPhone: '0803 123 4567',
    });
    const { items } = await salon.call(bookingEndpoints.bookingList, {
      branchId: salon.branchId,
      query: { tab: 'done', search },
    });
    expect(items).toMatchObject([{ id }]);
  },
);

test('staff receive a socket event for a new booking', async () => {
  const salon = await createSalon(stack);
  const listener = await listenAs(stack, (await newMember(stack, salon, 'staff')).token);
  const booking = await salon.bookSlot('10:00');
  await expect
    .poll(() => listener.heard('booking:updated'))
    .toContainEqual({
      branchId: salon.branchId,
      bookingId: booking.id,
      status: 'confirmed',
      version: booking.version,
    });
});
