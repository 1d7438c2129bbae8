import { periodSchema } from '@rumfa/contract/reports/periods';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RevenuePage } from '@/components/features/reports/RevenuePage';

export default function RevenueRoute(): ReactNode {
  const { period } = useLocalSearchParams();
  return <RevenuePage initialPeriod={periodSchema.safeParse(period).data ?? 'week'} />;
}
