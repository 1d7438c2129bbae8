import { canTransitionDelivery, type DeliveryStatus } from '@rumfa/contract/deliveries/status';
import { canMove } from '@rumfa/contract/orders/status';

import type { Tx } from '../../platform/runtime';
import { setDeliveryStatus } from '../deliveries/change-delivery';
import { readDelivery } from '../deliveries/queries';
import type { DeliveryRow } from '../deliveries/tables';
import { notify } from '../notifications/notify';
import { completeOrder, dispatchOrder, markReady } from '../orders/advance-order';
import { changeOrder } from '../orders/change-order';
import { lockOrder } from '../orders/queries';
import type { OrderRow } from '../orders/tables';

export interface LockedDelivery {
  order: OrderRow;
  delivery: DeliveryRow;
}

interface Transition {
  status: DeliveryStatus;
  failureReason?: string | null;
}

/** Locks the delivery's order, which guards the delivery too, and reads both again. */
export async function lockDelivery(tx: Tx, { id, orderId }: DeliveryRow): Promise<LockedDelivery> {
  const order = await lockOrder(tx, { orderId });
  return { order, delivery: await readDelivery(tx, id) };
}

export function notifyAboutOrder(
  tx: Tx,
  { id, businessId, branchId }: OrderRow,
  title: string,
): void {
  notify(tx, { type: 'order', businessId, branchId, targetId: id, title });
}

/** A rider who has the order proves that it was ready, even if the kitchen did not mark it. */
async function ensureDispatched(tx: Tx, order: OrderRow, by: string | null): Promise<OrderRow> {
  const readyOrder = canMove(order, 'ready') ? await markReady(tx, order, by) : order;
  return canMove(readyOrder, 'dispatch') ? dispatchOrder(tx, readyOrder, by) : readyOrder;
}

/** Applies the delivery's new status to its order. */
async function updateOrder(tx: Tx, { order, delivery }: LockedDelivery): Promise<OrderRow> {
  const { status, partnerName, riderName, failureReason, cancelRequestedBy } = delivery;
  const by = riderName ?? partnerName;
  switch (status) {
    case 'requested':
      return order;
    case 'assigned':
      return changeOrder(
        tx,
        order,
        {},
        { what: riderName ? `Rider assigned: ${riderName}` : 'Rider assigned', by: partnerName },
      );
    case 'picked_up':
      return order.status === 'out_for_delivery'
        ? changeOrder(tx, order, {}, { what: 'Picked up again', by })
        : ensureDispatched(tx, order, by);
    case 'delivered':
      return completeOrder(tx, await ensureDispatched(tx, order, by), by);
    case 'failed':
      notifyAboutOrder(tx, order, `Order #${order.number} needs another rider: ${failureReason}`);
      return changeOrder(tx, order, {}, { what: `Delivery failed: ${failureReason}`, by });
    case 'cancelled':
      if (!cancelRequestedBy)
        notifyAboutOrder(
          tx,
          order,
          `Order #${order.number} needs another rider: ${partnerName} cancelled`,
        );
      return changeOrder(
        tx,
        order,
        {},
        { what: 'Rider cancelled', by: cancelRequestedBy ?? partnerName },
      );
  }
}

/** Moves a delivery and its order forward. A repeated or earlier status changes nothing. */
export async function transitionDelivery(
  tx: Tx,
  locked: LockedDelivery,
  { status, failureReason }: Transition,
): Promise<LockedDelivery> {
  if (!canTransitionDelivery(locked.delivery.status, status)) return locked;
  const changes =
    status === 'failed' ? { failureReason: failureReason || 'The rider could not deliver' } : {};
  const delivery = await setDeliveryStatus(tx, locked.delivery.id, status, changes);
  return { delivery, order: await updateOrder(tx, { order: locked.order, delivery }) };
}
