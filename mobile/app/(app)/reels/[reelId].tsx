import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReelDetailPage } from '@/components/features/reels/ReelDetailPage';

export default function ReelRoute(): ReactNode {
  const { reelId } = useLocalSearchParams<{ reelId: string }>();
  return <ReelDetailPage reelId={reelId} />;
}
