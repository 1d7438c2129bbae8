import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatCount } from '@/components/ui/CountBadge';
import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

interface CountTileProps {
  icon: GlyphName;
  label: string;
  /** Undefined while the count has not loaded. */
  count: number | undefined;
  onPress(): void;
}

export function CountTile({ icon, label, count, onPress }: CountTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${count ?? 'not loaded'}`}
      onPress={onPress}
      className="flex-1 gap-2 rounded-22 bg-paper px-3 py-3.5 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <IconDisc icon={icon} tone={count ? 'brand' : 'neutral'} size={36} />
        <Text variant="section">{count === undefined ? '–' : formatCount(count)}</Text>
      </View>
      <Text variant="detail" color="ink-quiet" maxFontSizeMultiplier={1.25} className="-mr-2">
        {label}
      </Text>
    </Pressable>
  );
}
