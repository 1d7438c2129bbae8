import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PayoutDetailPage } from '@/components/features/payouts/PayoutDetailPage';

export default function PayoutRoute(): ReactNode {
  const { payoutId } = useLocalSearchParams<{ payoutId: string }>();
  return <PayoutDetailPage payoutId={payoutId} />;
}
