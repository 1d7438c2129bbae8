import type { DateRange } from '@rumfa/contract/bookings/calendar-endpoints';
import type { BookingTab } from '@rumfa/contract/bookings/status';
import { id, instant } from '@rumfa/contract/core/fields';
import { lagosInstant, type TimeRange } from '@rumfa/contract/core/lagos-time';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { contains, type Tables } from '../../platform/database';
import { paginate } from '../../platform/paging';
import type { Reader, Runtime, Tx } from '../../platform/runtime';
import type { BookingRow } from './tables';

/** A merchant's request always has `branchId`, so that another branch's booking is not found. */
export interface BookingKey {
  bookingId: string;
  branchId?: string;
}

export type BookingView = BookingRow & { resourceName: string | null };
type BookingQuery = SelectQueryBuilder<Tables, 'bookings', BookingView>;

export const BY_START = { start: instant, id };

export function selectBookings({ db }: Reader): BookingQuery {
  return db
    .selectFrom('bookings')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('resources')
        .select('name')
        .whereRef('resources.id', '=', 'bookings.resourceId')
        .as('resourceName'),
    );
}

/** Matches the bookings whose time, buffer included, overlaps `period`. It uses the GiST index. */
export function matchOverlap({ start, end }: TimeRange): RawBuilder<boolean> {
  return sql`tstzrange(start, occupied_until) && tstzrange(${start}, ${end})`;
}

function selectBooking(reader: Reader, { bookingId, branchId }: BookingKey): BookingQuery {
  const booking = selectBookings(reader).where('id', '=', bookingId);
  return branchId ? booking.where('branchId', '=', branchId) : booking;
}

export function findBooking(reader: Reader, key: BookingKey): Promise<BookingView | undefined> {
  return selectBooking(reader, key).executeTakeFirst();
}

export function readBooking(reader: Reader, key: BookingKey): Promise<BookingView> {
  return selectBooking(reader, key).executeTakeFirstOrThrow(() => notFound('booking'));
}

export function lockBooking(tx: Tx, key: BookingKey): Promise<BookingRow> {
  return selectBooking(tx, key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('booking'));
}

export function listBookings(
  reader: Reader,
  branchId: string,
  query: PageQuery & { tab: BookingTab; search?: string },
): Promise<Paged<BookingView>> {
  const bookings = selectBookings(reader).where('branchId', '=', branchId);
  if (query.search) {
    return paginate(bookings.where(contains('searchText', foldForSearch(query.search))), query, {
      by: BY_START,
      direction: 'desc',
    });
  }
  return paginate(bookings.where('tab', '=', query.tab), query, {
    by: BY_START,
    direction: query.tab === 'done' ? 'desc' : 'asc',
  });
}

export function listCalendarBookings(
  runtime: Runtime,
  branchId: string,
  query: PageQuery & DateRange,
): Promise<Paged<BookingView>> {
  const period = { start: lagosInstant(query.from), end: lagosInstant(query.to) };
  const now = runtime.now();
  const conditions = [matchOverlap(period)];
  // A guest who stays past the check-out date is still in the room today.
  if (period.start <= now && now < period.end)
    conditions.push(sql`(tab = 'confirmed' and room_number is not null)`);
  const bookings = selectBookings(runtime)
    .where('branchId', '=', branchId)
    .where('status', 'not in', ['declined', 'cancelled'])
    .where((eb) => eb.or(conditions));
  return paginate(bookings, query, { by: BY_START, direction: 'asc' });
}

/** Counts pending, confirmed and rescheduled bookings, including past ones that nobody completed. */
export async function countUpcomingBookings(
  { db }: Reader,
  { businessId, branchId }: { businessId: string; branchId?: string },
): Promise<number> {
  let bookings = db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .where('tab', '<>', sql.lit('done'));
  if (branchId) bookings = bookings.where('branchId', '=', branchId);
  return (await bookings.executeTakeFirstOrThrow()).count;
}
