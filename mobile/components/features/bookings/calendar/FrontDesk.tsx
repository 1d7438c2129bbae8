import { getCurrentNight, NIGHT_END_TIME } from '@rumfa/contract/bookings/nights';
import { formatDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getFewestRoomsLeft,
  getRoomsLeftTone,
  useRoomTypeNights,
} from '@/components/shared/bookings/room-nights';
import { groupStays } from '@/components/shared/bookings/stay-groups';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

import { AgendaList } from './AgendaList';
import type { CalendarViewProps } from './calendar-events';

const EMPTY_STATE: StatusMessageProps = {
  icon: 'bed-outline',
  title: 'No guests on this day',
  message: 'Tap + to add a walk-in or a phone booking.',
};

export function FrontDesk({
  date,
  today,
  serviceId,
  data,
  ...listProps
}: CalendarViewProps & { today: string; serviceId?: string }): ReactNode {
  const currentNight = getCurrentNight(useServerTime());
  // Today shows the night that a walk-in would take.
  const night = date === today ? currentNight : date;
  const roomTypesQuery = useRoomTypeNights({ from: night, to: shiftDate(night, 1) }, serviceId);
  const sections = [
    ...groupStays(data.bookings, date, today).map(({ title, stays }) => ({
      title: `${title} · ${stays.length}`,
      events: stays,
    })),
    { title: 'Out of service', events: data.blocks },
  ];
  const roomsLeftCard = (
    <Card
      title={
        night === currentNight
          ? 'Rooms left tonight'
          : `Rooms left on ${formatDate(date, 'dddd')} night`
      }
    >
      {night < today && (
        <Text variant="caption">
          {formatDate(night, 'dddd')} night, until {NIGHT_END_TIME}
        </Text>
      )}
      {roomTypesQuery.data?.map((roomType) => {
        const roomsLeft = getFewestRoomsLeft(roomType);
        return (
          <View key={roomType.serviceId} accessible className="flex-row items-center gap-3">
            <Text color="ink" numberOfLines={2} className="flex-1">
              {roomType.name}
            </Text>
            <Badge
              label={roomsLeft === 0 ? 'Full' : `${roomsLeft} of ${roomType.capacity} left`}
              tone={getRoomsLeftTone(roomsLeft)}
            />
          </View>
        );
      }) ?? <QueryFallback query={roomTypesQuery} />}
    </Card>
  );
  return (
    <AgendaList
      {...listProps}
      header={night >= currentNight && roomsLeftCard}
      sections={sections}
      emptyState={EMPTY_STATE}
    />
  );
}
