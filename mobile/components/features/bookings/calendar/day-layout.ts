import { DAY_MINUTES, lagosInstant, MINUTE_MS, type Moment } from '@rumfa/contract/core/lagos-time';

/** Shorter events are drawn this long, so that each is a full touch target. */
const MIN_EVENT_MINUTES = 30;
const DEFAULT_HOUR_RANGE = { startHour: 8, endHour: 18 };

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

/** The part of `period` that falls on `date`, or null if there is none. */
export function clipToDay({ start, end }: Period, date: string): MinuteSpan | null {
  const startMinute = Math.max(0, getMinuteOfDay(start, date));
  const endMinute = Math.min(DAY_MINUTES, getMinuteOfDay(end, date));
  return startMinute < endMinute ? { startMinute, endMinute } : null;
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
): PositionedEvent<Event>[] {
  const spans = events
    .flatMap((event) => {
      const span = clipToDay(event, date);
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
export function getHourRange(optionalSpans: (MinuteSpan | null)[]): HourRange {
  const spans = optionalSpans.filter((span) => span !== null);
  if (spans.length === 0) return DEFAULT_HOUR_RANGE;
  return {
    startHour: Math.floor(Math.min(...spans.map(({ startMinute }) => startMinute)) / 60),
    endHour: Math.ceil(Math.max(...spans.map(({ endMinute }) => endMinute)) / 60),
  };
}

export function listHours({ startHour, endHour }: HourRange): number[] {
  return Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);
}

export function formatHour(hour: number): string {
  return String(hour % 24).padStart(2, '0');
}
