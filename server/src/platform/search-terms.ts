import { foldForSearch } from '@rumfa/contract/core/words';
import { type RawBuilder, sql } from 'kysely';

const NUMERIC_SEARCH = /^[#+]?[\d\s()-]+$/;
export const LAST_CODE_POINT = '\u{10FFFF}';

export interface SearchTerm {
  term: string;
  /** The record's preceding term in sort order. A search that matches both lists the record once. */
  previousTerm: string;
}

/** Reduces a name, an order number or any spelling of a phone number to its indexed form. */
export function normalizeSearchText(text: string): string {
  if (!NUMERIC_SEARCH.test(text)) return foldForSearch(text);
  return text.replace(/[^\d+]/g, '').replace(/^(\+2340?|2340?(?=\d{7})|\+|0)/, '');
}

/** The phone number, and the name from each of its words onward, so that a surname also matches. */
export function buildSearchTerms({ name, phone }: { name: string; phone?: string }): SearchTerm[] {
  const words = foldForSearch(name).split(' ');
  const nameSuffixes = words.map((_, index) => words.slice(index).join(' '));
  const terms = [
    ...new Set(phone ? [...nameSuffixes, normalizeSearchText(phone)] : nameSuffixes),
  ].sort();
  return terms.map((term, index) => ({ term, previousTerm: terms[index - 1] ?? '' }));
}

/** Matches, for each record, the first of its terms that starts with `prefix`. */
export function matchSearchTerm(prefix: string): RawBuilder<boolean> {
  return sql`(term >= ${prefix} and term < ${prefix + LAST_CODE_POINT} and previous_term < ${prefix})`;
}
