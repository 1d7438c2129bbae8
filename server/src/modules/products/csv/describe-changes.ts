import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { ProductFields, Variation } from '@rumfa/contract/products/schemas';

function formatVariationPrice({ priceKobo }: ProductFields, { priceDeltaKobo }: Variation): string {
  return formatNaira(priceKobo + priceDeltaKobo);
}

/** The values that an import can change, as display text by label. */
function formatValues(product: ProductFields): Map<string, string | number> {
  const values = new Map<string, string | number>([
    ['Name', product.name],
    ['Category', product.categoryName || '(none)'],
    ['Price', formatNaira(product.priceKobo)],
    ['Stock', product.stock ?? 'not counted'],
    ['Low stock at', product.lowStockAt],
    ['Available', product.switchedOn ? 'Yes' : 'No'],
  ]);
  for (const variation of product.variations) {
    values.set(`${variation.name} price`, formatVariationPrice(product, variation));
    if (variation.stock !== null) values.set(`${variation.name} stock`, variation.stock);
  }
  return values;
}

/** Returns one line for each value that differs. */
export function describeChanges(before: ProductFields, after: ProductFields): string[] {
  const oldValues = formatValues(before);
  return [...formatValues(after)]
    .filter(([label, value]) => oldValues.get(label) !== value)
    .map(([label, value]) =>
      oldValues.has(label)
        ? `${label}: ${oldValues.get(label)} → ${value}`
        : `${label}: ${value} (new)`,
    );
}

export function describeNewProduct({
  priceKobo,
  categoryName,
  stock,
  variations,
  switchedOn,
}: ProductFields): string {
  return [
    formatNaira(priceKobo),
    categoryName,
    stock !== null && `${stock} in stock`,
    variations.length > 0 && countOf(variations.length, 'variation'),
    !switchedOn && 'Not available',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** An import keeps the order of existing variations and appends new ones. */
export function hasStockChange(before: ProductFields, after: ProductFields): boolean {
  return (
    before.stock !== after.stock ||
    before.variations.some(({ stock }, index) => stock !== after.variations[index]?.stock)
  );
}
