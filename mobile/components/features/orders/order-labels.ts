import {
  type Fulfilment,
  ORDER_STATUS_NAMES,
  type OrderState,
  type OrderStatus,
} from '@rumfa/contract/orders/status';

import type { BadgeProps } from '@/components/ui/Badge';
import type { GlyphName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const FULFILMENT_LABELS: Record<Fulfilment, string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
};

export const ORDER_STATUS_STYLES: Record<OrderStatus, { icon: GlyphName; tone: Tone }> = {
  new: { icon: 'time-outline', tone: 'neutral' },
  accepted: { icon: 'flame-outline', tone: 'caution' },
  preparing: { icon: 'flame-outline', tone: 'caution' },
  ready: { icon: 'bag-check-outline', tone: 'good' },
  out_for_delivery: { icon: 'bicycle-outline', tone: 'caution' },
  completed: { icon: 'checkmark-done', tone: 'good' },
  rejected: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function getOrderBadge({ status, paid }: OrderState): BadgeProps {
  if (status !== 'new')
    return { label: ORDER_STATUS_NAMES[status], tone: ORDER_STATUS_STYLES[status].tone };
  return paid ? { label: 'Paid', tone: 'good' } : { label: 'Awaiting payment', tone: 'caution' };
}
