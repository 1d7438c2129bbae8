import type { Tx } from '../../platform/runtime';
import { advanceLiveDelivery } from '../deliveries/live-delivery';
import { startClearing } from '../payments/sale';
import { changeOrder, statusAfter } from './change-order';
import type { OrderRow } from './tables';

export function markReady(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  return changeOrder(tx, order, { status: statusAfter(order, 'ready') }, { what: 'Ready', by });
}

export async function dispatchOrder(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  const status = statusAfter(order, 'dispatch');
  await advanceLiveDelivery(tx, order.id, 'picked_up');
  return changeOrder(tx, order, { status }, { what: 'Out for delivery', by });
}

export async function completeOrder(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  const status = statusAfter(order, 'complete');
  if (order.fulfilment === 'delivery') await advanceLiveDelivery(tx, order.id, 'delivered');
  startClearing(tx, order.paymentRef);
  return changeOrder(tx, order, { status, endedAt: tx.now }, { what: 'Completed', by });
}
