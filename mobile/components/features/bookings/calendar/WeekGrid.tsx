import type { Timetable } from '@rumfa/contract/businesses/hours';
import { formatDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { CalendarData } from '@/components/shared/bookings/use-calendar-data';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';

import { getEventTone, isBooking, listEvents } from './calendar-events';
import { formatHour, getVisibleHours, layoutDay, listHours, listOpenSpans } from './day-layout';
import { DayLabel } from './DayLabel';
import { listWeekDates } from './week-dates';

const HOUR_HEIGHT = 24;

const LEGEND: { tone: Tone; label: string; fillClass: string }[] = [
  { tone: 'good', label: 'Confirmed', fillClass: 'bg-good' },
  { tone: 'caution', label: 'Pending', fillClass: 'bg-brand' },
  { tone: 'neutral', label: 'Done or blocked', fillClass: 'bg-night-quiet' },
  { tone: 'bad', label: 'No-show', fillClass: 'bg-bad' },
];

interface WeekGridProps {
  date: string;
  today: string;
  data: CalendarData;
  timetable: Timetable;
  onOpenDay(date: string): void;
}

/** Seven days on one time axis. A column is too narrow for text, so pressing it opens that day. */
export function WeekGrid({
  date: selectedDate,
  today,
  data,
  timetable,
  onOpenDay,
}: WeekGridProps): ReactNode {
  const weekEvents = listEvents(data);
  const dates = listWeekDates(selectedDate);
  const hourRange = getVisibleHours(timetable, data, dates);
  const days = dates.map((date) => {
    const events = layoutDay(weekEvents, date, hourRange);
    return {
      date,
      events,
      openSpans: listOpenSpans(timetable, date),
      bookingCount: events.filter(({ event }) => isBooking(event)).length,
    };
  });
  const getOffset = (minute: number): number => (minute / 60 - hourRange.startHour) * HOUR_HEIGHT;
  const height = getOffset(hourRange.endHour * 60);

  return (
    <View className="gap-4 rounded-22 bg-paper px-2 pb-3 pt-2">
      <View className="flex-row items-end">
        <View aria-hidden className="w-6" style={{ height }}>
          {listHours(hourRange).map((hour) => (
            <Text
              key={hour}
              variant="tabLabel"
              isTabular
              maxFontSizeMultiplier={1.2}
              className="absolute left-1"
              style={{ top: getOffset(hour * 60) - 7 }}
            >
              {formatHour(hour)}
            </Text>
          ))}
        </View>
        {days.map(({ date, events, openSpans, bookingCount }) => (
          <Pressable
            key={date}
            role="button"
            aria-label={`${formatDate(date, 'dddd D MMMM')}, ${countOf(bookingCount, 'booking')}`}
            onPress={() => onOpenDay(date)}
            className="flex-1 gap-1.5 px-px active:opacity-70"
          >
            <DayLabel date={date} isToday={date === today} />
            <View style={{ height }}>
              {openSpans.map(({ startMinute, endMinute }, index) => (
                <View
                  key={index}
                  className="absolute inset-x-0 rounded-[6px] bg-canvas"
                  style={{
                    top: getOffset(startMinute),
                    height: getOffset(endMinute) - getOffset(startMinute),
                  }}
                />
              ))}
              {events.map(({ event, startMinute, endMinute, columnIndex, columnCount }) => (
                <View
                  key={event.id}
                  className={clsx(
                    'absolute rounded-[5px] border border-canvas',
                    LEGEND.find(({ tone }) => tone === getEventTone(event))?.fillClass,
                  )}
                  style={{
                    top: getOffset(startMinute),
                    height: getOffset(endMinute) - getOffset(startMinute),
                    left: `${(100 * columnIndex) / columnCount}%`,
                    width: `${100 / columnCount}%`,
                  }}
                />
              ))}
            </View>
          </Pressable>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {LEGEND.filter(({ tone }) => weekEvents.some((event) => getEventTone(event) === tone)).map(
          ({ label, fillClass }) => (
            <View key={label} className="flex-row items-center gap-1">
              <View className={clsx('h-2.5 w-2.5 rounded-full', fillClass)} />
              <Text variant="tabLabel">{label}</Text>
            </View>
          ),
        )}
      </View>
    </View>
  );
}
