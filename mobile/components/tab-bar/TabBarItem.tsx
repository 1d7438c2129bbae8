import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { type GlyphName, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface TabBarItemProps {
  label: string;
  icon: GlyphName;
  count: number;
  isActive: boolean;
  onPress(): void;
}

export function TabBarItem({ label, icon, count, isActive, onPress }: TabBarItemProps): ReactNode {
  const color = isActive ? 'ink' : 'ink-quiet';
  return (
    <Pressable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'min-w-[56px] items-center gap-0.5 rounded-16 px-1 py-1.5',
          isActive ? 'bg-brand-faint' : 'bg-transparent',
        )}
      >
        <Icon name={icon} size={22} color={color} />
        <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <CountBadge count={count} className="right-1 top-0" />
      </View>
    </Pressable>
  );
}
