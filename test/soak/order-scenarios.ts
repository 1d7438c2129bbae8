import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { Refusal } from '@rumfa/contract/core/refusal';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { OrderStatus } from '@rumfa/contract/orders/status';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import type { Merchant } from '@rumfa/dev/actors/merchant';
import type { Call } from '@rumfa/dev/api-client';
import type { PaystackAccount } from '@rumfa/dev/stand-ins/paystack/account';

import { waitUntil } from './wait-until';

const PARTIAL_REFUND_KOBO = 33_310;
/** The server verifies an open checkout every minute, and a fault may interrupt some attempts. */
const VERIFY_TIMEOUT_MS = 5 * MINUTE_MS;

/** What the server has acknowledged about an order. */
export interface ExpectedOrder {
  shop: Merchant;
  key: { branchId: string; orderId: string };
  paymentRef: string;
  qty: number;
  totalKobo: number;
  refundedKobo: number;
  status: OrderStatus;
}

/** A retry is refused when its first attempt committed, so like the app this refetches the order. */
async function transitionOrder(
  order: ExpectedOrder,
  status: OrderStatus,
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'order_moved_on') throw error;
    const currentOrder = await order.shop.call(orderEndpoints.orderDetail, order.key);
    if (currentOrder.status !== status) throw error;
  }
  order.status = status;
}

function acceptOrder(order: ExpectedOrder): Promise<void> {
  const input = { ...order.key, body: { prepMinutes: 20 } };
  return transitionOrder(order, 'preparing', order.shop.call(orderEndpoints.orderAccept, input));
}

export async function completeOrder(order: ExpectedOrder): Promise<void> {
  const { shop, key } = order;
  await acceptOrder(order);
  await transitionOrder(order, 'ready', shop.call(orderEndpoints.orderReady, key));
  await transitionOrder(order, 'completed', shop.call(orderEndpoints.orderComplete, key));
}

async function rejectOrder(order: ExpectedOrder): Promise<void> {
  const input = { ...order.key, body: { reason: 'Too busy' } };
  await transitionOrder(order, 'rejected', order.shop.call(orderEndpoints.orderReject, input));
  order.refundedKobo = order.totalKobo;
}

async function cancelAcceptedOrder(order: ExpectedOrder): Promise<void> {
  await acceptOrder(order);
  const input = { ...order.key, body: { reason: 'Out of gas', restock: true } };
  await transitionOrder(order, 'cancelled', order.shop.call(orderEndpoints.orderCancel, input));
  order.refundedKobo = order.totalKobo;
}

async function refundCompletedOrder(order: ExpectedOrder): Promise<void> {
  await completeOrder(order);
  await order.shop.call(refundEndpoints.refundCreate, {
    branchId: order.key.branchId,
    paymentRef: order.paymentRef,
    body: { id: randomUUID(), amountKobo: PARTIAL_REFUND_KOBO, reason: 'Arrived cold' },
  });
  order.refundedKobo = PARTIAL_REFUND_KOBO;
}

/** Of every 20 orders, one is rejected, one cancelled and one partly refunded. */
export function selectScenario(orderIndex: number): (order: ExpectedOrder) => Promise<void> {
  return [rejectOrder, cancelAcceptedOrder, refundCompletedOrder][orderIndex % 20] ?? completeOrder;
}

/** Pays without a webhook, and waits until the server finds the payment by verifying it. */
export async function payWithoutWebhook(
  marketplace: Call,
  account: PaystackAccount,
  order: ExpectedOrder,
): Promise<void> {
  const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, {
    reference: order.paymentRef,
  });
  const charge = account.records.charges[checkoutUrl.slice(checkoutUrl.lastIndexOf('/') + 1)];
  if (!charge) throw new Error(`The stand-in has no charge for ${checkoutUrl}.`);
  charge.status = 'success';

  const isPaid = async (): Promise<boolean> =>
    (await order.shop.call(orderEndpoints.orderDetail, order.key)).paid;
  if (!(await waitUntil(isPaid, VERIFY_TIMEOUT_MS)))
    throw new Error(`Payment ${order.paymentRef} was not verified within ${VERIFY_TIMEOUT_MS} ms.`);
}
