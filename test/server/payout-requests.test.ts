import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { addService, addStaffBooking } from '@rumfa/dev/actors/bookings';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { expect, test } from 'vitest';

import { availableOf, ledgerOf } from '../support/records';
import { toIsoTime } from '../support/venue';
import { createFundedShop } from '../support/wallet';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

test('a payout is processing and debited as soon as it is requested', async () => {
  const shop = await createFundedShop(stack);
  expect(await requestPayout(shop, 500_000)).toMatchObject({ status: 'processing' });
  expect((await ledgerOf(stack, shop)).at(-1)).toEqual(['payout', -500_000, 'available']);
  expect(await availableOf(stack, shop)).toBe(0);
});

test.each([
  [500_001, 'insufficient_balance'],
  [99_999, 'invalid_input'],
])('a payout of %i kobo from ₦5,000 is refused as %s', async (amountKobo, code) => {
  const shop = await createFundedShop(stack);
  await expect(requestPayout(shop, amountKobo)).rejects.toMatchObject({ code });
  expect(await availableOf(stack, shop)).toBe(500_000);
});

test('two phones that each request ₦3,000 of ₦5,000 at once make one payout', async () => {
  const shop = await createFundedShop(stack);
  const outcomes = await outcomesOf([requestPayout(shop, 300_000), requestPayout(shop, 300_000)]);
  expect(outcomes).toEqual(['ok', 'payout_in_progress']);
  expect(await availableOf(stack, shop)).toBe(200_000);
});

test('a second payout is allowed once the first is paid', async () => {
  const shop = await createFundedShop(stack);
  await finishTransfer(stack, await requestPayout(shop, 100_000), 'success');
  await requestPayout(shop, 100_000);
  expect(await availableOf(stack, shop)).toBe(300_000);
});

test('a repeated request returns the first payout and debits once', async () => {
  const shop = await createFundedShop(stack);
  const id = crypto.randomUUID();
  const [first, second] = await Promise.all([
    requestPayout(shop, 200_000, { id }),
    requestPayout(shop, 200_000, { id }),
  ]);
  expect(second).toEqual(first);
  expect(await availableOf(stack, shop)).toBe(300_000);
});

test("another business's payout id is refused", async () => {
  const { id } = await requestPayout(await createFundedShop(stack), 100_000);
  await expect(requestPayout(await createFundedShop(stack), 100_000, { id })).rejects.toMatchObject(
    { code: 'id_taken' },
  );
});

test('a closing payout may be under ₦1,000, and ends trading', async () => {
  const shop = await createFundedShop(stack, 50_000);
  await requestPayout(shop, 47_500, { closing: true });
  expect(await availableOf(stack, shop)).toBe(0);
  expect(await shop.call(businessEndpoints.branchDetail, shop)).toMatchObject({ archived: true });
});

test('a closing payout of part of the balance is refused, and trading continues', async () => {
  const shop = await createFundedShop(stack);
  await expect(requestPayout(shop, 50_000, { closing: true })).rejects.toMatchObject({
    code: 'balance_not_final',
  });
  expect(await shop.call(businessEndpoints.branchDetail, shop)).toMatchObject({ archived: false });
});

test('a closing payout is refused while money is pending', async () => {
  const shop = await createFundedShop(stack);
  await openForOrders(shop);
  await shop.paidOrder();
  await expect(requestPayout(shop, 500_000, { closing: true })).rejects.toMatchObject({
    code: 'balance_not_final',
  });
});

test('a closing payout is refused while a booking with no Paystack money is open', async () => {
  const shop = await createFundedShop(stack);
  await addStaffBooking(shop, await addService(shop), { start: toIsoTime('12:00') });
  await expect(requestPayout(shop, 500_000, { closing: true })).rejects.toMatchObject({
    code: 'work_outstanding',
  });
});

test('a closing payout under ₦100 is refused', async () => {
  const shop = await createFundedShop(stack, 10_000);
  await expect(requestPayout(shop, 9500, { closing: true })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a failed closing payout can be requested again', async () => {
  const shop = await createFundedShop(stack, 50_000);
  await finishTransfer(stack, await requestPayout(shop, 47_500, { closing: true }), 'failed');
  expect(await requestPayout(shop, 47_500, { closing: true })).toMatchObject({
    status: 'processing',
  });
});
