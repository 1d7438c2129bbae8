import { text } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { z } from 'zod';

import { paginate } from '../../platform/paging';
import type { Reader, Tx } from '../../platform/runtime';
import {
  buildSearchTerms,
  matchSearchTerm,
  normalizeSearchText,
} from '../../platform/search-terms';
import { type BookingView, selectBookings } from './queries';
import type { BookingRow } from './tables';

export async function insertSearchTerms(
  tx: Tx,
  { id: bookingId, branchId, customerName, customerPhone }: BookingRow,
): Promise<void> {
  const terms = buildSearchTerms({ name: customerName, phone: customerPhone ?? undefined });
  await tx.db
    .insertInto('bookingSearchTerms')
    .values(terms.map((term) => ({ ...term, branchId, bookingId })))
    .execute();
}

/** Returns each matching customer's bookings from every tab, the last made first. */
export function searchBookings(
  reader: Reader,
  branchId: string,
  search: string,
  query: PageQuery,
): Promise<Paged<BookingView>> {
  const matches = selectBookings(reader)
    .innerJoin('bookingSearchTerms as terms', 'terms.bookingId', 'bookings.id')
    .where('terms.branchId', '=', branchId)
    .where(matchSearchTerm(normalizeSearchText(search)));
  return paginate(matches, query, { by: { term: text(400), sequence: z.int() }, direction: 'asc' });
}
