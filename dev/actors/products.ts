import { randomUUID } from 'node:crypto';

import { productEndpoints } from '@rumfa/contract/products/endpoints';
import {
  type BasketLine,
  DEFAULT_PRODUCT_FIELDS,
  type OptionGroup,
  type Product,
  type ProductFields,
  type Variation,
} from '@rumfa/contract/products/schemas';

import type { Merchant } from './merchant';

export function addProduct(
  { call, branchId }: Merchant,
  fields: Partial<ProductFields> = {},
): Promise<Product> {
  return call(productEndpoints.productCreate, {
    branchId,
    body: {
      ...DEFAULT_PRODUCT_FIELDS,
      id: randomUUID(),
      name: 'Party jollof',
      categoryName: 'Rice',
      priceKobo: 350_000,
      ...fields,
    },
  });
}

export function createVariation(
  name: string,
  priceDeltaKobo = 0,
  stock: number | null = null,
): Variation {
  return { id: randomUUID(), name, priceDeltaKobo, stock };
}

export function createOptionGroup(
  name: string,
  limits: Pick<OptionGroup, 'minChoices' | 'maxChoices'>,
  koboByOptionName: Record<string, number>,
): OptionGroup {
  const options = Object.entries(koboByOptionName).map(([optionName, priceKobo]) => ({
    id: randomUUID(),
    name: optionName,
    priceKobo,
  }));
  return { id: randomUUID(), name, ...limits, options };
}

/** A basket line with the first choice wherever the product needs one. */
export function usualLine(product: Product, qty = 1): BasketLine {
  const variation =
    product.variations.find(({ stock }) => (stock ?? product.stock) !== 0) ?? product.variations[0];
  const requiredOptions = product.optionGroups.flatMap(({ options, minChoices }) =>
    options.slice(0, minChoices),
  );
  return {
    productId: product.id,
    variationId: variation?.id,
    optionIds: requiredOptions.map(({ id }) => id),
    qty,
  };
}
