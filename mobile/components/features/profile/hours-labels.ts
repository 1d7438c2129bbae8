import type { DayHours, HoursException } from '@rumfa/contract/businesses/hours';
import { shiftDate } from '@rumfa/contract/core/lagos-time';

/** In display order. `weekday` is the index into a branch's `hours`. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

export function formatDayHours(day: DayHours | undefined): string {
  if (!day || day.closed) return 'Closed';
  if (day.open === day.close) return 'Open 24 hours';
  const isOvernight = day.close < day.open && day.close !== '00:00';
  return `${day.open}–${day.close}${isOvernight ? ' next day' : ''}`;
}

/** Sorted by date. Yesterday's exception is included, because its shift may run past midnight. */
export function listCurrentExceptions(
  exceptions: HoursException[],
  today: string,
): HoursException[] {
  const yesterday = shiftDate(today, -1);
  return exceptions
    .filter(({ date }) => date >= yesterday)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}
