import { foldForSearch } from '@rumfa/contract/core/words';

import { getNaturalKey } from '../natural-key';
import type { ProductRecord } from '../write-products';
import type { ImportRow } from './parse-import-file';

/** The rows that describe one product, in file order. */
export type RowGroup = [ImportRow, ...ImportRow[]];

interface MatchedGroup {
  rows: RowGroup;
  /** Empty for a new product. More than one means that the rows are ambiguous. */
  candidates: ProductRecord[];
}

function getNameKey({ name }: { name: string }): string {
  return `name:${foldForSearch(name)}`;
}

function groupRows(rows: ImportRow[]): RowGroup[] {
  const groups: RowGroup[] = [];
  const latestGroupByKey = new Map<string, RowGroup>();
  for (const row of rows) {
    // A variation's row need not repeat the id or the category of its product.
    const omitsCategory = row.variationName !== undefined && row.categoryName === undefined;
    const lookupKey = row.productId ?? (omitsCategory ? getNameKey(row) : getNaturalKey(row));
    let group = latestGroupByKey.get(lookupKey);
    if (group) {
      group.push(row);
    } else {
      group = [row];
      groups.push(group);
    }
    for (const key of [lookupKey, getNameKey(row), getNaturalKey(row)])
      latestGroupByKey.set(key, group);
  }
  return groups;
}

function indexItems<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const bucket = itemsByKey.get(key) ?? [];
    bucket.push(item);
    itemsByKey.set(key, bucket);
  }
  return itemsByKey;
}

/** Matches by id, then by name and category, then by a name that only one product in the file has. */
export function matchRows(rows: ImportRow[], products: ProductRecord[]): MatchedGroup[] {
  const groups = groupRows(rows);
  const groupsByName = indexItems(groups, ([firstRow]) => getNameKey(firstRow));
  const referencedIds = new Set(rows.map(({ productId }) => productId));
  const unreferencedProducts = products.filter(({ id }) => !referencedIds.has(id));
  const productsById = indexItems(products, ({ id }) => id);
  const productsByNaturalKey = indexItems(unreferencedProducts, getNaturalKey);
  const productsByName = indexItems(unreferencedProducts, getNameKey);

  function findCandidates(row: ImportRow): ProductRecord[] | undefined {
    const exactMatches =
      productsById.get(row.productId ?? '') ?? productsByNaturalKey.get(getNaturalKey(row));
    if (exactMatches) return exactMatches;
    const nameKey = getNameKey(row);
    return groupsByName.get(nameKey)?.length === 1 ? productsByName.get(nameKey) : undefined;
  }

  return groups.map((group) => ({ rows: group, candidates: findCandidates(group[0]) ?? [] }));
}
