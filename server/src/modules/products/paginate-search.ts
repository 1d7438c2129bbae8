import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { contains, type Tables } from '../../platform/database';
import { type PageOrder, paginate } from '../../platform/paging';
import { LAST_CODE_POINT } from '../../platform/search-terms';
import type { ProductRow } from './tables';

const SHORT_WORD_PATTERN = /^[\p{L}\d]{1,2}$/u;

/** Starts a cursor that is past the prefix matches. It is not a base64url character. */
const INFIX_CURSOR_MARKER = '.';

/** A word under three characters has a trigram only at a word boundary, so it must start a word. */
function matchWord(word: string): RawBuilder<boolean> {
  if (!SHORT_WORD_PATTERN.test(word)) return contains('searchName', word);
  return sql`(search_name like ${`${word}%`} or ${contains('searchName', ` ${word}`)})`;
}

/**
 * Pages through the names that start with `term`, then the others that contain all its words.
 * The first group is an index range, so a common first word costs no scan of the names before it.
 */
export async function paginateSearch(
  products: SelectQueryBuilder<Tables, 'products', ProductRow>,
  term: string,
  { cursor, limit }: PageQuery,
  order: PageOrder,
): Promise<Paged<ProductRow>> {
  const isPrefixMatch = sql<boolean>`(search_name between ${term} and ${term + LAST_CODE_POINT})`;
  const isInfixMatch = sql<boolean>`not ${isPrefixMatch} and ${sql.join(term.split(' ').map(matchWord), sql` and `)}`;

  async function readInfixPage(pageQuery: PageQuery): Promise<Paged<ProductRow>> {
    if (pageQuery.limit === 0) return { items: [], nextCursor: INFIX_CURSOR_MARKER };
    const { items, nextCursor } = await paginate(products.where(isInfixMatch), pageQuery, order);
    return { items, nextCursor: nextCursor && INFIX_CURSOR_MARKER + nextCursor };
  }

  if (cursor?.startsWith(INFIX_CURSOR_MARKER))
    return readInfixPage({ cursor: cursor.slice(INFIX_CURSOR_MARKER.length), limit });

  const prefixPage = await paginate(products.where(isPrefixMatch), { cursor, limit }, order);
  if (prefixPage.nextCursor) return prefixPage;
  const infixPage = await readInfixPage({ limit: limit - prefixPage.items.length });
  return { ...infixPage, items: [...prefixPage.items, ...infixPage.items] };
}
