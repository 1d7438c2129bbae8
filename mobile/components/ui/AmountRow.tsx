import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';

import { Badge, type BadgeProps } from './Badge';
import type { GlyphName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface AmountRowProps {
  icon: GlyphName;
  tone: Tone;
  title: string;
  caption: string;
  amount: string;
  amountColor?: ColorName;
  badge?: BadgeProps;
  onPress(): void;
}

/** A list row for a movement of money. An amount or badge that does not fit wraps onto its own line. */
export function AmountRow({
  icon,
  tone,
  title,
  caption,
  amount,
  amountColor,
  badge,
  onPress,
}: AmountRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[72px] flex-row items-center gap-3 rounded-22 bg-paper px-4 py-3 active:opacity-60"
    >
      <IconDisc icon={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="heading" color={amountColor}>
            {amount}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" numberOfLines={2} className="shrink">
            {caption}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Pressable>
  );
}
