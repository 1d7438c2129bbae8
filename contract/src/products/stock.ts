import type { ProductFields, Variation } from './schemas';

type Stocked = Pick<ProductFields, 'stock' | 'variations' | 'switchedOn'>;

/** A variation with a count of its own uses it; any other draws on the product's. */
export function stockHolder<Holder extends Stocked>(
  product: Holder,
  variationId: string | null,
): Holder | Variation {
  const variation = product.variations.find(({ id }) => id === variationId);
  return variation && variation.stock !== null ? variation : product;
}

/** The distinct holders of the stock that an order for `product` can draw on. */
export function listStockHolders(product: Stocked): { stock: number | null }[] {
  if (product.variations.length === 0) return [product];
  return [...new Set(product.variations.map(({ id }) => stockHolder(product, id)))];
}

export function isAvailable(product: Stocked): boolean {
  return product.switchedOn && listStockHolders(product).some(({ stock }) => stock !== 0);
}

/** The smallest count that a customer could draw on, while that is at or below the threshold. */
export function lowStockLeft(product: Stocked & Pick<ProductFields, 'lowStockAt'>): number | null {
  const least = Math.min(...listStockHolders(product).map(({ stock }) => stock ?? Infinity));
  return least <= product.lowStockAt ? least : null;
}
