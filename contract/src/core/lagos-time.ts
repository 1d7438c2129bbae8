import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MINUTES = 24 * 60;

// Lagos has no daylight saving, so a fixed offset is exact and needs no zone data on the phone.
const OFFSET_MINUTES = 60;

export type Moment = Date | string | number;

/** Half-open: `start` is inside, `end` is not. */
export interface TimeRange {
  start: Date;
  end: Date;
}

function wallClock(moment: Moment): Dayjs {
  return dayjs.utc(addMinutes(moment, OFFSET_MINUTES));
}

export function addMinutes(moment: Moment, minutes: number): Date {
  return new Date(new Date(moment).getTime() + minutes * MINUTE_MS);
}

/** Formats an instant on the Lagos wall clock, with a dayjs pattern. */
export function formatLagos(moment: Moment, pattern: string): string {
  return wallClock(moment).format(pattern);
}

export function lagosDate(moment: Moment): string {
  return formatLagos(moment, 'YYYY-MM-DD');
}

export function lagosTime(moment: Moment): string {
  return formatLagos(moment, 'HH:mm');
}

/** The instant at which Lagos clocks show `time` on `date`. */
export function lagosInstant(date: string, time = '00:00'): Date {
  return addMinutes(`${date}T${time}:00Z`, -OFFSET_MINUTES);
}

/** Formats a calendar date, with a dayjs pattern. */
export function formatDate(date: string, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}

export function shiftDate(
  date: string,
  by: number,
  unit: 'day' | 'week' | 'month' = 'day',
): string {
  return dayjs.utc(date).add(by, unit).format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The dates in `[from, to)`. */
export function datesBetween(from: string, to: string): string[] {
  return Array.from({ length: daysBetween(from, to) }, (_, day) => shiftDate(from, day));
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return dayjs.utc(date).day();
}

export function mondayOf(date: string): string {
  return shiftDate(date, -((weekdayOf(date) + 6) % 7));
}

/** `14:05`, `Yesterday, 14:05` or `3 Mar, 14:05`, as seen from `now`. */
export function describeMoment(moment: Moment, now: Moment): string {
  const days = daysBetween(lagosDate(now), lagosDate(moment));
  if (days === 0) return lagosTime(moment);
  if (Math.abs(days) === 1) return `${days < 0 ? 'Yesterday' : 'Tomorrow'}, ${lagosTime(moment)}`;
  const sameYear = formatLagos(moment, 'YYYY') === formatLagos(now, 'YYYY');
  return formatLagos(moment, sameYear ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}
