import { z } from 'zod';

import { id, instant, point, requiredText, text, wholeNumber } from '../core/fields';
import { koboAmount } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { deliveryStatusSchema } from '../deliveries/status';
import { customerSchema } from '../marketplace/customer';
import { basketLineSchema, pricedLineSchema } from '../products/schemas';
import { fulfilmentSchema, orderStatusSchema } from './status';

export const ACCEPT_WINDOW_MINUTES = 10;
export const PREP_MINUTES = { min: 5, max: 180 };

export const prepMinutesSchema = wholeNumber(
  PREP_MINUTES.min,
  PREP_MINUTES.max,
  `Preparation time must be ${PREP_MINUTES.min}–${PREP_MINUTES.max} minutes.`,
);

export const reasonSchema = requiredText(200, 'Give a reason for the customer.');

const timelineEntrySchema = z.object({
  at: z.string(),
  what: z.string(),
  by: z.string().nullable().describe('Empty when Rumfa did it'),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const orderSummarySchema = z.object({
  id,
  branchId: id,
  number: z.int(),
  version: z.int(),
  status: orderStatusSchema,
  fulfilment: fulfilmentSchema,
  deliveryStatus: deliveryStatusSchema.nullable().describe("The latest delivery's status"),
  paid: z.boolean(),
  customerName: z.string(),
  items: z.array(pricedLineSchema.pick({ name: true, qty: true, choices: true, note: true })),
  note: z.string().nullable(),
  totalKobo: z.int(),
  acceptBy: instant.nullable(),
  readyBy: instant.nullable(),
  createdAt: instant,
});
export type OrderSummary = z.input<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  customerId: z.string(),
  customerPhone: z.string().nullable(),
  items: z.array(pricedLineSchema),
  subtotalKobo: z.int(),
  deliveryFeeKobo: z.int(),
  address: z.string().nullable(),
  addressLat: z.number().nullable(),
  addressLng: z.number().nullable(),
  instructions: z.string().nullable(),
  prepMinutes: z.int().nullable(),
  acceptedAt: instant.nullable(),
  paymentRef: z.string(),
  rejectReason: z.string().nullable().describe('Why it was rejected or cancelled'),
  timeline: z.array(timelineEntrySchema),
});
export type Order = z.input<typeof orderSchema>;

export const deliveryAddressSchema = point.extend({
  address: requiredText(300, 'Give the delivery address.'),
  instructions: text(500).optional(),
});
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;

export const itemRemovalSchema = z.object({
  version: z.int32().describe('The version of the order that `itemIndex` refers to'),
  itemIndex: z.int32().nonnegative(),
  qty: basketLineSchema.shape.qty,
  restock: z.boolean(),
});
export type ItemRemoval = z.infer<typeof itemRemovalSchema>;

export const newOrderSchema = z.object({
  id,
  branchId: id,
  customer: customerSchema,
  lines: z.array(basketLineSchema).min(1).max(100),
  note: text(500).optional(),
  delivery: deliveryAddressSchema
    .extend({ feeKobo: koboAmount() })
    .optional()
    .describe('Leave out for pickup'),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderRefusal = defineRefusals({
  order_moved_on: 409,
  order_unpaid: 409,
  order_lapsed: 409,
  address_locked: 409,
});
