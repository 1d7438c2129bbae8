import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { openForOrders, signIn } from '@rumfa/dev/actors/merchant';
import { placePaidOrder, serveOrder } from '@rumfa/dev/actors/orders';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { addBranch } from '@rumfa/dev/actors/profile';
import { expect, test } from 'vitest';

import { newContact, newMember, newOwner, openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const NO_WAITING_ORDERS = { orders: [], totalCount: 0 };

function fetchWaitingOrders({ call }) {
  return call(homeEndpoints.waitingOrderList, {});
}

async function placeOrderAtNewBranch(shop) {
  const branch = await addBranch(shop);
  const product = await addProduct(branch);
  await openForOrders(branch);
  return placePaidOrder(shop.marketplace, {
    branchId: branch.branchId,
    lines: [usualLine(product)],
  });
}

test("the owner gets every branch's waiting orders, most urgent first", async () => {
  const shop = await openShop(stack);
  const earlierOrder = await placeOrderAtNewBranch(shop);
  await stack.passTime(1);
  const laterOrder = await shop.paidOrder();

  expect((await fetchWaitingOrders(shop)).orders).toMatchObject([
    { id: earlierOrder.id },
    { id: laterOrder.id },
  ]);
});

test('totalCount includes the waiting orders beyond the listed three', async () => {
  const shop = await openShop(stack);
  await Promise.all(Array.from({ length: 4 }, () => shop.paidOrder()));
  const { orders, totalCount } = await fetchWaitingOrders(shop);

  expect([orders.length, totalCount]).toEqual([3, 4]);
});

test("a manager does not get another branch's waiting orders", async () => {
  const shop = await openShop(stack);
  await placeOrderAtNewBranch(shop);

  expect(await fetchWaitingOrders(await newMember(stack, shop, 'manager'))).toEqual(
    NO_WAITING_ORDERS,
  );
});

test('unpaid and answered orders are not waiting', async () => {
  const shop = await openShop(stack);
  await shop.unpaidOrder();
  await serveOrder(shop, (await shop.paidOrder()).id);

  expect(await fetchWaitingOrders(shop)).toEqual(NO_WAITING_ORDERS);
});

test('a user without a branch has no waiting orders', async () => {
  expect(await fetchWaitingOrders(await signIn(stack, newContact()))).toEqual(NO_WAITING_ORDERS);
});

test('the support address is the address in MAIL_FROM', async () => {
  const { call } = await newOwner(stack);

  expect((await call(businessEndpoints.accountDetail, {})).supportEmail).toBe('hello@rumfa.test');
});
