import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { backgroundClass, foreground } = TONE_COLORS[tone];
  return (
    <View className={clsx('rounded-full px-2.5 py-1', backgroundClass)}>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
