import { getCurrentNight } from '@rumfa/contract/bookings/nights';
import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { isActiveBooking } from '@rumfa/contract/bookings/status';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { isNightly } from '@rumfa/contract/services/pricing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingSummary } from '@/lib/endpoints/bookings';

import { BookingRow } from './BookingRow';
import { getFewestRoomsLeft, getRoomsLeftTone, useRoomTypeNights } from './room-nights';
import { groupStays } from './stay-groups';
import { useAllServices, useCalendarData } from './use-calendar-data';

const MAX_APPOINTMENT_ROWS = 3;

function openCalendar(): void {
  router.navigate('/bookings');
}

function StayCounts({ stays, now }: { stays: BookingSummary[]; now: number }): ReactNode {
  const today = lagosDate(now);
  const night = getCurrentNight(now);
  const roomTypes = useRoomTypeNights({ from: night, to: shiftDate(night, 1) }).data;
  const roomsLeft = roomTypes?.reduce((sum, roomType) => sum + getFewestRoomsLeft(roomType), 0);
  return (
    <Pressable
      role="button"
      onPress={openCalendar}
      className="items-center gap-3 rounded-22 bg-paper px-2 py-4 active:opacity-60"
    >
      <View className="w-full flex-row">
        {groupStays(stays, today, today).map((group) => (
          <View key={group.title} className="flex-1 items-center">
            <Text variant="amount">{group.stays.length}</Text>
            <Text variant="label">{group.title}</Text>
          </View>
        ))}
      </View>
      {roomsLeft !== undefined && (
        <Badge
          label={`${countOf(roomsLeft, 'room')} left tonight`}
          tone={getRoomsLeftTone(roomsLeft)}
        />
      )}
    </Pressable>
  );
}

function NextAppointments({
  bookings,
  now,
}: {
  bookings: BookingSummary[];
  now: number;
}): ReactNode {
  const upcoming = bookings.filter(
    (booking) => !isNightly(booking) && isActiveBooking(booking) && Date.parse(booking.end) > now,
  );
  if (upcoming.length === 0) {
    return (
      <LinkRow
        icon="calendar-outline"
        tone="neutral"
        title="No more bookings today"
        caption="Open the calendar"
        onPress={openCalendar}
      />
    );
  }
  return upcoming
    .slice(0, MAX_APPOINTMENT_ROWS)
    .map((booking) => <BookingRow key={booking.id} booking={booking} />);
}

function OverdueBookingsRow(): ReactNode {
  const { branchId } = useWorkplace();
  const overdueCount = useBookingSummary({ branchId }).data?.overdueCount;
  if (!overdueCount) return null;
  return (
    <LinkRow
      icon="checkmark-done-outline"
      title={`${countOf(overdueCount, 'booking')} to finish`}
      caption="Money clears only after a booking is completed"
      onPress={() => router.push('/bookings/list?tab=confirmed')}
    />
  );
}

/** Today's stays or next appointments, and the number of bookings left unfinished. */
export function BookingsToday(): ReactNode {
  const now = useServerTime();
  const today = lagosDate(now);
  const servicesQuery = useAllServices();
  const calendarQuery = useCalendarData({ from: today, to: shiftDate(today, 1) });
  const services = servicesQuery.data;
  const bookings = calendarQuery.data?.bookings;

  if (!services || !bookings)
    return <QueryFallback query={services ? calendarQuery : servicesQuery} />;
  const hasRooms = services.some(isNightly);
  return (
    <Section title={hasRooms ? 'Front desk' : 'Next bookings'}>
      {hasRooms && <StayCounts stays={bookings.filter(isNightly)} now={now} />}
      {!services.every(isNightly) && <NextAppointments bookings={bookings} now={now} />}
      <OverdueBookingsRow />
    </Section>
  );
}
