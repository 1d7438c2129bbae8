import { type DeliveryStatus, isDeliveryLive } from '../deliveries/status';
import type { OrderState, OrderStatus } from './status';

type DeliverableOrder = OrderState & { deliveryStatus: DeliveryStatus | null };

const ENDED_STATUSES: OrderStatus[] = ['completed', 'rejected', 'cancelled'];

export function hasOrderEnded({ status }: Pick<OrderState, 'status'>): boolean {
  return ENDED_STATUSES.includes(status);
}

/** The last unit cannot be removed: that is a rejection or a cancellation. */
export function canRemoveItem(order: OrderState & { items: { qty: number }[] }): boolean {
  const isInKitchen = order.paid && !hasOrderEnded(order) && order.status !== 'out_for_delivery';
  return isInKitchen && countUnits(order.items) > 1;
}

export function hasLiveDelivery({ deliveryStatus }: DeliverableOrder): boolean {
  return deliveryStatus !== null && isDeliveryLive(deliveryStatus);
}

export function canEditAddress(order: DeliverableOrder): boolean {
  return order.fulfilment === 'delivery' && !hasOrderEnded(order) && !hasLiveDelivery(order);
}

export function countUnits(items: { qty: number }[]): number {
  return items.reduce((sum, { qty }) => sum + qty, 0);
}
