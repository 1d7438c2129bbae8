import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import type { DeliveryStatus } from '@rumfa/contract/deliveries/status';

import type { BadgeProps } from '@/components/ui/Badge';

export const DELIVERY_BADGES: Record<DeliveryStatus, BadgeProps> = {
  requested: { label: 'Requested', tone: 'caution' },
  assigned: { label: 'Assigned', tone: 'caution' },
  picked_up: { label: 'Picked up', tone: 'caution' },
  delivered: { label: 'Delivered', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const DELIVERY_DESCRIPTIONS: Record<DeliveryStatus, string> = {
  requested: 'Finding a rider',
  assigned: 'Coming to collect the order',
  picked_up: 'On the way to the customer',
  delivered: 'Handed to the customer',
  failed: 'The order was not delivered',
  cancelled: 'The rider was cancelled',
};

/** For an order's card, which has no heading to say that the words are about the rider. */
export const RIDER_PROGRESS_LABELS: Record<DeliveryStatus, string> = {
  ...DELIVERY_DESCRIPTIONS,
  assigned: 'A rider is coming to collect it',
  picked_up: 'The rider is on the way to the customer',
  failed: 'The last delivery attempt failed',
};

export function describeDelivery({ status, failureReason }: Delivery): string {
  return failureReason ?? DELIVERY_DESCRIPTIONS[status];
}
