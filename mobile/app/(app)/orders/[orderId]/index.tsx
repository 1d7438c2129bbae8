import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderDetailPage } from '@/components/features/orders/OrderDetailPage';

export default function OrderRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <OrderDetailPage orderId={orderId} />;
}
