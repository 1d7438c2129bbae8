import { formatDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DayLabel } from './DayLabel';
import { listWeekDates } from './week-dates';

interface WeekStripProps {
  date: string;
  today: string;
  onSelect(date: string): void;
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
