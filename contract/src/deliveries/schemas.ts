import { z } from 'zod';

import { phone } from '../core/contact';
import { id, instant, requiredText, text } from '../core/fields';
import { koboAmount } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { deliveryStatusSchema } from './status';

/** The part of a delivery that the customer may see. */
export const customerDeliverySchema = z.object({
  id,
  orderId: id,
  status: deliveryStatusSchema,
  partnerName: z.string().nullable().describe("Null for the branch's own rider"),
  riderName: z.string().nullable(),
  riderPhone: z.string().nullable(),
  riderLat: z.number().nullable(),
  riderLng: z.number().nullable(),
  etaMin: z
    .int()
    .nullable()
    .describe('Minutes from `locatedAt` to the branch before pickup, and to the customer after it'),
  locatedAt: instant.nullable(),
  trackingUrl: z.string().nullable().describe("The partner's own tracking page"),
  updatedAt: instant,
  endedAt: instant.nullable(),
});

export const deliverySchema = customerDeliverySchema.extend({
  branchId: id,
  externalId: z.string().nullable().describe("The partner's id, once it has confirmed the request"),
  feeKobo: z.int().describe("The quote, and the partner's bill once `isBilled`"),
  isBilled: z.boolean(),
  failureReason: z.string().nullable(),
  riderLink: z.string().nullable().describe("An own rider's page, while the delivery is live"),
});
export type Delivery = z.input<typeof deliverySchema>;

export const deliveryQuoteSchema = z.object({
  partnerId: text(40),
  partnerName: text(60),
  quoteId: text(200),
  feeKobo: koboAmount(),
  pickupEtaMin: z.int32().nonnegative().nullable(),
  expiresAt: instant,
  signature: text(100).describe('Binds the quote to the order and its address'),
});
export type DeliveryQuote = z.input<typeof deliveryQuoteSchema>;

export const ownRiderSchema = z.object({
  riderName: requiredText(60, "Enter the rider's name."),
  riderPhone: phone,
});
export type OwnRider = z.infer<typeof ownRiderSchema>;

export const deliveryRefusal = defineRefusals({
  delivery_live: 409,
  delivery_ended: 409,
  rider_not_requestable: 409,
  rider_not_assigned: 409,
  quote_expired: 409,
  cancellation_refused: 409,
});
