import { shiftOn, type Timetable } from '@rumfa/contract/businesses/hours';
import { lagosInstant, MINUTE_MS, type Moment, shiftDate } from '@rumfa/contract/core/lagos-time';

/** Shorter events are drawn this long, so that each is a full touch target. */
const MIN_EVENT_MINUTES = 30;
const DEFAULT_HOUR_RANGE = { startHour: 8, endHour: 18 };
const WHOLE_DAY = { startHour: 0, endHour: 24 };

interface Period {
  start: Moment;
  end: Moment;
}

/** Minutes since the day's midnight. */
interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

export interface PositionedEvent<Event> extends MinuteSpan {
  event: Event;
  columnIndex: number;
  /** The number of columns in this event's cluster of transitively overlapping events. */
  columnCount: number;
}

export interface HourRange {
  startHour: number;
  endHour: number;
}

export function getMinuteOfDay(moment: Moment, date: string): number {
  return (new Date(moment).getTime() - lagosInstant(date).getTime()) / MINUTE_MS;
}

/** The part of `period` that falls within `hourRange` on `date`, or null if there is none. */
function clipToDay(
  { start, end }: Period,
  date: string,
  hourRange: HourRange = WHOLE_DAY,
): MinuteSpan | null {
  const startMinute = Math.max(hourRange.startHour * 60, getMinuteOfDay(start, date));
  const endMinute = Math.min(hourRange.endHour * 60, getMinuteOfDay(end, date));
  return startMinute < endMinute ? { startMinute, endMinute } : null;
}

/** The opening hours that fall on `date`, including the end of the previous day's shift. */
export function listOpenSpans(timetable: Timetable, date: string): MinuteSpan[] {
  return [shiftDate(date, -1), date].flatMap((shiftStartDate) => {
    const shift = shiftOn(timetable, shiftStartDate);
    return (shift && clipToDay(shift, date)) ?? [];
  });
}

function splitIntoClusters<Span extends MinuteSpan>(sortedSpans: Span[]): Span[][] {
  const clusters: Span[][] = [];
  let clusterEnd = -Infinity;
  for (const span of sortedSpans) {
    if (span.startMinute >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(span);
    clusterEnd = Math.max(clusterEnd, span.endMinute);
  }
  return clusters;
}

function assignColumns<Event>(
  cluster: (MinuteSpan & { event: Event })[],
): PositionedEvent<Event>[] {
  const columnEnds: number[] = [];
  const spans = cluster.map((span) => {
    const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= span.startMinute);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = span.endMinute;
    return { ...span, columnIndex };
  });
  return spans.map((span) => ({ ...span, columnCount: columnEnds.length }));
}

/** Positions the events of `date` side by side, so that no two cover each other. */
export function layoutDay<Event extends Period>(
  events: Event[],
  date: string,
  hourRange?: HourRange,
): PositionedEvent<Event>[] {
  const spans = events
    .flatMap((event) => {
      const span = clipToDay(event, date, hourRange);
      return span
        ? {
            event,
            startMinute: span.startMinute,
            endMinute: Math.max(span.endMinute, span.startMinute + MIN_EVENT_MINUTES),
          }
        : [];
    })
    .sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);
  return splitIntoClusters(spans).flatMap(assignColumns);
}

/** The whole hours that contain every span. */
function getHourRange(spans: MinuteSpan[]): HourRange {
  if (spans.length === 0) return DEFAULT_HOUR_RANGE;
  return {
    startHour: Math.floor(Math.min(...spans.map(({ startMinute }) => startMinute)) / 60),
    endHour: Math.ceil(Math.max(...spans.map(({ endMinute }) => endMinute)) / 60),
  };
}

/**
 * The hours to draw for `dates`. They contain the opening hours and every booking. A block widens
 * them only if it would otherwise be hidden, so an all-day block does not add the closed hours.
 */
export function getVisibleHours(
  timetable: Timetable,
  { bookings, blocks }: { bookings: Period[]; blocks: Period[] },
  dates: string[],
): HourRange {
  const spans = dates.flatMap((date) => [
    ...listOpenSpans(timetable, date),
    ...layoutDay(bookings, date),
  ]);
  const { startHour, endHour } = getHourRange(spans);
  const hiddenBlockSpans = dates
    .flatMap((date) => layoutDay(blocks, date))
    .filter(
      ({ startMinute, endMinute }) =>
        Math.min(endMinute, endHour * 60) - Math.max(startMinute, startHour * 60) <
        MIN_EVENT_MINUTES,
    );
  return getHourRange([
    { startMinute: startHour * 60, endMinute: endHour * 60 },
    ...hiddenBlockSpans,
  ]);
}

/** Where a day's timeline opens: near now while something is on, or else at what comes next. */
export function getInitialMinute(
  openSpans: MinuteSpan[],
  eventSpans: MinuteSpan[],
  nowMinute: number,
): number {
  const isUnfinished = ({ endMinute }: MinuteSpan): boolean => endMinute > nowMinute;
  if (
    [...openSpans, ...eventSpans].some(
      (span) => span.startMinute <= nowMinute && isUnfinished(span),
    )
  )
    return nowMinute - 60;
  const nextSpan = eventSpans.find(isUnfinished) ?? openSpans.findLast(isUnfinished);
  return (nextSpan ?? eventSpans[0] ?? openSpans.at(-1))?.startMinute ?? 0;
}

export function listHours({ startHour, endHour }: HourRange): number[] {
  return Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);
}

export function formatHour(hour: number): string {
  return String(hour % 24).padStart(2, '0');
}
