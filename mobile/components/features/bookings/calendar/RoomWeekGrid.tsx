import { formatDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/constants/theme';

import { getRoomsLeftTone, useRoomTypeNights } from '../room-nights';
import { getWeekRange, listWeekDates } from './week-dates';
import { DayLabel } from './WeekStrip';

interface RoomWeekGridProps {
  date: string;
  today: string;
  serviceId?: string;
  onOpenDay(date: string): void;
}

export function RoomWeekGrid({
  date: selectedDate,
  today,
  serviceId,
  onOpenDay,
}: RoomWeekGridProps): ReactNode {
  const roomTypesQuery = useRoomTypeNights(getWeekRange(selectedDate), serviceId);
  return (
    <Card title="Rooms left each night">
      <View aria-hidden className="-mx-2.5 flex-row">
        {listWeekDates(selectedDate).map((date) => (
          <View key={date} className="flex-1 px-0.5">
            <DayLabel date={date} isToday={date === today} />
          </View>
        ))}
      </View>
      {roomTypesQuery.data?.map((roomType) => (
        <View key={roomType.serviceId} className="gap-1">
          <Text variant="label" numberOfLines={1}>
            {roomType.name} · {countOf(roomType.capacity, 'room')}
          </Text>
          <View className="-mx-2.5 flex-row">
            {roomType.nights.map(({ date, roomsLeft }) => {
              const { backgroundClass, foreground } = TONE_COLORS[getRoomsLeftTone(roomsLeft)];
              return (
                <Pressable
                  key={date}
                  role="button"
                  aria-label={`${roomType.name}, ${formatDate(date, 'dddd D MMMM')}, ${roomsLeft} left`}
                  onPress={() => onOpenDay(date)}
                  className="flex-1 px-0.5 active:opacity-70"
                >
                  <View
                    className={clsx(
                      'min-h-[44px] items-center justify-center rounded-12',
                      backgroundClass,
                    )}
                  >
                    <Text
                      variant={roomsLeft === 0 ? 'badge' : 'heading'}
                      color={foreground}
                      maxFontSizeMultiplier={1.3}
                    >
                      {roomsLeft === 0 ? 'Full' : roomsLeft}
                    </Text>
                  </View>
                </Pressable>
              );
            })}
          </View>
        </View>
      )) ?? <QueryFallback query={roomTypesQuery} />}
    </Card>
  );
}
