import type { ReactNode } from 'react';

import { useNotificationDelivery } from '@/hooks/use-notification-delivery';

import { KeepAwakeWhileOpen } from './KeepAwakeWhileOpen';
import { useOrderPrefetch } from './use-order-prefetch';

/** Background work that runs while a branch is selected. It draws nothing. */
export function WorkplaceEffects(): ReactNode {
  useOrderPrefetch();
  useNotificationDelivery();
  return <KeepAwakeWhileOpen />;
}
