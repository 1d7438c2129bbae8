import { randomUUID } from 'node:crypto';

import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { reportEndpoints } from '@rumfa/contract/reports/endpoints';
import type { Period } from '@rumfa/contract/reports/periods';
import { addService, completeBooking, placePaidBooking } from '@rumfa/dev/actors/bookings';
import { payCollection, requestCounterPayment } from '@rumfa/dev/actors/collections';
import { type Merchant, openForOrders } from '@rumfa/dev/actors/merchant';
import { DELIVERY_TO_IKATE, serveOrder } from '@rumfa/dev/actors/orders';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { addBranch } from '@rumfa/dev/actors/profile';
import { lockPayment } from '@rumfa/server/modules/payments/payment-rows';
import { postToSale } from '@rumfa/server/modules/payments/sale';
import { transact } from '@rumfa/server/platform/runtime';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { ledgerOf } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const { runtime } = stack.server;

function readReport({ call, branchId }: Merchant, period: Period, date?: string) {
  return call(reportEndpoints.branchRevenue, { branchId, query: { period, date } });
}

async function addSale(
  merchant: Merchant,
  amountKobo: number,
  date = '2027-03-01',
  time = '09:00',
) {
  stack.clock.freezeAt(lagosInstant(date, time));
  const collection = await requestCounterPayment(merchant, { amountKobo });
  await payCollection(collection);
  return collection;
}

function refundSale({ call, branchId }: Merchant, paymentRef: string, amountKobo: number) {
  return call(refundEndpoints.refundCreate, {
    branchId,
    paymentRef,
    body: { id: randomUUID(), amountKobo, reason: 'Charged twice' },
  });
}

describe('a day with a delivery, a rejected order and a partly refunded counter sale', () => {
  async function createTradingDay() {
    const shop = await openShop(stack, { priceKobo: 1_000_000 });
    const { paymentRef } = await shop.paidOrder({ delivery: DELIVERY_TO_IKATE });
    await transact(runtime, async (tx) =>
      postToSale(tx, await lockPayment(tx, paymentRef), [
        { reason: 'rider', amountKobo: -180_000, ref: `${paymentRef}-rider` },
      ]),
    );
    const rejectedOrder = await shop.paidOrder();
    await shop.call(orderEndpoints.orderReject, {
      branchId: shop.branchId,
      orderId: rejectedOrder.id,
      body: { reason: 'Sold out' },
    });
    await refundSale(shop, (await addSale(shop, 102_435)).paymentRef, 20_000);
    return shop;
  }

  test('splits into gross, fees and refunds', async () => {
    const { totals } = await readReport(await createTradingDay(), 'day');
    expect(totals).toEqual({
      saleCount: 3,
      grossKobo: 2_252_435,
      serviceFeesKobo: 61_622,
      riderChargesKobo: 180_000,
      refundsKobo: 1_020_000,
      netKobo: 990_813,
    });
  });

  test('has a net equal to the sum of the ledger', async () => {
    const shop = await createTradingDay();
    const ledgerKobo = (await ledgerOf(stack, shop)).reduce(
      (sum, [, amountKobo]) => sum + Number(amountKobo),
      0,
    );
    expect((await readReport(shop, 'day')).totals.netKobo).toBe(ledgerKobo);
  });

  test('agrees with Home', async () => {
    const shop = await createTradingDay();
    const { totals } = await readReport(shop, 'day');
    const { today } = await shop.call(homeEndpoints.dashboard, { branchId: shop.branchId });
    expect(today).toEqual({
      takingsKobo: totals.grossKobo - totals.refundsKobo,
      netKobo: totals.netKobo,
      sales: totals.saleCount,
    });
  });
});

test('a day is charted by Lagos hour', async () => {
  const owner = await newOwner(stack);
  await addSale(owner, 100_000, '2027-03-02', '00:00');
  await addSale(owner, 200_000, '2027-03-02', '00:59');
  await addSale(owner, 400_000, '2027-03-02', '23:59');
  expect((await readReport(owner, 'day')).grossSeriesKobo).toEqual([
    300_000,
    ...Array(22).fill(0),
    400_000,
  ]);
});

test('a week runs from Monday to midnight on Sunday in Lagos', async () => {
  const owner = await newOwner(stack);
  await addSale(owner, 100_000, '2027-03-01');
  await addSale(owner, 200_000, '2027-03-07', '23:59');
  await addSale(owner, 400_000, '2027-03-08', '00:00');
  expect((await readReport(owner, 'week', '2027-03-04')).grossSeriesKobo).toEqual([
    100_000, 0, 0, 0, 0, 0, 200_000,
  ]);
});

test('a week in progress is compared with the same days of the week before', async () => {
  const owner = await newOwner(stack);
  await addSale(owner, 100_000, '2027-03-02');
  await addSale(owner, 200_000, '2027-03-03');
  await addSale(owner, 400_000, '2027-03-09');
  expect((await readReport(owner, 'week')).previous).toMatchObject({
    from: '2027-03-01',
    to: '2027-03-03',
    totals: { grossKobo: 100_000 },
  });
});

