import { formatNaira } from '@rumfa/contract/core/money';
import { idTaken } from '@rumfa/contract/core/refusal';
import { deliveryRefusal, type OwnRider } from '@rumfa/contract/deliveries/schemas';
import { canRequestRider, isDeliveryLive } from '@rumfa/contract/deliveries/status';

import { lockRequestId } from '../../platform/locks';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import { insertDelivery, type NewDelivery } from '../deliveries/change-delivery';
import { findDelivery, findLatestDelivery } from '../deliveries/queries';
import { fetchQuotes, requireValidQuote, type SignedQuote } from '../deliveries/quotes';
import type { DeliveryRow } from '../deliveries/tables';
import { changeOrder } from '../orders/change-order';
import { lockOrder, type OrderKey, readOrder } from '../orders/queries';
import type { OrderRow } from '../orders/tables';
import { readTrip } from './trip';

function requireRiderRequestable(order: OrderRow, latestDelivery: DeliveryRow | undefined): void {
  if (canRequestRider(order, latestDelivery?.status ?? null)) return;
  if (latestDelivery && isDeliveryLive(latestDelivery.status)) {
    throw deliveryRefusal(
      'delivery_live',
      `A rider has already been requested for order #${order.number}.`,
    );
  }
  throw deliveryRefusal(
    'rider_not_requestable',
    'A rider can be requested only for a delivery order that is preparing or ready.',
  );
}

/** Returns the delivery that an earlier request with the same `deliveryId` created. */
async function findRepeatedRequest(
  tx: Tx,
  order: OrderRow,
  deliveryId: string,
): Promise<DeliveryRow | undefined> {
  await lockRequestId(tx, `delivery:${deliveryId}`);
  const delivery = await findDelivery(tx, deliveryId);
  if (delivery && delivery.orderId !== order.id) throw idTaken();
  return delivery;
}

async function startDelivery(
  tx: Tx,
  order: OrderRow,
  values: Omit<NewDelivery, 'orderId' | 'branchId' | 'attempt'>,
): Promise<DeliveryRow> {
  const latestDelivery = await findLatestDelivery(tx, order.id);
  requireRiderRequestable(order, latestDelivery);
  const attempt = (latestDelivery?.attempt ?? 0) + 1;
  return insertDelivery(tx, { ...values, orderId: order.id, branchId: order.branchId, attempt });
}

export async function listQuotes(runtime: Runtime, key: OrderKey): ReturnType<typeof fetchQuotes> {
  const order = await readOrder(runtime, key);
  requireRiderRequestable(order, await findLatestDelivery(runtime, order.id));
  return fetchQuotes(runtime, await readTrip(runtime, order, runtime.now()));
}

/** Records the request. The sync job sends it to the partner. */
export function requestPartnerRider(
  runtime: Runtime,
  key: OrderKey,
  { id, quote }: { id: string; quote: SignedQuote },
  by: string,
): Promise<DeliveryRow> {
  return transact(runtime, async (tx) => {
    const order = await lockOrder(tx, key);
    const repeatedDelivery = await findRepeatedRequest(tx, order, id);
    if (repeatedDelivery) return repeatedDelivery;

    const { partnerId, partnerName, quoteId, feeKobo } = quote;
    const delivery = await startDelivery(tx, order, {
      id,
      status: 'requested',
      partnerId,
      partnerName,
      quoteId,
      feeKobo,
      syncAt: tx.now,
    });
    // After startDelivery, which refuses a pickup order: such an order has no trip.
    requireValidQuote(runtime, await readTrip(tx, order, tx.now), quote);
    await changeOrder(
      tx,
      order,
      {},
      { what: `Rider requested from ${partnerName} for ${formatNaira(feeKobo)}`, by },
    );
    return delivery;
  });
}

export async function assignOwnRider(
  tx: Tx,
  key: OrderKey,
  request: OwnRider & { id: string },
  by: string,
): Promise<DeliveryRow> {
  const order = await lockOrder(tx, key);
  const repeatedDelivery = await findRepeatedRequest(tx, order, request.id);
  if (repeatedDelivery) return repeatedDelivery;

  const delivery = await startDelivery(tx, order, { ...request, status: 'assigned' });
  await changeOrder(tx, order, {}, { what: `Rider assigned: ${request.riderName}`, by });
  return delivery;
}
