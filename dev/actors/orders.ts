import { randomUUID } from 'node:crypto';

import type { AnswerOf, InputOf } from '@rumfa/contract/core/endpoint';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Order } from '@rumfa/contract/orders/schemas';

import type { Call } from '../api-client';
import { payAtCheckout, REGULAR_CUSTOMER } from './customer';
import type { Merchant } from './merchant';

type Place = typeof marketplaceEndpoints.customerOrderPlace;
type OrderRequest = InputOf<Place>['body'];
export type Basket = Pick<OrderRequest, 'branchId' | 'lines'> & Partial<OrderRequest>;

export const DELIVERY_TO_IKATE = {
  address: '7 Kusenla Road, Ikate',
  instructions: 'Call at the blue gate',
  lat: 6.437,
  lng: 3.49,
  feeKobo: 150_000,
};

export function placeOrder(marketplace: Call, basket: Basket): Promise<AnswerOf<Place>> {
  const body = { id: randomUUID(), customer: REGULAR_CUSTOMER, ...basket };
  return marketplace(marketplaceEndpoints.customerOrderPlace, { body });
}

export async function placePaidOrder(marketplace: Call, basket: Basket): Promise<AnswerOf<Place>> {
  const { id: orderId, paymentRef } = await placeOrder(marketplace, basket);
  await payAtCheckout(marketplace, paymentRef);
  return marketplace(marketplaceEndpoints.customerOrderDetail, { orderId });
}

/** Takes a paid order all the way to completed. */
export async function serveOrder({ call, branchId }: Merchant, orderId: string): Promise<Order> {
  const key = { branchId, orderId };
  await call(orderEndpoints.orderAccept, { ...key, body: { prepMinutes: 20 } });
  const { fulfilment } = await call(orderEndpoints.orderReady, key);
  if (fulfilment === 'delivery') await call(orderEndpoints.orderDispatch, key);
  return call(orderEndpoints.orderComplete, key);
}
