import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPayoutPage } from '@/components/features/payouts/NewPayoutPage';

export default function NewPayoutRoute(): ReactNode {
  const { closing } = useLocalSearchParams<{ closing?: string }>();
  return <NewPayoutPage isClosing={closing === '1'} />;
}
