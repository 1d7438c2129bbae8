import { randomUUID } from 'node:crypto';

import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { DELIVERY_TO_IKATE, serveOrder } from '@rumfa/dev/actors/orders';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { expect, test } from 'vitest';

import { alertsOf, availableOf, ledgerOf, refundsAtPaystack } from '../support/records';
import { openShop } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

const keyOf = (order) => ({ branchId: order.branchId, orderId: order.id });
const read = (shop, order) => shop.call(orderEndpoints.orderDetail, keyOf(order));
const accept = (shop, order, prepMinutes = 20) =>
  shop.call(orderEndpoints.orderAccept, { ...keyOf(order), body: { prepMinutes } });
const dishOf = ({ call, branchId, product }) =>
  call(productEndpoints.productDetail, { branchId, productId: product.id });

test('a served order shows in revenue, and its money clears 24 hours after completion', async () => {
  const shop = await openShop(stack, { priceKobo: 1_000_000 });
  const order = await shop.paidOrder({ delivery: DELIVERY_TO_IKATE });
  const served = await serveOrder(shop, order.id);
  expect(served.timeline.map(({ what, by }) => [what, by])).toEqual([
    ['Placed', 'Tunde Bakare'],
    ['Paid', null],
    ['Accepted, to be ready in 20 min', 'Ada Obi'],
    ['Ready', 'Ada Obi'],
    ['Out for delivery', 'Ada Obi'],
    ['Completed', 'Ada Obi'],
  ]);
  expect((await shop.call(homeEndpoints.dashboard, shop)).today).toEqual({
    takingsKobo: 1_150_000,
    netKobo: 1_092_500,
    sales: 1,
  });

  await stack.passTime(24 * 60 - 1);
  expect(await availableOf(stack, shop)).toBe(0);
  await stack.passTime(1);
  expect(await availableOf(stack, shop)).toBe(1_092_500);
});

test('an order unanswered for ten minutes after payment is rejected and refunded', async () => {
  const shop = await openShop(stack, { priceKobo: 1_000_000 });
  const order = await shop.paidOrder({ delivery: DELIVERY_TO_IKATE });
  await stack.passTime(9);
  expect((await read(shop, order)).status).toBe('new');
  await stack.passTime(1);
  expect((await read(shop, order)).status).toBe('rejected');
  expect(await ledgerOf(stack, shop)).toEqual([
    ['order', 1_150_000, 'available'],
    ['service_fee', -57_500, 'available'],
    ['refund', -1_150_000, 'available'],
    ['fee_reversal', 57_500, 'available'],
  ]);
  expect(await availableOf(stack, shop)).toBe(0);
  expect(refundsAtPaystack(stack, order.paymentRef)).toMatchObject([{ amount: 1_150_000 }]);
});

test('accepting after the deadline is refused even when the job is late', async () => {
  const shop = await openShop(stack);
  const order = await shop.paidOrder();
  stack.clock.advance(10);
  await expect(accept(shop, order)).rejects.toMatchObject({ code: 'order_lapsed' });
});

test.each([4, 181, 200, 12.5])('a preparation time of %d minutes is refused', async (minutes) => {
  const shop = await openShop(stack);
  await expect(accept(shop, await shop.paidOrder(), minutes)).rejects.toThrow('5–180');
});

test('an unpaid order cannot be accepted, and no order can skip a step', async () => {
  const shop = await openShop(stack);
  await expect(accept(shop, await shop.unpaidOrder())).rejects.toMatchObject({
    code: 'order_unpaid',
  });
  await expect(
    shop.call(orderEndpoints.orderComplete, keyOf(await shop.paidOrder())),
  ).rejects.toMatchObject({ status: 409 });
});

test('selling the last two makes the product unavailable, with one alert', async () => {
  const shop = await openShop(stack, { stock: 2, lowStockAt: 5 });
  await accept(shop, await shop.paidOrder({ qty: 2 }));
  expect(await dishOf(shop)).toMatchObject({ stock: 0, available: false });
  expect(await alertsOf(stack, shop, 'stock')).toEqual(['Party jollof is sold out']);
});

