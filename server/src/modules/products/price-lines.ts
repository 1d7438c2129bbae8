import type { Refusal } from '@rumfa/contract/core/refusal';
import { type BasketLine, type PricedLine, productRefusal } from '@rumfa/contract/products/schemas';

import type { Reader } from '../../platform/runtime';
import { countOut } from './move-stock';
import { productsOf } from './queries';
import type { ProductRow } from './tables';

const unavailable = (message: string): Refusal => productRefusal('item_unavailable', message);

function priceLine(line: BasketLine, product: ProductRow | undefined): PricedLine {
  if (!product) throw unavailable('One of the items is not sold at this branch.');
  if (!product.switchedOn) throw unavailable(`${product.name} is not available now.`);
  const variation = product.variations.find(({ id }) => id === line.variationId);
  if (!variation && (line.variationId || product.variations.length > 0)) {
    throw unavailable(`Choose one of the current variations of ${product.name}.`);
  }
  return {
    productId: product.id,
    variationId: variation?.id ?? null,
    name: product.name,
    choices: variation ? [variation.name] : [],
    note: line.note || null,
    qty: line.qty,
    unitKobo: product.priceKobo + (variation?.priceDeltaKobo ?? 0),
  };
}

/** Prices a basket from the catalogue, refusing what could not be served right now. */
export async function priceLines(
  reader: Reader,
  branchId: string,
  lines: BasketLine[],
): Promise<PricedLine[]> {
  const products = await productsOf(reader, branchId)
    .where(
      'id',
      'in',
      lines.map((line) => line.productId),
    )
    .execute();
  const priced = lines.map((line) =>
    priceLine(
      line,
      products.find(({ id }) => id === line.productId),
    ),
  );
  for (const product of products) countOut(product, priced);
  return priced;
}
