import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { serviceFee } from '@rumfa/contract/wallet/ledger';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { afterEach, expect, test } from 'vitest';

import { alertsOf, availableOf, ledgerOf, refundsAtPaystack } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { createFundedShop, createShopWithSale } from '../support/wallet';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();
const { account } = stack.paystack;

afterEach(() => {
  account.keepsRefundReferences = true;
});

function refundSale({ call, branchId, paymentRef }, amountKobo: number, id = crypto.randomUUID()) {
  return call(refundEndpoints.refundCreate, {
    branchId,
    paymentRef,
    body: { id, amountKobo, reason: 'Arrived cold' },
  });
}

async function listRefunds(shop) {
  return (await shop.call(refundEndpoints.paymentRefunds, shop)).refunds;
}

/** A ₦2,000 refund of a ₦10,000 sale, which Paystack has moved to `providerStatus`. */
async function createRefundWithStatus(providerStatus) {
  const shop = await createShopWithSale(stack, 1_000_000);
  const { id: reference } = await refundSale(shop, 200_000);
  await stack.passTime(0);
  await account.moveRefund(refundsAtPaystack(stack, shop.paymentRef)[0], providerStatus);
  await stack.passTime(0);
  return { ...shop, reference };
}

test('refunds of ₦2,000 and ₦8,000 return ₦100 and ₦400 of the fee, and settle the sale', async () => {
  const shop = await createShopWithSale(stack, 1_000_000);
  await refundSale(shop, 200_000);
  await refundSale(shop, 800_000);
  expect(await ledgerOf(stack, shop)).toEqual([
    ['order', 1_000_000, 'available'],
    ['service_fee', -50_000, 'available'],
    ['refund', -200_000, 'available'],
    ['fee_reversal', 10_000, 'available'],
    ['refund', -800_000, 'available'],
    ['fee_reversal', 40_000, 'available'],
  ]);
});

test("a manager's refund records their name", async () => {
  const shop = await createShopWithSale(stack);
  const manager = await newMember(stack, shop, 'manager');
  expect(await refundSale({ ...shop, ...manager }, 100_000)).toMatchObject({
    status: 'requested',
    requestedByName: 'Musa Garba',
  });
});

test('a sale that is not finished cannot be refunded', async () => {
  const shop = await openShop(stack);
  const { paymentRef } = await shop.paidOrder();
  await expect(refundSale({ ...shop, paymentRef }, 100)).rejects.toMatchObject({
    code: 'sale_not_finished',
  });
});

test("another business's sale is not found", async () => {
  const { paymentRef } = await createShopWithSale(stack);
  await expect(refundSale({ ...(await newOwner(stack)), paymentRef }, 100)).rejects.toMatchObject({
    status: 404,
  });
});

test('a repeated request refunds once', async () => {
  const shop = await createShopWithSale(stack);
  const id = crypto.randomUUID();
  await Promise.all([refundSale(shop, 100_000, id), refundSale(shop, 100_000, id)]);
  await stack.passTime(0);
  expect(refundsAtPaystack(stack, shop.paymentRef)).toMatchObject([{ amount: 100_000 }]);
});

test('concurrent refunds never exceed the payment', async () => {
  const shop = await createShopWithSale(stack, 1_000_000);
  expect(await outcomesOf([refundSale(shop, 600_000), refundSale(shop, 600_000)])).toEqual([
    'ok',
    'refund_too_large',
  ]);
});

test('a refund after a payout leaves a negative balance, which blocks payouts but not trade', async () => {
  const shop = await createFundedShop(stack, 1_000_000);
  await finishTransfer(stack, await requestPayout(shop, 950_000), 'success');
  await refundSale(shop, 200_000);
  await openForOrders(shop);
  expect(await availableOf(stack, shop)).toBe(-190_000);
  await expect(requestPayout(shop, 100_000)).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
  expect(await shop.paidOrder()).toMatchObject({ paid: true });
});

test.each([
  ['failed', 'failed'],
  ['needs-attention', 'needs_attention'],
])('a refund that Paystack marks %s is stuck, with one alert', async (providerStatus, status) => {
  const shop = await createRefundWithStatus(providerStatus);
  await stack.passTime(60);
  expect(await listRefunds(shop)).toMatchObject([{ status, stuck: true }]);
  expect(await alertsOf(stack, shop, 'refund')).toEqual([
    'A refund of ₦2,000.00 has not reached the customer',
  ]);
});

