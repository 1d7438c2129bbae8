import { countOf } from '@rumfa/contract/core/words';
import type { RatingSummary } from '@rumfa/contract/reviews/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { RatingStars } from './RatingStars';

function DistributionBar({ rating, percent }: { rating: number; percent: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${countOf(rating, 'star')}: ${percent}%`}
      className="flex-row items-center gap-2"
    >
      <Text variant="badge" color="paper" isTabular>
        {rating}
      </Text>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-night-edge">
        <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" color="night-quiet" isTabular className="min-w-[38px] text-right">
        {percent}%
      </Text>
    </View>
  );
}

export function RatingSummaryCard({
  summary: { average, reviewCount, distribution },
}: {
  summary: RatingSummary;
}): ReactNode {
  if (average === null) return null;
  return (
    <View className="flex-row items-center gap-6 rounded-24 bg-night p-5">
      <View className="gap-1">
        <Text variant="display" color="paper">
          {average.toFixed(1)}
        </Text>
        <RatingStars rating={average} color="brand" />
        <Text variant="caption" color="night-quiet">
          {countOf(reviewCount, 'review')}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        {distribution.map((row) => (
          <DistributionBar
            key={row.rating}
            rating={row.rating}
            percent={Math.round((100 * row.reviewCount) / reviewCount)}
          />
        ))}
      </View>
    </View>
  );
}
