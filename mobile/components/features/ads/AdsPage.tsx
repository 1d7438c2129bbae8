import { formatCount } from '@rumfa/contract/core/format-count';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TargetRow } from '@/components/shared/ads/TargetRow';
import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCampaignList } from '@/lib/endpoints/ads';

import { formatCampaignDates, getCampaignBadge } from './campaign-labels';
import { FundingCard } from './FundingCard';

function openCampaignEditor(): void {
  router.push('/ads/new');
}

const NO_CAMPAIGNS: StatusMessageProps = {
  icon: 'megaphone-outline',
  title: 'No ads yet',
  message: 'Put a reel, product or service in front of people nearby.',
  action: { label: 'Create your first ad', onPress: openCampaignEditor },
};

export function AdsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const campaignsQuery = useCampaignList({ branchId, query: {} });
  const today = lagosDate(useServerTime());

  return (
    <StackPage
      title="Ads"
      action={<IconButton icon="add" label="New ad" fill="brand" onPress={openCampaignEditor} />}
    >
      <PagedList
        query={campaignsQuery}
        emptyState={NO_CAMPAIGNS}
        header={<FundingCard />}
        renderItem={(campaign) => (
          <TargetRow
            target={campaign.target}
            caption={`${formatNaira(campaign.dailyBudgetKobo)} a day`}
            onPress={() => router.push(`/ads/${campaign.id}`)}
          >
            {campaign.status !== 'draft' && (
              <Text variant="chip">
                {formatNaira(campaign.spendKobo)} spent · {formatCount(campaign.reach)} reached
              </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
              <Badge {...getCampaignBadge(campaign, today)} />
              <Text variant="caption">{formatCampaignDates(campaign)}</Text>
            </View>
          </TargetRow>
        )}
      />
    </StackPage>
  );
}
