import type { Tx } from '../../platform/runtime';
import { startClearing } from '../payments/sale';
import { changeOrder, statusAfter } from './change-order';
import type { OrderRow } from './tables';

export function markReady(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  return changeOrder(tx, order, { status: statusAfter(order, 'ready') }, { what: 'Ready', by });
}

export function dispatchOrder(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  return changeOrder(
    tx,
    order,
    { status: statusAfter(order, 'dispatch') },
    { what: 'Out for delivery', by },
  );
}

export async function completeOrder(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  const status = statusAfter(order, 'complete');
  await startClearing(tx, order.paymentRef);
  return changeOrder(tx, order, { status, endedAt: tx.now }, { what: 'Completed', by });
}
