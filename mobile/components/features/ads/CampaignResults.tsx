import type { Campaign, CampaignDay } from '@rumfa/contract/ads/schemas';
import { formatCount } from '@rumfa/contract/core/format-count';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

import { CampaignChart } from './CampaignChart';

function describeChargedDays(days: CampaignDay[]): string {
  const refundedCount = days.filter(({ spendKobo }) => spendKobo === 0).length;
  const paidDays = `${countOf(days.length - refundedCount, 'day')} paid`;
  return refundedCount === 0
    ? paidDays
    : `${paidDays} · ${countOf(refundedCount, 'unseen day')} paid back`;
}

function MetricTile({
  label,
  caption,
  count,
}: {
  label: string;
  caption: string;
  count: number;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(count)}`}
      className="flex-1 rounded-22 bg-paper p-4"
    >
      <Text variant="label">{label}</Text>
      <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {formatCount(count)}
      </Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

export function CampaignResults({
  campaign,
  days,
}: {
  campaign: Campaign;
  days: CampaignDay[];
}): ReactNode {
  return (
    <>
      <FeatureCard
        label="Spent"
        amount={formatNaira(campaign.spendKobo)}
        caption={describeChargedDays(days)}
      />
      <View className="flex-row gap-3">
        <MetricTile label="Reach" caption="Different people" count={campaign.reach} />
        <MetricTile label="Impressions" caption="Times shown" count={campaign.impressions} />
      </View>
      <CampaignChart startDate={campaign.startDate} days={days} />
    </>
  );
}
