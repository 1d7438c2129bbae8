import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CampaignEditorPage } from '@/components/features/ads/CampaignEditorPage';

export default function NewCampaignRoute(): ReactNode {
  const { reelId } = useLocalSearchParams<{ reelId?: string }>();
  return <CampaignEditorPage reelId={reelId} />;
}
