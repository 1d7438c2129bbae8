import { isActionAllowed } from '@rumfa/contract/ads/status';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TargetRow } from '@/components/shared/ads/TargetRow';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCampaignDetail } from '@/lib/endpoints/ads';

import { getCampaignBadge, getHiddenReason } from './campaign-labels';
import { CampaignActions } from './CampaignActions';
import { CampaignResults } from './CampaignResults';
import { DraftActions } from './DraftActions';
import { SettingsCard } from './SettingsCard';

export function CampaignDetailPage({ campaignId }: { campaignId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const campaignQuery = useCampaignDetail({ branchId, campaignId });
  const today = lagosDate(useServerTime());
  const campaign = campaignQuery.data;

  if (!campaign) {
    return <FallbackPage title="Ad" query={campaignQuery} />;
  }
  const hiddenReason = getHiddenReason(campaign, today);
  const Actions = campaign.status === 'draft' ? DraftActions : CampaignActions;
  return (
    <StackPage
      title="Ad"
      action={
        isActionAllowed(campaign.status, 'edit') && (
          <IconButton
            icon="create-outline"
            label="Edit draft"
            onPress={() => router.push(`/ads/${campaignId}/edit`)}
          />
        )
      }
      footer={campaign.status !== 'ended' && <Actions campaign={campaign} />}
    >
      <PageScroll onRefresh={campaignQuery.refetch}>
        <TargetRow target={campaign.target}>
          <View className="items-start pt-1">
            <Badge {...getCampaignBadge(campaign, today)} />
          </View>
        </TargetRow>
        {hiddenReason !== null && <Notice message={hiddenReason} />}
        {campaign.days.length > 0 && <CampaignResults campaign={campaign} days={campaign.days} />}
        <SettingsCard settings={campaign} />
      </PageScroll>
    </StackPage>
  );
}
