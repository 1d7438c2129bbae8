import type { DateRange } from '@rumfa/contract/bookings/calendar-endpoints';
import type { BookingTab } from '@rumfa/contract/bookings/status';
import { id, instant } from '@rumfa/contract/core/fields';
import { lagosInstant, type TimeRange } from '@rumfa/contract/core/lagos-time';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Tables } from '../../platform/database';
import { type PageOrder, paginate } from '../../platform/paging';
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

/** Matches the predicate of the partial index on (branch_id, start, id). */
export const IS_ON_CALENDAR = sql<boolean>`status not in ('declined', 'cancelled')`;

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
  query: PageQuery & { tab: BookingTab },
): Promise<Paged<BookingView>> {
  const bookings = selectBookings(reader).where('branchId', '=', branchId);
  return paginate(bookings.where('tab', '=', query.tab), query, {
    by: BY_START,
    direction: query.tab === 'done' ? 'desc' : 'asc',
  });
}

/** Selects the ids first, because sorting every booking in the period would cost more than a page. */
export async function listCalendarBookings(
  runtime: Runtime,
  branchId: string,
  query: PageQuery & DateRange,
): Promise<Paged<BookingView>> {
  const period = { start: lagosInstant(query.from), end: lagosInstant(query.to) };
  const order: PageOrder = { by: BY_START, direction: 'asc' };
  const branchBookings = runtime.db
    .selectFrom('bookings')
    .select(['id', 'start'])
    .where('branchId', '=', branchId);

  const startingBookings = branchBookings
    .where(IS_ON_CALENDAR)
    .where('start', '>=', period.start)
    .where('start', '<', period.end);
  const ongoingConditions = [
    sql<boolean>`tstzrange(start, occupied_until) @> ${period.start}::timestamptz`,
  ];
  // A guest who stays past the check-out date is still in the room today.
  const now = runtime.now();
  if (period.start <= now && now < period.end)
    ongoingConditions.push(sql`(tab = 'confirmed' and room_number is not null)`);

  const [startingPage, ongoingBookings] = await Promise.all([
    // The extra row tells the final page whether another follows.
    paginate(startingBookings, { ...query, limit: query.limit + 1 }, order),
    branchBookings.where((eb) => eb.or(ongoingConditions)).execute(),
  ]);
  const bookingIds = [...ongoingBookings, ...startingPage.items].map((booking) => booking.id);
  const bookings = selectBookings(runtime)
    .where(IS_ON_CALENDAR)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(bookingIds))));
  return paginate(bookings, query, order);
}

/** Counts pending, confirmed and rescheduled bookings, including past ones that nobody completed. */
export async function countUpcomingBookings(
  { db }: Reader,
  branchId: string,
  serviceId?: string,
): Promise<number> {
  let bookings = db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('branchId', '=', branchId)
    .where('tab', '<>', sql.lit('done'));
  if (serviceId) bookings = bookings.where('serviceId', '=', serviceId);
  return (await bookings.executeTakeFirstOrThrow()).count;
}
