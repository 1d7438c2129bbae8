import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CollectionDetailPage } from '@/components/features/collections/CollectionDetailPage';

export default function CollectionRoute(): ReactNode {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  return <CollectionDetailPage collectionId={collectionId} />;
}
