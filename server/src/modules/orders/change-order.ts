import type { BranchEvent } from '@rumfa/contract/core/events';
import type { Refusal } from '@rumfa/contract/core/refusal';
import { type OrderEvent, orderUpdated } from '@rumfa/contract/orders/events';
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
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';
import type { OrderRow } from './tables';

/** PostgreSQL computes these from the subtotal and from the order's deliveries. */
const DERIVED_COLUMNS = ['totalKobo', 'deliveryStatus'] as const;

type OrderChanges = Partial<Omit<OrderRow, (typeof DERIVED_COLUMNS)[number]>>;

const updateOrderQuery = precompile(
  (db, { id, ...changes }: Placeholders<Updateable<Tables['orders']> & { id: string }>) =>
    db.updateTable('orders').set(changes).where('id', '=', id).returning(DERIVED_COLUMNS),
);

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

export function buildOrderEvent({
  id,
  branchId,
  number,
  status,
  paid,
  version,
}: OrderRow): OrderEvent {
  return { orderId: id, branchId, number, status, paid, version };
}

/** Every change to a locked order goes through here: it adds to the timeline and tells listeners. */
export async function changeOrder(
  tx: Tx,
  order: OrderRow,
  changes: OrderChanges,
  entry: Omit<TimelineEntry, 'at'>,
  branchEvent: BranchEvent<OrderEvent> = orderUpdated,
): Promise<OrderRow> {
  const timeline = [...order.timeline, { at: tx.now.toISOString(), ...entry }];
  const version = order.version + 1;
  const update = {
    ...changes,
    id: order.id,
    version,
    items: changes.items && json(changes.items),
    timeline: json(timeline),
  };
  const changed = { ...order, ...changes, version, timeline };
  // Otherwise they cannot have changed, and the update can travel with the commit.
  const mustReadDerivedColumns = 'subtotalKobo' in changes || order.fulfilment === 'delivery';
  if (mustReadDerivedColumns)
    Object.assign(changed, await updateOrderQuery.executeTakeFirstOrThrow(tx, update));
  else updateOrderQuery.enqueue(tx, update);

  const payload = buildOrderEvent(changed);
  tellBranch(tx, branchEvent, payload);
  tellMarketplace(tx, orderUpdated, payload);
  return changed;
}
