import { z } from 'zod';

import type { OrderState } from '../orders/status';

export const deliveryStatusSchema = z.enum([
  'requested',
  'assigned',
  'picked_up',
  'delivered',
  'failed',
  'cancelled',
]);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

/** A status may be skipped, because a partner's event can be lost. It never moves back. */
const NEXT_STATUSES: Record<DeliveryStatus, DeliveryStatus[]> = {
  requested: ['assigned', 'picked_up', 'delivered', 'failed', 'cancelled'],
  assigned: ['picked_up', 'delivered', 'failed', 'cancelled'],
  picked_up: ['delivered', 'failed', 'cancelled'],
  delivered: [],
  failed: [],
  cancelled: [],
};

export function canTransitionDelivery(from: DeliveryStatus, to: DeliveryStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isDeliveryLive(status: DeliveryStatus): boolean {
  return NEXT_STATUSES[status].length > 0;
}

export function isDeliveryAborted(status: DeliveryStatus): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** `latestStatus` is the status of the order's latest delivery, or null when it has none. */
export function canRequestRider(order: OrderState, latestStatus: DeliveryStatus | null): boolean {
  if (order.fulfilment !== 'delivery') return false;
  const isAtBranch = order.status === 'preparing' || order.status === 'ready';
  if (latestStatus === null) return isAtBranch;
  return isDeliveryAborted(latestStatus) && (isAtBranch || order.status === 'out_for_delivery');
}
