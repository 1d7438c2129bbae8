import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between">
        <Text variant="label">{label}</Text>
        <Text variant="label" isTabular>
          {percent}%
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-edge">
        <View className="h-2 rounded-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
