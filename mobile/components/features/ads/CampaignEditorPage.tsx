import { convertReelToTarget } from '@rumfa/contract/ads/targets';
import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCampaignDetail } from '@/lib/endpoints/ads';
import { useReelDetail } from '@/lib/endpoints/reels';

import { CampaignWizard } from './wizard/CampaignWizard';

interface CampaignEditorPageProps {
  /** The draft to edit. */
  campaignId?: string;
  /** The preselected target of a new campaign. */
  reelId?: string;
}

export function CampaignEditorPage({ campaignId, reelId }: CampaignEditorPageProps): ReactNode {
  const { branchId } = useWorkplace();
  const draftQuery = useCampaignDetail(campaignId ? { branchId, campaignId } : null);
  const reelQuery = useReelDetail(reelId ? { branchId, reelId } : null);

  if ((campaignId && !draftQuery.data) || (reelId && !reelQuery.data)) {
    return <FallbackPage title="Ad" query={campaignId ? draftQuery : reelQuery} />;
  }
  const initialTarget = reelQuery.data
    ? convertReelToTarget(reelQuery.data)
    : draftQuery.data?.target;
  return <CampaignWizard draft={draftQuery.data} initialTarget={initialTarget} />;
}
