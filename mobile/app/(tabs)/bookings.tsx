import { calendarDate } from '@rumfa/contract/core/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookingsPage } from '@/components/features/bookings/calendar/BookingsPage';

export default function BookingsRoute(): ReactNode {
  const { date } = useLocalSearchParams();
  return <BookingsPage selectedDate={calendarDate.safeParse(date).data} />;
}
