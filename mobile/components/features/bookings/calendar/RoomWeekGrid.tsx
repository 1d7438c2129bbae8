import { getCurrentNight } from '@rumfa/contract/bookings/nights';
import { formatDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getRoomsLeftTone, useRoomTypeNights } from '@/components/shared/bookings/room-nights';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/constants/theme';
import { useServerTime } from '@/hooks/use-server-time';

import { DayLabel } from './DayLabel';
import { getWeekRange, listWeekDates } from './week-dates';

interface NightCellProps {
  roomTypeName: string;
  date: string;
  roomsLeft: number;
  /** A past night shows no count, because the stays that have ended no longer hold rooms. */
  isPast: boolean;
  onPress(): void;
}

function NightCell({ roomTypeName, date, roomsLeft, isPast, onPress }: NightCellProps): ReactNode {
  const { backgroundClass, foreground } =
    TONE_COLORS[isPast ? 'neutral' : getRoomsLeftTone(roomsLeft)];
  const countLabel = roomsLeft === 0 ? 'Full' : roomsLeft;
  return (
    <Pressable
      role="button"
      aria-label={`${roomTypeName}, ${formatDate(date, 'dddd D MMMM')}, ${isPast ? 'past' : `${roomsLeft} left`}`}
      onPress={() => onPress()}
      className="flex-1 px-0.5 active:opacity-70"
    >
      <View
        className={clsx('min-h-[44px] items-center justify-center rounded-12', backgroundClass)}
      >
        <Text
          variant={roomsLeft === 0 ? 'badge' : 'heading'}
          color={foreground}
          maxFontSizeMultiplier={1.3}
        >
          {isPast ? '–' : countLabel}
        </Text>
      </View>
    </Pressable>
  );
}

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
  const currentNight = getCurrentNight(useServerTime());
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
            {roomType.nights.map((night) => (
              <NightCell
                key={night.date}
                {...night}
                roomTypeName={roomType.name}
                isPast={night.date < currentNight}
                onPress={() => onOpenDay(night.date)}
              />
            ))}
          </View>
        </View>
      )) ?? <QueryFallback query={roomTypesQuery} />}
    </Card>
  );
}
