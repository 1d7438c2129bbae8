import { foldForSearch } from '@rumfa/contract/core/words';

/** The headers that name each column, in export order. An export uses the first of each. */
export const COLUMN_HEADERS = {
  name: ['Name', 'Product', 'Product name', 'Item', 'Item name', 'Dish'],
  variationName: ['Variation', 'Variation name', 'Variant', 'Size'],
  categoryName: ['Category', 'Category name'],
  priceKobo: ['Price', 'Selling price', 'Unit price'],
  stock: ['Stock', 'Stock count', 'Quantity', 'Qty'],
  lowStockAt: ['Low stock at', 'Low stock', 'Low stock threshold', 'Threshold'],
  switchedOn: ['Available'],
  productId: ['ID', 'Product ID'],
} as const;

export type Column = keyof typeof COLUMN_HEADERS;
export const COLUMNS = Object.keys(COLUMN_HEADERS) as Column[];

/** Drops case, spacing, punctuation and a currency suffix, so that "PRICE (NGN)" equals "Price". */
function normalizeHeader(header: string): string {
  return foldForSearch(header)
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/ (in )?(n|ngn|naira)$/, '')
    .replaceAll(' ', '');
}

const COLUMNS_BY_HEADER = new Map(
  COLUMNS.flatMap((column) =>
    COLUMN_HEADERS[column].map((header) => [normalizeHeader(header), column] as const),
  ),
);

export function findColumn(header: string): Column | undefined {
  return COLUMNS_BY_HEADER.get(normalizeHeader(header));
}
