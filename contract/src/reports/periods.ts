import { z } from 'zod';

import { daysBetween, formatDate, mondayOf, shiftDate } from '../core/lagos-time';

export const periodSchema = z.enum(['day', 'week', 'month']);
export type Period = z.infer<typeof periodSchema>;

/** The Lagos dates in `[from, to)`. */
export interface DateRange {
  from: string;
  to: string;
}

/** The day, the Monday-to-Sunday week or the calendar month that contains `date`. */
export function getPeriodRange(period: Period, date: string): DateRange {
  const from = { day: date, week: mondayOf(date), month: formatDate(date, 'YYYY-MM-01') }[period];
  return { from, to: shiftDate(from, 1, period) };
}

/**
 * The period before `range`. While `range` has days left after `today`, the result is truncated
 * to the same number of days, so that a part of a week is not compared with a whole week.
 */
export function getComparisonRange(period: Period, range: DateRange, today: string): DateRange {
  const previous = getPeriodRange(period, shiftDate(range.from, -1));
  const tomorrow = shiftDate(today, 1);
  const isInProgress = range.from <= today && tomorrow < range.to;
  if (!isInProgress) return previous;
  const truncatedTo = shiftDate(previous.from, daysBetween(range.from, tomorrow));
  return truncatedTo < previous.to ? { ...previous, to: truncatedTo } : previous;
}
