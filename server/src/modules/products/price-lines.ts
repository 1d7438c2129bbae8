import { countOf } from '@rumfa/contract/core/words';
import {
  type BasketLine,
  type OptionGroup,
  type PricedLine,
  productRefusal,
  type Variation,
} from '@rumfa/contract/products/schemas';
import { sumBy, uniq } from 'es-toolkit';

import { precompile } from '../../platform/precompile';
import type { Executor } from '../../platform/runtime';
import { countOut } from './move-stock';
import { selectProductsById } from './queries';
import type { ProductRow } from './tables';

function selectVariation(product: ProductRow, { variationId }: BasketLine): Variation | undefined {
  const variation = product.variations.find(({ id }) => id === variationId);
  if (!variation && (variationId || product.variations.length > 0)) {
    throw productRefusal(
      'item_unavailable',
      `Choose one of the current variations of ${product.name}.`,
    );
  }
  return variation;
}

function checkChoiceCount(
  product: ProductRow,
  { name, minChoices, maxChoices, options }: OptionGroup,
  optionIds: string[],
): void {
  const choiceCount = options.filter(({ id }) => optionIds.includes(id)).length;
  if (choiceCount >= minChoices && choiceCount <= maxChoices) return;
  const limit =
    choiceCount < minChoices
      ? `at least ${countOf(minChoices, 'option')}`
      : `at most ${countOf(maxChoices, 'option')}`;
  throw productRefusal('invalid_options', `Choose ${limit} from “${name}” for ${product.name}.`);
}

function selectOptions(
  product: ProductRow,
  { optionIds = [] }: BasketLine,
): OptionGroup['options'] {
  const options = product.optionGroups
    .flatMap((group) => group.options)
    .filter(({ id }) => optionIds.includes(id));
  if (options.length < optionIds.length) {
    throw productRefusal(
      'item_unavailable',
      `One of the options chosen for ${product.name} is not offered.`,
    );
  }
  for (const group of product.optionGroups) checkChoiceCount(product, group, optionIds);
  return options;
}

function priceLine(line: BasketLine, product: ProductRow | undefined): PricedLine {
  if (!product)
    throw productRefusal('item_unavailable', 'One of the items is not sold at this branch.');
  if (!product.switchedOn)
    throw productRefusal('item_unavailable', `${product.name} is not available now.`);
  const variation = selectVariation(product, line);
  const options = selectOptions(product, line);
  const choices = variation ? [variation, ...options] : options;
  return {
    productId: product.id,
    variationId: variation?.id ?? null,
    name: product.name,
    choices: choices.map(({ name }) => name),
    note: line.note || null,
    qty: line.qty,
    unitKobo:
      product.priceKobo +
      (variation?.priceDeltaKobo ?? 0) +
      sumBy(options, ({ priceKobo }) => priceKobo),
  };
}

const productsQuery = precompile(selectProductsById);

export function listBasketProducts(
  executor: Executor,
  branchId: string,
  lines: BasketLine[],
): Promise<ProductRow[]> {
  const productIds = uniq(lines.map((line) => line.productId));
  return productsQuery.execute(executor, { branchId, productIds });
}

/** Prices a basket from its products, refusing what could not be served right now. */
export function priceLines(lines: BasketLine[], products: ProductRow[]): PricedLine[] {
  const priced = lines.map((line) =>
    priceLine(
      line,
      products.find(({ id }) => id === line.productId),
    ),
  );
  for (const product of products) countOut(product, priced);
  return priced;
}
