import type { Tx } from '../../platform/runtime';
import { markTargetNotificationsRead } from '../notifications/mark-read';
import { endWithRefund } from './end-order';
import { lockOrder, type OrderKey } from './queries';
import type { OrderRow } from './tables';

export async function rejectOrder(
  tx: Tx,
  key: OrderKey,
  reason: string,
  by: string,
): Promise<OrderRow> {
  const order = await endWithRefund(tx, await lockOrder(tx, key), 'reject', { reason, by });
  markTargetNotificationsRead(tx, 'order', order.id);
  return order;
}
