import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RiderTrackingPage } from '@/components/features/deliveries/RiderTrackingPage';

export default function RiderTrackingRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <RiderTrackingPage orderId={orderId} />;
}
