import { DAY_MINUTES, lagosDate } from '@rumfa/contract/core/lagos-time';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { txnTypeSchema } from '@rumfa/contract/wallet/ledger';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { forfeitBalance } from '@rumfa/server/modules/wallet/forfeit-balance';
import { transact } from '@rumfa/server/platform/runtime';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { availableOf, ledgerOf } from '../support/records';
import { newOwner } from '../support/shop';
import { createFundedShop, createShopWithSale } from '../support/wallet';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();

async function listAllTxns({ call, businessId }, filter = {}, limit = 100) {
  const txns = [];
  let cursor;
  do {
    const page = await call(walletEndpoints.walletTxnList, {
      businessId,
      query: { ...filter, cursor, limit },
    });
    txns.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return txns;
}

/** Rows of two days: a cleared sale, a failed payout, a rejected order and a pending sale. */
async function createShopWithHistory() {
  const shop = await createFundedShop(stack);
  await finishTransfer(stack, await requestPayout(shop, 200_000), 'failed');
  await openForOrders(shop);
  const { id: orderId } = await shop.paidOrder();
  await shop.call(orderEndpoints.orderReject, { ...shop, orderId, body: { reason: 'Sold out' } });
  await shop.paidOrder();
  return shop;
}

test('a new business has empty balances', async () => {
  const owner = await newOwner(stack);
  expect(await owner.call(walletEndpoints.walletSummary, owner)).toEqual({
    availableKobo: 0,
    pendingKobo: 0,
    clearing: [],
  });
});

test('pending money is grouped by when it clears, with unfinished sales last', async () => {
  const shop = await createShopWithSale(stack, 800_000);
  await shop.paidOrder({ qty: 2 });
  const clearsAt = '2027-03-02T08:00:00.000Z';
  expect(await shop.call(walletEndpoints.walletSummary, shop)).toEqual({
    availableKobo: 0,
    pendingKobo: 2_280_000,
    clearing: [
      { firstAt: clearsAt, lastAt: clearsAt, amountKobo: 760_000 },
      { firstAt: null, lastAt: null, amountKobo: 1_520_000 },
    ],
  });
});

test('the owner receives an event when a sale clears', async () => {
  const shop = await createShopWithSale(stack);
  const listener = await listenAs(stack, shop.token);
  await stack.passTime(DAY_MINUTES);
  await expect
    .poll(() => listener.heard('wallet:updated'))
    .toEqual([{ businessId: shop.businessId }]);
});

test('each balance equals the sum of the rows with its status', async () => {
  const shop = await createShopWithHistory();
  const sumRows = async (status) =>
    (await listAllTxns(shop, { status })).reduce((total, txn) => total + txn.amountKobo, 0);
  expect(await shop.call(walletEndpoints.walletSummary, shop)).toMatchObject({
    availableKobo: await sumRows('available'),
    pendingKobo: await sumRows('pending'),
  });
});

test('the list holds every ledger row, newest first', async () => {
  const shop = await createShopWithHistory();
  const txns = await listAllTxns(shop, {}, 3);
  expect(txns.map(({ reason, amountKobo, status }) => [reason, amountKobo, status])).toEqual(
    (await ledgerOf(stack, shop)).reverse(),
  );
});

test('any combination of filters pages through exactly the matching rows', async () => {
  const shop = await createShopWithHistory();
  const allTxns = await listAllTxns(shop);
  const dateArbitrary = fc.constantFrom('2027-02-28', '2027-03-01', '2027-03-02');
  const filterArbitrary = fc.record(
    {
      type: fc.constantFrom(...txnTypeSchema.options),
      status: fc.constantFrom('pending', 'available'),
      branchId: fc.constant(shop.branchId),
      firstDate: dateArbitrary,
      lastDate: dateArbitrary,
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(filterArbitrary, async (filter) => {
      const { firstDate = '2000', lastDate = '2100', ...fields } = filter;
      const expectedTxns = allTxns
        .filter((txn) => Object.entries(fields).every(([name, value]) => txn[name] === value))
        .filter(
          (txn) => lagosDate(txn.createdAt) >= firstDate && lagosDate(txn.createdAt) <= lastDate,
        );
      expect(await listAllTxns(shop, filter, 2)).toEqual(expectedTxns);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a fee row names its order and customer', async () => {
  const shop = await createShopWithSale(stack);
  expect(await listAllTxns(shop, { type: 'fee' })).toMatchObject([
    { purpose: 'order', targetId: shop.orderId, orderNumber: 1001, payerName: 'Tunde Bakare' },
  ]);
});

test("a filter by another business's branch is not found", async () => {
  const [owner, stranger] = [await newOwner(stack), await newOwner(stack)];
  await expect(listAllTxns(owner, { branchId: stranger.branchId })).rejects.toMatchObject({
    status: 404,
  });
});

test('a malformed cursor is refused', async () => {
  const owner = await newOwner(stack);
  await expect(
    owner.call(walletEndpoints.walletTxnList, { ...owner, query: { cursor: 'x' } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test("a sale's breakdown lists its rows and their net", async () => {
  const shop = await createShopWithSale(stack, 800_000);
  expect(await shop.call(walletEndpoints.saleBreakdown, shop)).toEqual({
    lines: [
      { reason: 'order', amountKobo: 800_000 },
      { reason: 'service_fee', amountKobo: -40_000 },
    ],
    netKobo: 760_000,
  });
});

test('a balance under ₦100 can be forfeited', async () => {
  const shop = await createFundedShop(stack, 10_000);
  await transact(stack.server.runtime, (tx) => forfeitBalance(tx, shop.businessId));
  expect(await availableOf(stack, shop)).toBe(0);
  expect((await ledgerOf(stack, shop)).at(-1)).toEqual(['forfeit', -9500, 'available']);
});

test('a balance of ₦100 cannot be forfeited', async () => {
  const shop = await createFundedShop(stack, 10_526);
  await expect(
    transact(stack.server.runtime, (tx) => forfeitBalance(tx, shop.businessId)),
  ).rejects.toMatchObject({ code: 'balance_too_large' });
});