test('a refund counts in the month it was made, and leaves the month of the sale unchanged', async () => {
  stack.clock.freezeAt(lagosInstant('2027-03-31'));
  const owner = await newOwner(stack);
  const { paymentRef } = await addSale(owner, 100_000, '2027-03-31', '23:30');
  stack.clock.advance(60);
  await refundSale(owner, paymentRef, 100_000);
  expect(await readReport(owner, 'month', '2027-03-31')).toMatchObject({
    totals: { netKobo: 95_000 },
  });
  expect(await readReport(owner, 'month', '2027-04-01')).toMatchObject({
    totals: { netKobo: -95_000 },
  });
});

test('the owner reads one branch or the sum of all', async () => {
  const owner = await newOwner(stack);
  await addSale(owner, 100_000);
  await addSale(await addBranch(owner), 200_000);
  const allBranches = await owner.call(reportEndpoints.businessRevenue, {
    businessId: owner.businessId,
    query: { period: 'week' },
  });
  const firstBranch = await readReport(owner, 'week');
  expect([firstBranch.totals.grossKobo, allBranches.totals.grossKobo]).toEqual([100_000, 300_000]);
});

test('a manager reads their branch but not the whole business', async () => {
  const manager = await newMember(stack, await newOwner(stack), 'manager');
  await expect(readReport(manager, 'week')).resolves.toMatchObject({ from: '2027-03-01' });
  await expect(
    manager.call(reportEndpoints.businessRevenue, {
      businessId: manager.businessId,
      query: { period: 'week' },
    }),
  ).rejects.toMatchObject({ status: 403 });
});

test('a report is served while the ledger, payments, orders and bookings are locked', async () => {
  const shop = await openShop(stack, { priceKobo: 350_000 });
  await serveOrder(shop, (await shop.paidOrder()).id);
  const report = await transact(runtime, async (tx) => {
    await sql`lock table wallet_txns, payments, orders, bookings`.execute(tx.db);
    return readReport(shop, 'month');
  });
  expect(report).toMatchObject({ totals: { grossKobo: 350_000 }, bestSellers: [{ quantity: 1 }] });
});

describe('best sellers', () => {
  test('rank products and services together by amount', async () => {
    const shop = await openShop(stack, { name: 'Party jollof', priceKobo: 350_000 });
    const service = await addService(shop, { name: 'Private room', priceKobo: 800_000 });
    const start = lagosInstant('2027-03-01', '12:00');
    const booking = await placePaidBooking(shop.marketplace, service, {
      start: start.toISOString(),
    });
    await serveOrder(shop, (await shop.paidOrder({ qty: 2 })).id);
    stack.clock.freezeAt(start);
    await completeBooking(shop, booking);

    expect((await readReport(shop, 'day')).bestSellers).toEqual([
      { id: service.id, kind: 'service', name: 'Private room', quantity: 1, amountKobo: 800_000 },
      {
        id: shop.product.id,
        kind: 'product',
        name: 'Party jollof',
        quantity: 2,
        amountKobo: 700_000,
      },
    ]);
  });

  test('leave out an order that is not completed', async () => {
    const shop = await openShop(stack);
    await shop.paidOrder();
    expect((await readReport(shop, 'day')).bestSellers).toEqual([]);
  });

  test.each([
    ['day', 12],
    ['week', 14],
    ['month', 15],
  ] as const)('of a %s add up rolled-up and staged sales', async (period, expectedQuantity) => {
    const shop = await openShop(stack);
    for (const [date, qty] of [
      ['2027-03-07', 1],
      ['2027-03-08', 2],
      ['2027-03-09', 4],
      ['2027-03-09', 8],
    ] as const) {
      await stack.passTime(1);
      stack.clock.freezeAt(lagosInstant(date, '00:30'));
      await openForOrders(shop);
      await serveOrder(shop, (await shop.paidOrder({ qty })).id);
    }
    expect((await readReport(shop, period)).bestSellers).toMatchObject([
      { quantity: expectedQuantity },
    ]);
  });

  test('include an item that a staged sale lifts into the top ten', async () => {
    const shop = await openShop(stack, { priceKobo: 300_000 });
    const lines = [usualLine(shop.product)];
    for (let index = 0; index < 10; index += 1)
      lines.push(usualLine(await addProduct(shop, { name: `Dish ${index}`, priceKobo: 400_000 })));
    await serveOrder(shop, (await shop.paidOrder({ lines })).id);
    await stack.passTime(1);
    await serveOrder(shop, (await shop.paidOrder()).id);

    const { bestSellers } = await readReport(shop, 'day');
    expect(bestSellers.map(({ amountKobo }) => amountKobo)).toEqual([
      600_000,
      ...Array(9).fill(400_000),
    ]);
  });

  test('count every order that completes during a roll-up', async () => {
    const shop = await openShop(stack);
    await serveOrder(shop, (await shop.paidOrder()).id);
    const orders = await Promise.all(Array.from({ length: 9 }, () => shop.paidOrder()));
    await Promise.all([stack.passTime(1), ...orders.map(({ id }) => serveOrder(shop, id))]);
    await stack.passTime(1);
    expect(
      await runtime.db
        .selectFrom('stagedItemSales')
        .selectAll()
        .where('branchId', '=', shop.branchId)
        .execute(),
    ).toEqual([]);
    expect((await readReport(shop, 'day')).bestSellers).toMatchObject([{ quantity: 10 }]);
  });
});
