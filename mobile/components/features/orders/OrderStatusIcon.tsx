import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';

import { AcceptCountdown } from '@/components/shared/orders/AcceptCountdown';
import { IconDisc } from '@/components/ui/IconDisc';

import { ORDER_STATUS_STYLES } from './order-labels';

export function OrderStatusIcon({
  order: { status, acceptBy },
}: {
  order: OrderSummary;
}): ReactNode {
  if (status === 'new' && acceptBy) return <AcceptCountdown acceptBy={acceptBy} />;
  return <IconDisc {...ORDER_STATUS_STYLES[status]} size={56} />;
}
