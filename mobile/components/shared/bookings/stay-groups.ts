import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { lagosDate } from '@rumfa/contract/core/lagos-time';

const GROUP_TITLES = ['Arrivals', 'In-house', 'Departures'] as const;
type GroupTitle = (typeof GROUP_TITLES)[number];
type Stay = Pick<BookingSummary, 'status' | 'start' | 'end' | 'roomNumber'>;

function getGroupTitle(stay: Stay, date: string, today: string): GroupTitle | null {
  const startsOnDate = lagosDate(stay.start) === date;
  if (stay.status === 'no_show') return startsOnDate ? 'Arrivals' : null;
  // Today a guest is an arrival until checked in, even one who was due on an earlier day.
  const isArrival =
    date === today ? stay.roomNumber === null && stay.status !== 'completed' : startsOnDate;
  if (isArrival) return 'Arrivals';
  return lagosDate(stay.end) <= date ? 'Departures' : 'In-house';
}

/** Splits the stays that overlap `date` into the front desk's three lists. */
export function groupStays<Item extends Stay>(
  stays: Item[],
  date: string,
  today: string,
): { title: GroupTitle; stays: Item[] }[] {
  return GROUP_TITLES.map((title) => ({
    title,
    stays: stays.filter((stay) => getGroupTitle(stay, date, today) === title),
  }));
}
