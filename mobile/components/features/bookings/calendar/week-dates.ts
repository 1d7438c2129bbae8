import type { DateRange } from '@rumfa/contract/bookings/calendar-endpoints';
import { datesBetween, mondayOf, shiftDate } from '@rumfa/contract/core/lagos-time';

export function getWeekRange(date: string): DateRange {
  const from = mondayOf(date);
  return { from, to: shiftDate(from, 1, 'week') };
}

export function listWeekDates(date: string): string[] {
  const { from, to } = getWeekRange(date);
  return datesBetween(from, to);
}
