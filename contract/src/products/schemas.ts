import { z } from 'zod';

import { id, requiredText, text, wholeNumber } from '../core/fields';
import { koboAmount, MAX_KOBO } from '../core/money';
import { defineRefusals } from '../core/refusal';

const stockCount = wholeNumber(0, 1_000_000);

const variationSchema = z.object({
  id,
  name: requiredText(60, 'Name this variation.'),
  priceDeltaKobo: koboAmount(-MAX_KOBO),
  stock: stockCount.nullable().describe("Empty draws on the product's stock"),
});
export type Variation = z.infer<typeof variationSchema>;

export const productFields = z.object({
  name: requiredText(120, 'Enter the name of the product.'),
  categoryName: text(60),
  priceKobo: koboAmount(),
  variations: z.array(variationSchema).max(30),
  stock: stockCount.nullable().describe('Empty is not counted'),
  lowStockAt: stockCount,
  switchedOn: z.boolean().describe("The merchant's own switch, apart from stock"),
});
export type ProductFields = z.infer<typeof productFields>;

export const productSchema = productFields.extend({
  id,
  branchId: id,
  images: z.array(z.string()),
  available: z.boolean().describe('Switched on and in stock'),
});
export type Product = z.infer<typeof productSchema>;

/** What a customer asks for. It carries no price: that comes from the catalogue. */
export const basketLineSchema = z.object({
  productId: id,
  variationId: id.nullish(),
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

export const productRefusal = defineRefusals({ item_unavailable: 409, out_of_stock: 409 });
