import { randomUUID } from 'node:crypto';

import { foldForSearch } from '@rumfa/contract/core/words';
import type { ImportEntry, StockMode } from '@rumfa/contract/products/catalogue-endpoints';
import {
  DEFAULT_PRODUCT_FIELDS,
  PRODUCT_LIMITS,
  validProductFields,
} from '@rumfa/contract/products/schemas';
import { isNotNil, partition, uniq } from 'es-toolkit';

import type { ProductRecord } from '../write-products';
import { COLUMN_HEADERS, COLUMNS } from './columns';
import type { RowGroup } from './match-rows';
import type { ImportRow } from './parse-import-file';
import { collectRowErrors, RowError } from './row-errors';

function createFromRow({ name, priceKobo }: ImportRow): ProductRecord {
  if (priceKobo === undefined) throw new RowError('A new product needs a price.');
  return { ...DEFAULT_PRODUCT_FIELDS, id: randomUUID(), name, priceKobo };
}

/** The value that any of the product's rows gives for `column`. Throws a `RowError` if they disagree. */
function getSharedValue<Column extends 'lowStockAt' | 'switchedOn'>(
  rows: RowGroup,
  column: Column,
): ImportRow[Column] | undefined {
  const [value, otherValue] = uniq(rows.map((row) => row[column]).filter(isNotNil));
  if (otherValue === undefined) return value;
  throw new RowError(
    `${COLUMN_HEADERS[column][0]} applies to the whole product, but its rows differ. Give it one value.`,
  );
}

/** Applies the columns that describe the whole product even in a variation's row. */
function applySharedColumns(product: ProductRecord, row: ImportRow, rows: RowGroup): ProductRecord {
  return {
    ...product,
    // A match by name ignores case and tone marks, so only a match by id may rename.
    name: row.productId === product.id ? row.name : product.name,
    categoryName: row.categoryName ?? product.categoryName,
    lowStockAt: getSharedValue(rows, 'lowStockAt') ?? product.lowStockAt,
    switchedOn: getSharedValue(rows, 'switchedOn') ?? product.switchedOn,
  };
}

function applyPriceAndStock(
  product: ProductRecord,
  { variationName, priceKobo, stock }: ImportRow,
  keepsStock: boolean,
): ProductRecord {
  const selectStock = (currentStock: number | null): number | null =>
    keepsStock ? currentStock : (stock ?? currentStock);
  if (variationName === undefined)
    return {
      ...product,
      priceKobo: priceKobo ?? product.priceKobo,
      stock: selectStock(product.stock),
    };

  const priceDeltaKobo = priceKobo === undefined ? undefined : priceKobo - product.priceKobo;
  const index = product.variations.findIndex(
    ({ name }) => foldForSearch(name) === foldForSearch(variationName),
  );
  const existing = product.variations[index];
  const variations = existing
    ? product.variations.with(index, {
        ...existing,
        priceDeltaKobo: priceDeltaKobo ?? existing.priceDeltaKobo,
        stock: selectStock(existing.stock),
      })
    : [
        ...product.variations,
        {
          id: randomUUID(),
          name: variationName,
          priceDeltaKobo: priceDeltaKobo ?? 0,
          stock: stock ?? null,
        },
      ];
  return { ...product, variations };
}

function validateProduct(product: ProductRecord): ProductRecord {
  const { data, error } = validProductFields.safeParse(product);
  if (data) return { ...data, id: product.id };
  const [issue] = error.issues;
  const column = COLUMNS.find((candidate) => candidate === issue?.path.at(-1));
  const variationPrefix = issue?.path[0] === 'variations' ? 'In a variation, ' : '';
  throw new RowError(
    column ? `${variationPrefix}${COLUMN_HEADERS[column][0]}: ${issue?.message}` : issue?.message,
  );
}

export function findDuplicateRows(rows: RowGroup): ImportEntry[] {
  const rowNumbersByVariation = new Map<string, number>();
  return collectRowErrors(rows, ({ rowNumber, variationName = '', productId }) => {
    const key = foldForSearch(variationName);
    const earlierRowNumber = rowNumbersByVariation.get(key);
    if (earlierRowNumber !== undefined) {
      const advice = productId
        ? 'Remove one, or clear the ID if this is a new product.'
        : 'Remove one.';
      throw new RowError(
        `Row ${earlierRowNumber} is the same ${variationName ? 'variation' : 'product'}. ${advice}`,
      );
    }
    rowNumbersByVariation.set(key, rowNumber);
  });
}

/** Returns `existing`, or a new product, with the values in `rows`. Throws a `RowError` if it is invalid. */
export function buildProduct(
  rows: RowGroup,
  existing: ProductRecord | undefined,
  stockMode: StockMode,
): ProductRecord {
  const [productRows, variationRows] = partition(
    rows,
    ({ variationName }) => variationName === undefined,
  );
  if (variationRows.length > PRODUCT_LIMITS.variations)
    throw new RowError(`A product can have at most ${PRODUCT_LIMITS.variations} variations.`);

  const mainRow = productRows[0] ?? rows[0];
  const keepsStock = existing !== undefined && stockMode === 'keep';
  let product = applySharedColumns(existing ?? createFromRow(mainRow), mainRow, rows);
  // The product's row goes first, because a variation's price is stored relative to the product's.
  for (const row of [...productRows, ...variationRows])
    product = applyPriceAndStock(product, row, keepsStock);
  return validateProduct(product);
}
