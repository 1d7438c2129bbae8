import { z } from 'zod';

import { id, text, wholeNumber } from '../core/fields';
import { formatNaira, koboAmount, MAX_KOBO } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { foldForSearch } from '../core/words';
import { photoUrlSchema } from '../media/schemas';

export const PRODUCT_LIMITS = {
  images: 6,
  variations: 30,
  optionGroups: 10,
  optionsPerGroup: 20,
  stock: 1_000_000,
};

const stockCount = wholeNumber(
  0,
  PRODUCT_LIMITS.stock,
  'Enter a whole number from 0 to 1,000,000.',
);

function createSingleLineSchema(maxLength: number): z.ZodString {
  return text(maxLength).overwrite((value) => value.replace(/\s+/g, ' '));
}

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function checkUniqueNames(items: { name: string }[], context: z.RefinementCtx): void {
  const seenNames = new Set<string>();
  for (const [index, item] of items.entries()) {
    const name = foldForSearch(item.name);
    if (name && seenNames.has(name))
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: 'This name is used twice.',
      });
    seenNames.add(name);
  }
}

const variationFields = z.object({
  id,
  name: createSingleLineSchema(60).min(1, 'Name this variation.'),
  priceDeltaKobo: koboAmount(-MAX_KOBO),
  stock: stockCount.nullable().describe("Null draws on the product's stock"),
});
export type Variation = z.infer<typeof variationFields>;

const optionFields = z.object({
  id,
  name: createSingleLineSchema(60).min(1, 'Name this option.'),
  priceKobo: koboAmount(),
});

const optionGroupFields = z
  .object({
    id,
    name: createSingleLineSchema(60).min(1, 'Name this group.'),
    minChoices: wholeNumber(0, PRODUCT_LIMITS.optionsPerGroup),
    maxChoices: wholeNumber(1, PRODUCT_LIMITS.optionsPerGroup),
    options: z
      .array(optionFields)
      .min(1, 'Add at least one option.')
      .max(PRODUCT_LIMITS.optionsPerGroup)
      .superRefine(checkUniqueNames),
  })
  .refine((group) => group.minChoices <= group.options.length, {
    path: ['minChoices'],
    message: 'The group does not have that many options.',
  })
  .refine((group) => group.minChoices <= group.maxChoices, {
    path: ['maxChoices'],
    message: 'This cannot be less than the minimum.',
  });
export type OptionGroup = z.infer<typeof optionGroupFields>;

/** The rules for each field alone. `validProductFields` adds the rule that spans fields. */
const productFields = z.object({
  name: createSingleLineSchema(120).min(1, 'Enter the name of the product.'),
  categoryName: createSingleLineSchema(60),
  priceKobo: koboAmount(),
  images: z
    .array(photoUrlSchema)
    .max(PRODUCT_LIMITS.images, `Use at most ${PRODUCT_LIMITS.images} photos.`),
  variations: z
    .array(variationFields)
    .max(
      PRODUCT_LIMITS.variations,
      `A product can have at most ${PRODUCT_LIMITS.variations} variations.`,
    )
    .refine(
      (variations) => hasUniqueValues(variations.map(({ id }) => id)),
      'Each variation needs its own id.',
    )
    .superRefine(checkUniqueNames),
  optionGroups: z
    .array(optionGroupFields)
    .max(PRODUCT_LIMITS.optionGroups)
    .refine(
      (groups) =>
        hasUniqueValues(groups.flatMap((group) => [group, ...group.options]).map(({ id }) => id)),
      'Each group and option needs its own id.',
    ),
  stock: stockCount.nullable().describe('Null is not counted'),
  lowStockAt: stockCount,
  switchedOn: z.boolean().describe("The merchant's own switch, apart from stock"),
});
export type ProductFields = z.infer<typeof productFields>;

export const DEFAULT_PRODUCT_FIELDS: ProductFields = {
  name: '',
  categoryName: '',
  priceKobo: 0,
  images: [],
  variations: [],
  optionGroups: [],
  stock: null,
  lowStockAt: 5,
  switchedOn: true,
};

function checkVariationPrices(
  { priceKobo, variations }: ProductFields,
  context: z.RefinementCtx,
): void {
  for (const [index, { name, priceDeltaKobo }] of variations.entries()) {
    const variationKobo = priceKobo + priceDeltaKobo;
    if (variationKobo >= 0 && variationKobo <= MAX_KOBO) continue;
    const limit =
      variationKobo < 0 ? `less than ${formatNaira(0)}` : `more than ${formatNaira(MAX_KOBO)}`;
    context.addIssue({
      code: 'custom',
      path: ['variations', index, 'priceDeltaKobo'],
      message: `${name || 'This variation'} cannot cost ${limit}.`,
    });
  }
}

export const validProductFields = productFields.superRefine(checkVariationPrices);

export const newProductSchema = productFields
  .extend({
    id,
    images: productFields.shape.images.default([]),
    optionGroups: productFields.shape.optionGroups.default([]),
  })
  .superRefine(checkVariationPrices);

export const productEditSchema = productFields.partial().extend({
  base: productFields
    .partial()
    .optional()
    .describe(
      'The values that the edit started from. Changes made since then are kept, and a conflict answers 409',
    ),
});
export type ProductEdit = z.infer<typeof productEditSchema>;

/** Declared without the input rules, which would otherwise run on every product of every page. */
export const productSchema = z.object({
  id,
  branchId: id,
  name: z.string(),
  categoryName: z.string(),
  priceKobo: z.int(),
  images: z.array(z.string()),
  variations: z.array(
    z.object({ id, name: z.string(), priceDeltaKobo: z.int(), stock: z.int().nullable() }),
  ),
  optionGroups: z.array(
    z.object({
      id,
      name: z.string(),
      minChoices: z.int(),
      maxChoices: z.int(),
      options: z.array(z.object({ id, name: z.string(), priceKobo: z.int() })),
    }),
  ),
  stock: z.int().nullable(),
  lowStockAt: z.int(),
  switchedOn: z.boolean(),
  available: z.boolean().describe('Switched on and in stock'),
});
export type Product = z.infer<typeof productSchema>;

export function pickProductFields(product: ProductFields): ProductFields {
  const {
    name,
    categoryName,
    priceKobo,
    images,
    variations,
    optionGroups,
    stock,
    lowStockAt,
    switchedOn,
  } = product;
  return {
    name,
    categoryName,
    priceKobo,
    images,
    variations,
    optionGroups,
    stock,
    lowStockAt,
    switchedOn,
  };
}

/** What a customer asks for. It carries no price: that comes from the catalogue. */
export const basketLineSchema = z.object({
  productId: id,
  variationId: id.nullish(),
  optionIds: z
    .array(id)
    .max(PRODUCT_LIMITS.optionGroups * PRODUCT_LIMITS.optionsPerGroup)
    .refine(hasUniqueValues, 'Choose each option only once.')
    .optional(),
  qty: wholeNumber(1, 999),
  note: text(200).optional(),
});
export type BasketLine = z.infer<typeof basketLineSchema>;

/** A basket line with its own copy of the catalogue's names and prices. */
export const pricedLineSchema = z.object({
  productId: id,
  variationId: id.nullable(),
  name: z.string(),
  choices: z.array(z.string()).describe('Names of the chosen variation and options'),
  note: z.string().nullable(),
  qty: z.int(),
  unitKobo: z.int(),
});
export type PricedLine = z.infer<typeof pricedLineSchema>;

export const productRefusal = defineRefusals({
  item_unavailable: 409,
  out_of_stock: 409,
  invalid_options: 400,
  import_refused: 400,
});
