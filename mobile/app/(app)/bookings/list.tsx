import { bookingTabSchema } from '@rumfa/contract/bookings/status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookingListPage } from '@/components/features/bookings/BookingListPage';

export default function BookingListRoute(): ReactNode {
  const { tab } = useLocalSearchParams();
  return <BookingListPage initialTab={bookingTabSchema.safeParse(tab).data ?? 'confirmed'} />;
}
