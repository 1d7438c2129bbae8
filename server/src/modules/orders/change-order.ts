import type { Refusal } from '@rumfa/contract/core/refusal';
import { orderUpdated } from '@rumfa/contract/orders/events';
import { orderRefusal, type TimelineEntry } from '@rumfa/contract/orders/schemas';
import {
  canMove,
  ORDER_MOVES,
  ORDER_STATUS_NAMES,
  type OrderMove,
  type OrderStatus,
} from '@rumfa/contract/orders/status';
import type { Updateable } from 'kysely';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import { json, type Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import type { OrderRow } from './tables';

/** Columns that PostgreSQL computes, which any update may therefore change. */
const DERIVED_COLUMNS = ['totalKobo', 'deliveryStatus', 'tab', 'sortAt'] as const;

/** The status that a move leads to. It refuses calmly when someone else got there first. */
export function statusAfter(order: OrderRow, move: OrderMove): OrderStatus {
  if (canMove(order, move)) return ORDER_MOVES[move].to;
  if (order.status === 'new' && !order.paid) {
    throw orderRefusal('order_unpaid', `Order #${order.number} has not been paid for yet.`);
  }
  // A customer who withdraws is not told the names of staff.
  throw createMovedOnRefusal(move === 'withdraw' ? { ...order, timeline: [] } : order);
}

export function createMovedOnRefusal({ number, status, timeline }: OrderRow): Refusal {
  const lastEditor = timeline.at(-1)?.by;
  const attribution = lastEditor ? ` ${lastEditor} made the last change.` : '';
  return orderRefusal(
    'order_moved_on',
    `Order #${number} is now ${ORDER_STATUS_NAMES[status].toLowerCase()}.${attribution}`,
  );
}

/** Every change to a locked order goes through here: it adds to the timeline and tells listeners. */
export async function changeOrder(
  tx: Tx,
  order: OrderRow,
  changes: Updateable<Tables['orders']>,
  entry: Omit<TimelineEntry, 'at'>,
): Promise<OrderRow> {
  const timeline = [...order.timeline, { at: tx.now.toISOString(), ...entry }];
  const values = { ...changes, version: order.version + 1, timeline: json(timeline) };
  const updatedColumns = await tx.db
    .updateTable('orders')
    .set(values)
    .where('id', '=', order.id)
    .returning([...(Object.keys(values) as (keyof typeof values)[]), ...DERIVED_COLUMNS])
    .executeTakeFirstOrThrow();
  const changed = { ...order, ...updatedColumns };
  const news = { ...changed, orderId: changed.id };
  tellBranch(tx, orderUpdated, news);
  tellMarketplace(tx, orderUpdated, news);
  return changed;
}
