import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { orderRefusal } from '@rumfa/contract/orders/schemas';

import type { Tx } from '../../platform/runtime';
import { markTargetNotificationsRead } from '../notifications/mark-read';
import { moveStock } from '../products/move-stock';
import { changeOrder, statusAfter } from './change-order';
import { hasLapsed } from './lapse-order';
import { lockOrder, type OrderKey } from './queries';
import type { OrderRow } from './tables';

export async function acceptOrder(
  tx: Tx,
  key: OrderKey,
  prepMinutes: number,
  by: string,
): Promise<OrderRow> {
  const order = await lockOrder(tx, key);
  const status = statusAfter(order, 'accept');
  if (hasLapsed(order, tx.now)) {
    throw orderRefusal(
      'order_lapsed',
      `Time ran out for order #${order.number}, so the customer is being refunded.`,
    );
  }
  const accepted = await changeOrder(
    tx,
    order,
    { status, prepMinutes, acceptedAt: tx.now, readyBy: addMinutes(tx.now, prepMinutes) },
    { what: `Accepted, to be ready in ${prepMinutes} min`, by },
  );
  markTargetNotificationsRead(tx, 'order', order.id);
  // Last, because every order for a popular dish queues for its row.
  await moveStock(tx, order, order.items);
  return accepted;
}
