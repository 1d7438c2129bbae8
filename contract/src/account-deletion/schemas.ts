import { z } from 'zod';

import { id } from '../core/fields';
import { defineRefusals } from '../core/refusal';

const deletionBlockerSchema = z.object({
  kind: z.enum(['orders', 'bookings', 'refunds', 'ads', 'pending_money', 'payouts', 'balance']),
  quantity: z.int().describe('Kobo for `pending_money` and `balance`, otherwise a count'),
  businessId: id,
  businessName: z.string(),
  branch: z.object({ id, name: z.string() }).nullable(),
});
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

export const deletionCheckSchema = z.object({
  ownedBusinessNames: z.array(z.string()),
  blockers: z.array(deletionBlockerSchema),
  forfeitKobo: z.int().describe('The sum of the balances that are too small to pay out'),
  debtKobo: z.int().describe('The sum of the negative balances, as a positive amount'),
});
export type DeletionCheck = z.infer<typeof deletionCheckSchema>;

export const deletionRefusal = defineRefusals({ deletion_blocked: 409, forfeit_unconfirmed: 409 });
