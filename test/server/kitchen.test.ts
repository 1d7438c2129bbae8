import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';
import { describe, expect, test } from 'vitest';

import { ledgerOf } from '../support/records';
import { openShop } from '../support/shop';
import { outcomesOf, serverForTests, START } from './harness';

const stack = await serverForTests();

/** An accepted order for five ₦2,000 units, out of a stock of 10. */
async function createAcceptedOrder(basket = {}) {
  const shop = await openShop(stack, { priceKobo: 200_000, stock: 10 });
  const { branchId } = shop;
  const { id: orderId } = await shop.paidOrder({ qty: 5, ...basket });
  const callOrder = (endpoint, body?) => shop.call(endpoint, { branchId, orderId, body });
  const readStock = async () =>
    (await shop.call(productEndpoints.productDetail, { branchId, productId: shop.product.id }))
      .stock;
  const { version } = await callOrder(orderEndpoints.orderAccept, { prepMinutes: 20 });
  const removeUnits = (qty, restock = false) =>
    callOrder(orderEndpoints.orderItemRemove, { version, itemIndex: 0, qty, restock });
  return { shop, callOrder, readStock, removeUnits };
}

describe('adding time', () => {
  test('the ready time stays acceptance plus preparation time', async () => {
    const { callOrder } = await createAcceptedOrder();
    await stack.passTime(15);
    const order = await callOrder(orderEndpoints.orderExtend, { prepMinutes: 30 });
    expect(order.readyBy).toBe(addMinutes(START, 30).toISOString());
  });

  test('a total above 180 minutes is refused', async () => {
    const { callOrder } = await createAcceptedOrder();
    await expect(callOrder(orderEndpoints.orderExtend, { prepMinutes: 181 })).rejects.toThrow(
      '5–180',
    );
  });
});

describe('removing an item', () => {
  test('a removal and then a cancellation refund the whole payment and its fee', async () => {
    const { shop, callOrder, removeUnits } = await createAcceptedOrder();
    await removeUnits(1);
    await callOrder(orderEndpoints.orderCancel, { reason: 'No gas', restock: false });
    expect(await ledgerOf(stack, shop)).toEqual([
      ['order', 1_000_000, 'available'],
      ['service_fee', -50_000, 'available'],
      ['refund', -200_000, 'available'],
      ['fee_reversal', 10_000, 'available'],
      ['refund', -800_000, 'available'],
      ['fee_reversal', 40_000, 'available'],
    ]);
  });

  test('the line and the total shrink', async () => {
    const { removeUnits } = await createAcceptedOrder();
    expect(await removeUnits(2)).toMatchObject({ items: [{ qty: 3 }], totalKobo: 600_000 });
  });

  test('the units return to stock on request', async () => {
    const { removeUnits, readStock } = await createAcceptedOrder();
    await removeUnits(2, true);
    expect(await readStock()).toBe(7);
  });

  test('the same request sent twice refunds once', async () => {
    const { removeUnits } = await createAcceptedOrder();
    expect(await outcomesOf([removeUnits(1), removeUnits(1)])).toEqual(['changed_meanwhile', 'ok']);
  });

  test('removing every unit is refused', async () => {
    const { removeUnits } = await createAcceptedOrder();
    await expect(removeUnits(5)).rejects.toThrow('That is the whole order.');
  });
});

test.each([
  { restock: true, expectedStock: 10 },
  { restock: false, expectedStock: 5 },
])(
  'cancelling with restock $restock leaves a stock of $expectedStock',
  async ({ restock, expectedStock }) => {
    const { callOrder, readStock } = await createAcceptedOrder();
    await callOrder(orderEndpoints.orderCancel, { reason: 'No gas', restock });
    expect(await readStock()).toBe(expectedStock);
  },
);

describe('correcting the address', () => {
  const NEW_ADDRESS = {
    address: '9 Kusenla Road',
    instructions: 'Green gate',
    lat: 6.44,
    lng: 3.5,
  };

  test('a delivery order takes the new address, pin and instructions', async () => {
    const { callOrder } = await createAcceptedOrder({ delivery: DELIVERY_TO_IKATE });
    expect(await callOrder(orderEndpoints.orderAddressUpdate, NEW_ADDRESS)).toMatchObject({
      address: '9 Kusenla Road',
      instructions: 'Green gate',
      addressLat: 6.44,
      addressLng: 3.5,
    });
  });

  test('a pickup order is refused', async () => {
    const { callOrder } = await createAcceptedOrder();
    await expect(callOrder(orderEndpoints.orderAddressUpdate, NEW_ADDRESS)).rejects.toMatchObject({
      code: 'address_locked',
    });
  });
});

describe('searching', async () => {
  const shop = await openShop(stack);
  const yetunde = { id: 'yetunde', name: 'Yetunde Ọlátúnjí', phone: '0805 555 0115' };
  await shop.paidOrder({ customer: yetunde });
  await shop.paidOrder({ customer: { id: 'ada', name: 'Ada Adeyemi' } });
  await shop.paidOrder({ customer: yetunde });
  await (await openShop(stack)).paidOrder({ customer: yetunde });

  function searchOrders(query) {
    return shop.call(orderEndpoints.orderSearch, { branchId: shop.branchId, query });
  }

  test.each([
    ['#1002', [1002]],
    ['1001', [1001]],
    ['YETUNDE o', [1003, 1001]],
    ['olatun', [1003, 1001]],
    ['0805 555', [1003, 1001]],
    ['+234 805 555 0115', [1003, 1001]],
    ['ad', [1002]],
    ['%', []],
  ])('"%s" finds the orders %j', async (search, expectedNumbers) => {
    const { items } = await searchOrders({ search });
    expect(items.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  test('the next page continues after the cursor', async () => {
    const { nextCursor } = await searchOrders({ search: 'yetunde', limit: 1 });
    expect(await searchOrders({ search: 'yetunde', limit: 1, cursor: nextCursor })).toMatchObject({
      items: [{ number: 1001 }],
      nextCursor: null,
    });
  });
});
