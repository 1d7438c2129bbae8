import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookingDetailPage } from '@/components/features/bookings/detail/BookingDetailPage';

export default function BookingRoute(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <BookingDetailPage bookingId={bookingId} />;
}