test('a refund is stuck after an hour without reaching Paystack', async () => {
  const shop = await createShopWithSale(stack);
  await refundSale(shop, 100_000);
  stack.paystack.outage = 'down';
  await stack.passTime(60);
  expect(await listRefunds(shop)).toMatchObject([{ status: 'requested', stuck: true }]);
});

test('a refund is stuck after 14 days of processing', async () => {
  const shop = await createRefundWithStatus('processing');
  await stack.passTime(14 * DAY_MINUTES);
  expect(await listRefunds(shop)).toMatchObject([{ status: 'processing', stuck: true }]);
});

test('a stuck refund that finishes with no webhook is found by polling', async () => {
  const shop = await createRefundWithStatus('needs-attention');
  account.webhookCopies = 0;
  await account.moveRefund(refundsAtPaystack(stack, shop.paymentRef)[0], 'processed');
  await stack.passTime(60);
  expect(await listRefunds(shop)).toMatchObject([{ status: 'processed', stuck: false }]);
});

test('the list pages through stuck refunds before newer ones', async () => {
  const shop = await createRefundWithStatus('failed');
  stack.clock.advance(5);
  const newerRefund = await refundSale(shop, 100_000);
  const firstPage = await shop.call(refundEndpoints.refundList, { ...shop, query: { limit: 1 } });
  const secondPage = await shop.call(refundEndpoints.refundList, {
    ...shop,
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    shop.reference,
    newerRefund.id,
  ]);
});

test('sending a failed refund again does not debit the wallet again', async () => {
  const shop = await createRefundWithStatus('failed');
  const ledgerBefore = await ledgerOf(stack, shop);
  await shop.call(refundEndpoints.refundRetry, shop);
  await stack.passTime(0);
  expect(await listRefunds(shop)).toMatchObject([{ status: 'processing', stuck: false }]);
  expect(await ledgerOf(stack, shop)).toEqual(ledgerBefore);
});

test.each([true, false])(
  'a repeated retry sends one new refund (reference kept: %s)',
  async (keepsReferences) => {
    account.keepsRefundReferences = keepsReferences;
    const shop = await createRefundWithStatus('failed');
    await shop.call(refundEndpoints.refundRetry, shop);
    await stack.passTime(0);
    await shop.call(refundEndpoints.refundRetry, shop);
    await stack.passTime(60);
    expect(refundsAtPaystack(stack, shop.paymentRef)).toMatchObject([
      { status: 'failed' },
      { status: 'pending' },
    ]);
  },
);

test('a lost dispute whose events come twice is debited once, and no refund is sent', async () => {
  const shop = await createFundedShop(stack, 1_000_000);
  account.webhookCopies = 2;
  await account.disputeCharge(shop.paymentRef, { refund_amount: 400_000 });
  await stack.passTime(0);
  expect((await ledgerOf(stack, shop)).slice(2)).toEqual([
    ['dispute', -400_000, 'available'],
    ['fee_reversal', 20_000, 'available'],
  ]);
  expect(refundsAtPaystack(stack, shop.paymentRef)).toEqual([]);
});

test('a declined dispute debits nothing', async () => {
  const shop = await createFundedShop(stack);
  await account.disputeCharge(shop.paymentRef, { resolution: 'declined' });
  expect(await availableOf(stack, shop)).toBe(500_000);
});

test('a lost dispute debits only the part of the sale that was not refunded', async () => {
  const shop = await createFundedShop(stack, 1_000_000);
  await refundSale(shop, 200_000);
  await account.disputeCharge(shop.paymentRef);
  expect(await ledgerOf(stack, shop)).toContainEqual(['dispute', -800_000, 'available']);
});

test('the balance reconciles with the money that Paystack moved', async () => {
  const shop = await createFundedShop(stack, 1_234_567);
  const paidPayout = await requestPayout(shop, 300_001);
  await finishTransfer(stack, paidPayout, 'success');
  await finishTransfer(stack, await requestPayout(shop, 150_000), 'reversed');
  await refundSale(shop, 111_111);
  await stack.passTime(0);
  const dispute = await account.disputeCharge(shop.paymentRef, { refund_amount: 22_229 });

  const [refund] = refundsAtPaystack(stack, shop.paymentRef);
  const collectedKobo =
    account.records.charges[shop.paymentRef].amount - refund.amount - dispute.refund_amount;
  const transferredKobo = account.findTransfer(paidPayout.reference).amount;
  expect(await availableOf(stack, shop)).toBe(
    collectedKobo - serviceFee(collectedKobo) - transferredKobo,
  );
});
