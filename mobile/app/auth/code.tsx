import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodePage } from '@/components/features/identity/CodePage';

export default function CodeRoute(): ReactNode {
  const { challengeId, recipient } = useLocalSearchParams<{
    challengeId: string;
    recipient: string;
  }>();
  return <CodePage challengeId={challengeId} recipient={recipient} />;
}
