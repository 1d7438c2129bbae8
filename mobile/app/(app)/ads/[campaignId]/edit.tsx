import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CampaignEditorPage } from '@/components/features/ads/CampaignEditorPage';

export default function EditCampaignRoute(): ReactNode {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  return <CampaignEditorPage campaignId={campaignId} />;
}
