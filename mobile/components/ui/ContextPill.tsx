import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type GlyphName, Icon } from './Icon';
import { Text } from './Text';

interface ContextPillProps {
  icon: GlyphName;
  /** Says what the pill selects, for screen readers. */
  label: string;
  value: string;
  onPress(): void;
}

export function ContextPill({ icon, label, value, onPress }: ContextPillProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className="min-h-[44px] max-w-full justify-center self-start active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-brand-soft px-3 py-2">
        <Icon name={icon} size={15} />
        <Text variant="chip" numberOfLines={1} className="shrink">
          {value}
        </Text>
        <Icon name="chevron-down" size={15} />
      </View>
    </Pressable>
  );
}
