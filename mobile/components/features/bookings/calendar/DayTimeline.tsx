import { findOvernightClose, shiftOn, type Timetable } from '@rumfa/contract/businesses/hours';
import { lagosTime } from '@rumfa/contract/core/lagos-time';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { useServerTime } from '@/hooks/use-server-time';

import { type CalendarViewProps, listEvents } from './calendar-events';
import {
  formatHour,
  getInitialMinute,
  getMinuteOfDay,
  getVisibleHours,
  layoutDay,
  listHours,
  listOpenSpans,
} from './day-layout';
import { TimelineEvent } from './TimelineEvent';

const HOUR_HEIGHT = 92;
const EVENT_GAP = 2;
const TOP_PADDING = 20;
/** More columns than fit at this width make the timeline scroll sideways. */
const MIN_COLUMN_WIDTH = 78;

function describeEmptyDay(timetable: Timetable, date: string): string {
  if (shiftOn(timetable, date)) return 'No bookings on this day. Tap + to add one.';
  const overnightClose = findOvernightClose(timetable, date);
  return overnightClose
    ? `You are open until ${lagosTime(overnightClose)}, then closed for the day.`
    : 'You are closed on this day.';
}

export function DayTimeline({
  date,
  data,
  timetable,
  onPressBlock,
  onRefresh,
}: CalendarViewProps & { timetable: Timetable }): ReactNode {
  const nowMinute = getMinuteOfDay(useServerTime(), date);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);

  const hourRange = getVisibleHours(timetable, data, [date]);
  const events = layoutDay(listEvents(data), date, hourRange);
  const hours = listHours(hourRange);
  const showsNow = nowMinute >= hourRange.startHour * 60 && nowMinute <= hourRange.endHour * 60;
  const getOffset = (minute: number): number =>
    TOP_PADDING + (minute / 60 - hourRange.startHour) * HOUR_HEIGHT;
  const contentWidth = Math.max(
    viewportWidth,
    ...events.map(({ columnCount }) => columnCount * MIN_COLUMN_WIDTH),
  );

  function scrollToInitialOffset(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const minute = getInitialMinute(listOpenSpans(timetable, date), events, nowMinute);
    const hour = Math.max(hourRange.startHour, Math.floor(minute / 60));
    scrollRef.current?.scrollTo({ y: getOffset(hour * 60) - TOP_PADDING, animated: false });
  }

  return (
    <View className="mx-5 mb-3 flex-1 overflow-hidden rounded-22 bg-paper">
      {data.bookings.length === 0 && (
        <Text variant="label" className="border-b border-rule px-4 py-3 text-center">
          {describeEmptyDay(timetable, date)}
        </Text>
      )}
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToInitialOffset}
      >
        <View
          className="flex-row pr-2"
          style={{ height: getOffset(hourRange.endHour * 60) + TOP_PADDING }}
        >
          <View aria-hidden className="w-[54px]">
            {hours.map((hour) => (
              <Text
                key={hour}
                variant="caption"
                isTabular
                maxFontSizeMultiplier={1.1}
                className="absolute left-2"
                style={{ top: getOffset(hour * 60) - 9 }}
              >
                {formatHour(hour)}:00
              </Text>
            ))}
          </View>
          <ScrollView
            horizontal
            onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          >
            <View style={{ width: contentWidth }}>
              {hours.map((hour) => (
                <View
                  key={hour}
                  className="absolute inset-x-0 h-px bg-edge"
                  style={{ top: getOffset(hour * 60) }}
                />
              ))}
              {showsNow && (
                <View
                  className="absolute left-0 h-0.5 bg-bad"
                  style={{ top: getOffset(nowMinute), right: EVENT_GAP }}
                />
              )}
              {events.map(({ event, startMinute, endMinute, columnIndex, columnCount }) => {
                const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / columnCount);
                const frame = {
                  top: getOffset(startMinute) + EVENT_GAP,
                  height: getOffset(endMinute) - getOffset(startMinute) - EVENT_GAP,
                  left: columnIndex * columnWidth,
                  width: columnWidth - EVENT_GAP,
                };
                return (
                  <TimelineEvent
                    key={event.id}
                    event={event}
                    frame={frame}
                    onPressBlock={onPressBlock}
                  />
                );
              })}
            </View>
          </ScrollView>
          {showsNow && (
            <View
              className="absolute left-[49px] h-2.5 w-2.5 rounded-full bg-bad"
              style={{ top: getOffset(nowMinute) - 4 }}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
