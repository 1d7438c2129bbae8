import { formatDate } from '@rumfa/contract/core/lagos-time';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The weekday's initial over the day of the month. */
export function DayLabel({
  date,
  isToday,
  isSelected = false,
}: {
  date: string;
  isToday: boolean;
  isSelected?: boolean;
}): ReactNode {
  const unselectedClass = isToday ? 'bg-brand-soft' : 'bg-paper';
  return (
    <View
      className={clsx(
        'min-h-[52px] items-center justify-center rounded-16',
        isSelected ? 'bg-ink' : unselectedClass,
      )}
    >
      <Text
        variant="tabLabel"
        color={isSelected ? 'night-quiet' : 'ink-quiet'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'dd').charAt(0)}
      </Text>
      <Text variant="heading" color={isSelected ? 'paper' : 'ink'} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'D')}
      </Text>
    </View>
  );
}
