import { formatLagos } from '@rumfa/contract/core/lagos-time';
import type { Reel } from '@rumfa/contract/reels/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatViews } from '@/components/shared/reels/format-views';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { CoverImage } from './CoverImage';
import { REEL_BADGES } from './reel-badges';

export function ReelTile({ reel }: { reel: Reel }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/reels/${reel.id}`)}
      className="flex-1 overflow-hidden rounded-22 bg-paper active:opacity-70"
    >
      <View className="aspect-[3/4] items-start bg-night p-2.5">
        <CoverImage uri={reel.thumbUrl} />
        <Badge {...REEL_BADGES[reel.status]} />
      </View>
      <View className="gap-0.5 p-3">
        <Text variant="heading">{formatViews(reel.views)}</Text>
        <Text variant="caption" numberOfLines={2}>
          {reel.caption || formatLagos(reel.createdAt, 'D MMMM YYYY')}
        </Text>
      </View>
    </Pressable>
  );
}
