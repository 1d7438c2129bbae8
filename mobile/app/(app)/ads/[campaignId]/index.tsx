import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CampaignDetailPage } from '@/components/features/ads/CampaignDetailPage';

export default function CampaignRoute(): ReactNode {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  return <CampaignDetailPage campaignId={campaignId} />;
}
