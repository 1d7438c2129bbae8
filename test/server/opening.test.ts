import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { describe, expect, test } from 'vitest';

import { openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();

function runJobsAt(time) {
  stack.clock.set(lagosInstant('2027-03-01', time));
  return stack.passTime(0);
}

async function readStatus({ call, branchId }) {
  return (await call(businessEndpoints.branchDetail, { branchId })).status;
}

describe('with a closing hour of 22:00', () => {
  async function openShopWithLateOrder() {
    const shop = await openShop(stack);
    await runJobsAt('21:58');
    const order = await shop.paidOrder();
    await runJobsAt('22:00');
    return { shop, order };
  }

  test.each([
    ['21:59', 'open'],
    ['22:00', 'closed'],
  ])('at %s an idle branch is %s', async (time, expectedStatus) => {
    const shop = await openShop(stack);
    await runJobsAt(time);
    expect(await readStatus(shop)).toBe(expectedStatus);
  });

  test('an active order keeps the branch open', async () => {
    const { shop } = await openShopWithLateOrder();
    expect(await readStatus(shop)).toBe('open');
  });

  test('new orders stop even while an order is active', async () => {
    const { shop } = await openShopWithLateOrder();
    await expect(shop.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
  });

  test('the branch closes when its last active order ends', async () => {
    const { shop, order } = await openShopWithLateOrder();
    await serveOrder(shop, order.id);
    await runJobsAt('22:01');
    expect(await readStatus(shop)).toBe('closed');
  });
});

describe('a 15-minute pause', () => {
  async function openPausedShop() {
    const shop = await openShop(stack);
    await shop.call(openingEndpoints.branchPause, {
      branchId: shop.branchId,
      body: { minutes: 15 },
    });
    return shop;
  }

  test('refuses new orders', async () => {
    const shop = await openPausedShop();
    await stack.passTime(14);
    await expect(shop.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
  });

  test.each([
    ['after 15 minutes', () => stack.passTime(15)],
    ['on Resume', ({ call, branchId }) => call(openingEndpoints.branchResume, { branchId })],
    ['at the next opening', openForOrders],
  ])('ends %s', async (_description, endPause) => {
    const shop = await openPausedShop();
    await endPause(shop);
    expect(await shop.unpaidOrder()).toMatchObject({ status: 'new' });
  });
});
