import type { BookingSummary, TimeBlock } from '@rumfa/contract/bookings/schemas';

import { getBookingBadge } from '@/components/shared/bookings/booking-labels';
import type { CalendarData } from '@/components/shared/bookings/use-calendar-data';
import type { Tone } from '@/constants/theme';

export type CalendarEvent = BookingSummary | TimeBlock;

/** The props that the day and week views share. */
export interface CalendarViewProps {
  date: string;
  data: CalendarData;
  onPressBlock(block: TimeBlock): void;
  onRefresh(): Promise<unknown>;
}

export function isBooking(event: CalendarEvent): event is BookingSummary {
  return 'status' in event;
}

export function listEvents({ bookings, blocks }: CalendarData): CalendarEvent[] {
  return [...blocks, ...bookings].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

export function getEventTone(event: CalendarEvent): Tone {
  return isBooking(event) ? getBookingBadge(event).tone : 'neutral';
}
