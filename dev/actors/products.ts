import { randomUUID } from 'node:crypto';

import { productEndpoints } from '@rumfa/contract/products/endpoints';
import type { BasketLine, Product, ProductFields } from '@rumfa/contract/products/schemas';

import type { Merchant } from './merchant';

export function addProduct(
  { call, branchId }: Merchant,
  fields: Partial<ProductFields> = {},
): Promise<Product> {
  return call(productEndpoints.productCreate, {
    branchId,
    body: {
      id: randomUUID(),
      name: 'Party jollof',
      categoryName: 'Rice',
      priceKobo: 350_000,
      variations: [],
      stock: null,
      lowStockAt: 5,
      switchedOn: true,
      ...fields,
    },
  });
}

/** A basket line with the first choice wherever the product needs one. */
export function usualLine(product: Product, qty = 1): BasketLine {
  const variation = product.variations.find(({ stock }) => stock !== 0);
  return { productId: product.id, variationId: variation?.id, qty };
}
