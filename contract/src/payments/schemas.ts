import { z } from 'zod';

import { defineRefusals } from '../core/refusal';

/** Paystack takes no smaller charge. */
export const MIN_CHARGE_KOBO = 5000;

export const paymentPurposeSchema = z.enum(['order', 'booking', 'qr']);
export type PaymentPurpose = z.infer<typeof paymentPurposeSchema>;

export const refundStatusSchema = z.enum([
  'requested',
  'processing',
  'processed',
  'failed',
  'needs_attention',
]);
export type RefundStatus = z.infer<typeof refundStatusSchema>;

export const paymentRefusal = defineRefusals({
  amount_out_of_range: 400,
  payment_closed: 409,
  refund_too_large: 409,
  sale_not_finished: 409,
});
