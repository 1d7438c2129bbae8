import { plainAmount } from '@rumfa/contract/core/money';
import type { Product } from '@rumfa/contract/products/schemas';

import type { CsvCell } from '../../../platform/csv';
import type { Reader } from '../../../platform/runtime';
import { listProducts } from '../queries';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';

const BATCH_SIZE = 500;

/** One row for the product, then one for each variation with its full price. */
function convertToRows(product: Product): CsvCell[][] {
  const identity = {
    name: product.name,
    categoryName: product.categoryName,
    productId: product.id,
  };
  const records: Partial<Record<Column, CsvCell>>[] = [
    {
      ...identity,
      priceKobo: plainAmount(product.priceKobo),
      stock: product.stock,
      lowStockAt: product.lowStockAt,
      switchedOn: product.switchedOn ? 'Yes' : 'No',
    },
    ...product.variations.map(({ name, priceDeltaKobo, stock }) => ({
      ...identity,
      variationName: name,
      priceKobo: plainAmount(product.priceKobo + priceDeltaKobo),
      stock,
    })),
  ];
  return records.map((record) => COLUMNS.map((column) => record[column] ?? null));
}

export async function* generateExportRows(
  reader: Reader,
  branchId: string,
): AsyncIterable<CsvCell[][]> {
  yield [COLUMNS.map((column) => COLUMN_HEADERS[column][0])];
  let cursor: string | undefined;
  do {
    const page = await listProducts(reader, branchId, { cursor, limit: BATCH_SIZE });
    yield page.items.flatMap(convertToRows);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
