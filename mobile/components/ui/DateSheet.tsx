import type { ReactNode } from 'react';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';

import { Icon } from './Icon';
import { Sheet } from './Sheet';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: COLORS.paper,
  monthTextColor: COLORS.ink,
  dayTextColor: COLORS.ink,
  textSectionTitleColor: COLORS['ink-quiet'],
  textDisabledColor: COLORS['night-quiet'],
  todayTextColor: COLORS.ink,
  selectedDayTextColor: COLORS.paper,
  selectedDayBackgroundColor: COLORS.ink,
  textMonthFontFamily: FONT_FAMILIES.black,
  textMonthFontWeight: 'normal',
  textDayFontFamily: FONT_FAMILIES.semibold,
  textDayFontWeight: 'normal',
  textDayHeaderFontFamily: FONT_FAMILIES.semibold,
};

/** All dates are `YYYY-MM-DD`. `minDate` and `maxDate` are inclusive. */
export interface DateSelection {
  value: string | undefined;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

interface DateSheetProps extends DateSelection {
  title: string;
  onClose(): void;
}

export function DateSheet({
  title,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateSheetProps): ReactNode {
  function selectDate({ dateString }: DateData): void {
    onChange(dateString);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar
        firstDay={1}
        hideExtraDays
        disableAllTouchEventsForDisabledDays
        theme={CALENDAR_THEME}
        current={value ?? minDate ?? maxDate}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        renderArrow={(direction) => (
          <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} />
        )}
        onDayPress={selectDate}
      />
    </Sheet>
  );
}
