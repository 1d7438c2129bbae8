import { z } from 'zod';

import type { LostDispute } from '../../ports/paystack';
import { paystackId } from './client';

const resolvedDisputeSchema = z.object({
  id: paystackId,
  resolution: z.string().nullish(),
  refund_amount: z.coerce.number().int().min(0).nullish(),
  transaction: z.object({ reference: z.string() }),
});

/** Parses a `charge.dispute.resolve` event. Null unless `resolution` accepts the customer's claim. */
export function parseLostDispute(data: unknown): LostDispute | null {
  const { id, resolution, refund_amount, transaction } = resolvedDisputeSchema.parse(data);
  if (!resolution?.endsWith('accepted')) return null;
  return { id, chargeRef: transaction.reference, amountKobo: refund_amount ?? null };
}