test('of two orders accepted at once for the last portion, one stays new', async () => {
  const shop = await openShop(stack, { stock: 1 });
  const orders = [await shop.paidOrder(), await shop.paidOrder()];
  expect(await outcomesOf(orders.map((order) => accept(shop, order)))).toEqual([
    'ok',
    'out_of_stock',
  ]);
  const after = await Promise.all(orders.map((order) => read(shop, order)));
  expect(after.map(({ status }) => status).sort()).toEqual(['new', 'preparing']);
  expect((await dishOf(shop)).stock).toBe(0);
});

test('a shortage across lines takes no stock and names the item', async () => {
  const shop = await openShop(stack, { stock: 10 });
  const turkey = await addProduct(shop, { name: 'Peppered turkey', stock: 2 });
  const large = await shop.paidOrder({
    lines: [usualLine(shop.product), usualLine(turkey), usualLine(turkey)],
  });
  await accept(shop, await shop.paidOrder({ lines: [usualLine(turkey)] }));
  await expect(accept(shop, large)).rejects.toThrow(
    'Peppered turkey has only 1 left, and this order needs 2.',
  );
  expect((await dishOf(shop)).stock).toBe(10);
});

test('a repeated order is placed once, at the price in the catalogue', async () => {
  const shop = await openShop(stack, { priceKobo: 350_000 });
  const wish = { id: randomUUID(), lines: [{ ...usualLine(shop.product), unitKobo: 1 }] };
  const copies = await Promise.all([1, 2, 3].map(() => shop.unpaidOrder(wish)));
  expect(new Set(copies.map(({ paymentRef }) => paymentRef)).size).toBe(1);
  expect(copies[0]).toMatchObject({ number: 1001, totalKobo: 350_000 });
});

test('a closed branch, and one past its closing hour, takes no orders', async () => {
  const [closed, late] = [await openShop(stack), await openShop(stack)];
  await closed.call(openingEndpoints.branchClose, closed);
  await expect(closed.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
  stack.clock.advance(13 * 60);
  await expect(late.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
});

test('a customer can cancel only while the order is new', async () => {
  const shop = await openShop(stack);
  const [waiting, cooking] = [await shop.paidOrder(), await shop.paidOrder()];
  await accept(shop, cooking);
  const cancel = (order) =>
    shop.marketplace(marketplaceEndpoints.customerOrderCancel, keyOf(order));
  expect((await cancel(waiting)).status).toBe('cancelled');
  await expect(cancel(cooking)).rejects.toMatchObject({
    code: 'order_moved_on',
    message: expect.not.stringContaining('Ada'),
  });
  await stack.passTime(0);
  expect(refundsAtPaystack(stack, waiting.paymentRef)).toHaveLength(1);
});

test("another business's order is not found, under either branch", async () => {
  const [mine, theirs] = [await openShop(stack), await openShop(stack)];
  const order = await theirs.paidOrder();
  await expect(read(mine, order)).rejects.toMatchObject({ status: 404 });
  await expect(read(mine, { ...order, branchId: mine.branchId })).rejects.toMatchObject({
    status: 404,
  });
});

test('pages list every order once, paid before unpaid', async () => {
  const shop = await openShop(stack);
  await shop.unpaidOrder();
  for (let count = 0; count < 4; count += 1) await shop.paidOrder();
  const listed = await readAllPages((cursor) =>
    shop.call(orderEndpoints.orderList, { ...shop, query: { tab: 'new', limit: 2, cursor } }),
  );
  expect(listed.map(({ number }) => number)).toEqual([1002, 1003, 1004, 1005, 1001]);
});

test('only a paid order rings, only in its branch, and the marketplace hears of changes', async () => {
  const [shop, other] = [await openShop(stack), await openShop(stack)];
  const kitchen = await listenAs(stack, shop.token);
  const neighbour = await listenAs(stack, other.token);
  const marketplace = await listenAs(
    stack,
    LOCAL_SECRETS.MARKETPLACE_API_KEY,
    MARKETPLACE_NAMESPACE,
  );
  await shop.unpaidOrder();
  const order = await shop.paidOrder();
  await accept(shop, order);
  const neighbours = await other.paidOrder();

  await expect.poll(() => kitchen.heard('order:new')).toMatchObject([{ orderId: order.id }]);
  await expect.poll(() => neighbour.heard('order:new')).toMatchObject([{ orderId: neighbours.id }]);
  await expect
    .poll(() => marketplace.heard('order:updated'))
    .toContainEqual(
      expect.objectContaining({ orderId: order.id, status: 'preparing', version: 3 }),
    );
});
