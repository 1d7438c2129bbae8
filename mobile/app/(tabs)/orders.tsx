import { orderTabSchema } from '@rumfa/contract/orders/status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrdersPage } from '@/components/features/orders/OrdersPage';

export default function OrdersRoute(): ReactNode {
  const { tab } = useLocalSearchParams();
  return <OrdersPage tab={orderTabSchema.safeParse(tab).data ?? 'new'} />;
}
