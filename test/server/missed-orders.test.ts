import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { addressOf } from '@rumfa/contract/core/contact';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { expect, test } from 'vitest';

import { alertsOf } from '../support/records';
import { newMember, openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();

function getEscalationTexts({ contact }) {
  return stack.inbox
    .sentTo(addressOf(contact))
    .map(({ text }) => text)
    .filter((text) => text.includes('is waiting'));
}

async function missOrders(shop, count) {
  for (let index = 0; index < count; index += 1) await shop.paidOrder();
  await stack.passTime(10);
}

async function readPauseReason({ call, branchId }) {
  return (await call(businessEndpoints.branchDetail, { branchId })).pauseReason;
}

test('after 3 minutes the owner of a branch without a manager gets one SMS', async () => {
  const shop = await openShop(stack);
  await shop.paidOrder();
  await stack.passTime(3);
  await stack.passTime(5);
  expect(getEscalationTexts(shop)).toEqual([
    'Rumfa: order #1001 (NGN 3,500.00) is waiting at Lekki Phase 1. Accept it by 09:10 or it will be refunded.',
  ]);
});

test('a manager gets the SMS instead of the owner', async () => {
  const shop = await openShop(stack);
  const manager = await newMember(stack, shop, 'manager');
  await shop.paidOrder();
  await stack.passTime(3);
  expect(getEscalationTexts(manager)).toHaveLength(1);
  expect(getEscalationTexts(shop)).toEqual([]);
});

test('an order accepted within 3 minutes sends no SMS', async () => {
  const shop = await openShop(stack);
  const order = await shop.paidOrder();
  await stack.passTime(2);
  await serveOrder(shop, order.id);
  await stack.passTime(2);
  expect(getEscalationTexts(shop)).toEqual([]);
});

test('three lapsed orders in a row stop new orders', async () => {
  const shop = await openShop(stack);
  await missOrders(shop, 3);
  await expect(shop.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
});

test('the automatic pause is announced once, with its reason', async () => {
  const shop = await openShop(stack);
  await missOrders(shop, 4);
  expect(await alertsOf(stack, shop, 'branch')).toEqual([
    'Lekki Phase 1 is paused: 3 orders in a row were not answered',
  ]);
});

test('an accepted order resets the count of lapsed orders', async () => {
  const shop = await openShop(stack);
  await missOrders(shop, 2);
  await serveOrder(shop, (await shop.paidOrder()).id);
  await missOrders(shop, 2);
  expect(await readPauseReason(shop)).toBeNull();
});

test('resuming resets the count of lapsed orders', async () => {
  const shop = await openShop(stack);
  await missOrders(shop, 3);
  await shop.call(openingEndpoints.branchResume, { branchId: shop.branchId });
  await missOrders(shop, 1);
  expect(await readPauseReason(shop)).toBeNull();
});
