import { calendarDate } from '@rumfa/contract/core/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewBookingPage } from '@/components/features/bookings/create/NewBookingPage';

export default function NewBookingRoute(): ReactNode {
  const { date, filter } = useLocalSearchParams<{ date?: string; filter?: string }>();
  return <NewBookingPage requestedDate={calendarDate.safeParse(date).data} filterKey={filter} />;
}
