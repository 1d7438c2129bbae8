import { text } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { z } from 'zod';

import { paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import { matchSearchTerm, normalizeSearchText } from '../../platform/search-terms';
import { type OrderSummaryRow, SUMMARY_COLUMNS } from './queries';

const ORDER_NUMBER = /^\d{1,9}$/;

/** Returns the order with that number, or else each matching customer's orders, newest first. */
export async function searchOrders(
  { db }: Reader,
  branchId: string,
  query: PageQuery & { search: string },
): Promise<Paged<OrderSummaryRow>> {
  const prefix = normalizeSearchText(query.search);
  const branchOrders = db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS.map((column) => `orders.${column}` as const))
    .where('orders.branchId', '=', branchId);

  if (ORDER_NUMBER.test(prefix)) {
    const items = await branchOrders.where('number', '=', Number(prefix)).execute();
    if (items.length > 0) return { items, nextCursor: null };
  }

  const matches = branchOrders
    .innerJoin('orderSearchTerms as terms', 'terms.orderId', 'orders.id')
    .select(['term', 'negatedNumber'])
    .where('terms.branchId', '=', branchId)
    .where(matchSearchTerm(prefix));
  return paginate(matches, query, {
    by: { term: text(400), negatedNumber: z.int32() },
    direction: 'asc',
  });
}
