import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';
import type { Stack } from '@rumfa/dev/stack';

import { openShop } from './shop';

/** A new shop with one paid order: ₦10,000 of food and ₦1,500 for delivery. A null `delivery` means pickup. */
export async function createDeliveryOrder(
  stack: Stack,
  { isReady = true, delivery = DELIVERY_TO_IKATE } = {},
) {
  const shop = await openShop(stack, { priceKobo: 1_000_000 });
  const { id: orderId } = await shop.paidOrder({ delivery: delivery ?? undefined });
  const orderKey = { branchId: shop.branchId, orderId };
  await shop.call(orderEndpoints.orderAccept, { ...orderKey, body: { prepMinutes: 20 } });
  if (isReady) await shop.call(orderEndpoints.orderReady, orderKey);
  return {
    shop,
    orderId,
    orderKey,
    readOrder: () => shop.call(orderEndpoints.orderDetail, orderKey),
    readDelivery: async () =>
      (await shop.call(deliveryEndpoints.deliveryLatest, orderKey)).delivery,
    listQuotes: () => shop.call(deliveryEndpoints.deliveryQuoteList, orderKey),
    cancelDelivery: (deliveryId: string, query: { force?: string } = {}) =>
      shop.call(deliveryEndpoints.deliveryCancel, { ...orderKey, deliveryId, query }),
  };
}
