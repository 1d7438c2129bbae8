import { addMinutes } from '@rumfa/contract/core/lagos-time';

import type { Tx } from '../../platform/runtime';
import { changeOrder, createMovedOnRefusal } from './change-order';
import type { OrderRow } from './tables';

/** `prepMinutes` is the new total, so a repeated request adds the time only once. */
export async function extendPrepTime(
  tx: Tx,
  order: OrderRow,
  prepMinutes: number,
  by: string,
): Promise<OrderRow> {
  if (order.status !== 'preparing' || !order.acceptedAt) throw createMovedOnRefusal(order);
  const addedMinutes = prepMinutes - (order.prepMinutes ?? 0);
  if (addedMinutes <= 0) return order;
  return changeOrder(
    tx,
    order,
    { prepMinutes, readyBy: addMinutes(order.acceptedAt, prepMinutes) },
    { what: `Added ${addedMinutes} min`, by },
  );
}
