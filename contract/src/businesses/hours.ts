import { z } from 'zod';

import { calendarDate, text } from '../core/fields';
import { lagosDate, lagosInstant, shiftDate, type TimeRange, weekdayOf } from '../core/lagos-time';

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 08:30.');

/** A close before the open falls on the next day; equal times mean 24 hours. */
const dayHoursSchema = z.object({ open: clockTime, close: clockTime, closed: z.boolean() });
export type DayHours = z.infer<typeof dayHoursSchema>;

export const MAX_HOURS_EXCEPTIONS = 100;

export const hoursExceptionSchema = dayHoursSchema.extend({ date: calendarDate, label: text(60) });
export type HoursException = z.infer<typeof hoursExceptionSchema>;

export const timetableSchema = z.object({
  hours: z.array(dayHoursSchema).length(7).describe('By weekday; 0 is Sunday'),
  exceptions: z.array(hoursExceptionSchema).max(MAX_HOURS_EXCEPTIONS),
});
export type Timetable = z.infer<typeof timetableSchema>;

/** The shift that starts on `date`, which may run past midnight. */
export function shiftOn(timetable: Timetable, date: string): TimeRange | null {
  const day =
    timetable.exceptions.find((exception) => exception.date === date) ??
    timetable.hours[weekdayOf(date)];
  if (!day || day.closed) return null;
  const closingDate = day.close > day.open ? date : shiftDate(date, 1);
  return { start: lagosInstant(date, day.open), end: lagosInstant(closingDate, day.close) };
}

/** When the previous day's shift ends, or null if it does not run into `date`. */
export function findOvernightClose(timetable: Timetable, date: string): Date | null {
  return findUnfinishedShift(timetable, shiftDate(date, -1), lagosInstant(date))?.end ?? null;
}

/** A shift belongs to the day it starts, so `date` begins once the previous day's shift has ended. */
export function getBusinessDayStart(timetable: Timetable, date: string): Date {
  return findOvernightClose(timetable, date) ?? lagosInstant(date);
}

/** The shift that starts on `date`, unless it has ended by `now`. */
function findUnfinishedShift(timetable: Timetable, date: string, now: Date): TimeRange | null {
  const shift = shiftOn(timetable, date);
  return shift && shift.end > now ? shift : null;
}

/** The shift in progress at `now`, or today's shift if it has not started. */
function findCurrentShift(timetable: Timetable, now: Date): TimeRange | null {
  const today = lagosDate(now);
  return (
    findUnfinishedShift(timetable, shiftDate(today, -1), now) ??
    findUnfinishedShift(timetable, today, now)
  );
}

/**
 * When a branch that is open at `now` closes; null when its shifts join up without end.
 * Outside the timetable that is the end of today's shift if it lies ahead, else midnight.
 */
export function closingTime(timetable: Timetable, now: Date): Date | null {
  const midnight = lagosInstant(shiftDate(lagosDate(now), 1));
  return endOfRun(timetable, findCurrentShift(timetable, now)?.end ?? midnight);
}

/**
 * The `closesAt` of an open `branch` whose timetable becomes `timetable`. It is `now` when the
 * change ends the current shift. A time that has passed is kept, so an edit never reopens a branch.
 */
export function recomputeClosingTime(
  branch: Timetable & { closesAt: Date | null },
  timetable: Timetable,
  now: Date,
): Date | null {
  if (branch.closesAt && branch.closesAt <= now) return branch.closesAt;
  const oldShift = findCurrentShift(branch, now);
  const newShift = findCurrentShift(timetable, now);
  const hasOldShiftEnded =
    oldShift && !findUnfinishedShift(timetable, lagosDate(oldShift.start), now);
  const hasNewShiftStarted = newShift && newShift.start <= now;
  return hasOldShiftEnded && !hasNewShiftStarted ? now : closingTime(timetable, now);
}

/** Follows shifts that join up, from `from` to the first gap. */
function endOfRun(timetable: Timetable, from: Date): Date | null {
  const exceptionDates = timetable.exceptions.map(({ date }) => date).sort();
  let end = from;
  for (let ordinaryDays = 0; ordinaryDays <= 8; ordinaryDays += 1) {
    const date = lagosDate(end);
    const next = shiftOn(timetable, date);
    if (!next || next.start > end || next.end <= end) return end;
    if (exceptionDates.includes(date)) ordinaryDays = 0;
    end = next.end;
  }
  // An ordinary week has no gap, so only the next exception can end the run.
  const exceptionDate = exceptionDates.find((date) => date >= lagosDate(end));
  const eve = exceptionDate && shiftOn(timetable, shiftDate(exceptionDate, -1));
  return eve ? endOfRun(timetable, eve.end) : null;
}
