import { formatDate } from '@rumfa/contract/core/lagos-time';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { listWeekDates } from './week-dates';

interface WeekStripProps {
  date: string;
  today: string;
  onSelect(date: string): void;
}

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

export function WeekStrip({ date: selectedDate, today, onSelect }: WeekStripProps): ReactNode {
  return (
    <View role="tablist" aria-label="Day of the week" className="-mx-0.5 flex-row">
      {listWeekDates(selectedDate).map((date) => (
        <Pressable
          key={date}
          role="tab"
          aria-label={formatDate(date, 'dddd D MMMM')}
          aria-selected={date === selectedDate}
          onPress={() => onSelect(date)}
          className="flex-1 px-0.5 active:opacity-70"
        >
          <DayLabel date={date} isToday={date === today} isSelected={date === selectedDate} />
        </Pressable>
      ))}
    </View>
  );
}
