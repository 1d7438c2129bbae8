import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import {
  BOOKING_STATUS_NAMES,
  type BookingStatus,
  isAwaitingPayment,
  isInHouse,
} from '@rumfa/contract/bookings/status';
import { isNightly } from '@rumfa/contract/services/pricing';

import type { BadgeProps } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'caution',
  confirmed: 'good',
  rescheduled: 'good',
  completed: 'neutral',
  no_show: 'bad',
  declined: 'bad',
  cancelled: 'bad',
};

export function getBookingBadge(booking: BookingSummary): BadgeProps {
  const tone = STATUS_TONES[booking.status];
  if (isAwaitingPayment(booking)) return { label: 'Awaiting payment', tone };
  if (isInHouse(booking)) return { label: 'Checked in', tone };
  if (isNightly(booking) && booking.status === 'completed') return { label: 'Checked out', tone };
  return { label: BOOKING_STATUS_NAMES[booking.status], tone };
}

/** `Knotless braids · Bisi` or `Deluxe room · Room 12`. */
export function describeBookedService({
  serviceName,
  resourceName,
  roomNumber,
}: BookingSummary): string {
  return [serviceName, resourceName, roomNumber && `Room ${roomNumber}`]
    .filter(Boolean)
    .join(' · ');
}
