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

function countsOf(product: Stocked): (number | null)[] {
  const choices = product.variations.length > 0 ? product.variations.map(({ id }) => id) : [null];
  return choices.map((choice) => stockHolder(product, choice).stock);
}

export function isAvailable(product: Stocked): boolean {
  return product.switchedOn && countsOf(product).some((count) => count !== 0);
}

/** The smallest count that a customer could draw on, while that is at or below the threshold. */
export function lowStockLeft(product: Stocked & Pick<ProductFields, 'lowStockAt'>): number | null {
  const least = Math.min(...countsOf(product).map((count) => count ?? Infinity));
  return least <= product.lowStockAt ? least : null;
}
