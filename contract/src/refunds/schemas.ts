import { z } from 'zod';

import { id, instant } from '../core/fields';
import { koboAmount } from '../core/money';
import { reasonSchema } from '../orders/schemas';
import { paymentPurposeSchema, refundStatusSchema } from '../payments/schemas';

export const refundFields = z.object({ amountKobo: koboAmount(1), reason: reasonSchema });
export type RefundFields = z.infer<typeof refundFields>;

export const refundSchema = z.object({
  id: z.string().describe("The refund's reference"),
  kind: z.enum(['refund', 'dispute']),
  amountKobo: z.int(),
  reason: z.string(),
  status: refundStatusSchema,
  stuck: z.boolean().describe('The refund failed, needs attention or is overdue'),
  requestedByName: z.string().nullable(),
  purpose: paymentPurposeSchema,
  subjectId: id.describe('The order, booking or collection'),
  payerName: z.string(),
  orderNumber: z.int().nullable(),
  createdAt: instant,
});
export type Refund = z.input<typeof refundSchema>;
