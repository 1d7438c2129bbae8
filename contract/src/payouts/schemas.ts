import { z } from 'zod';

import { id, instant } from '../core/fields';
import { formatNaira, koboAmount } from '../core/money';
import { defineRefusals } from '../core/refusal';

export const MIN_PAYOUT_KOBO = 100_000;
/** Paystack's smallest transfer, and therefore the smallest closing payout. */
export const MIN_TRANSFER_KOBO = 10_000;
export const ACCOUNT_NUMBER_LENGTH = 10;

export function getMinPayoutKobo(isClosing: boolean): number {
  return isClosing ? MIN_TRANSFER_KOBO : MIN_PAYOUT_KOBO;
}

export const bankSchema = z.object({ code: z.string(), name: z.string() });
export type Bank = z.infer<typeof bankSchema>;

/** There is no check-digit test, because OPay and PalmPay use phone numbers as account numbers. */
export const bankAccountFields = z.object({
  bankCode: z.string('Choose a bank.').regex(/^[\w-]{1,20}$/, 'Choose a bank.'),
  accountNumber: z
    .string()
    .regex(/^\d{10}$/, `Enter the ${ACCOUNT_NUMBER_LENGTH} digits of the account number.`),
});
export type BankAccountFields = z.infer<typeof bankAccountFields>;

export const bankAccountSchema = z.object({
  id,
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const payoutStatusSchema = z.enum(['requested', 'processing', 'paid', 'failed']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

export const IN_PROGRESS_STATUSES: PayoutStatus[] = ['requested', 'processing'];

export const payoutSchema = bankAccountSchema.extend({
  reference: z.string(),
  amountKobo: z.int(),
  status: payoutStatusSchema,
  failureReason: z.string().nullable(),
  closing: z.boolean(),
  createdAt: instant,
  paidAt: instant.nullable(),
  failedAt: instant.nullable(),
});
export type Payout = z.input<typeof payoutSchema>;

export const newPayoutSchema = z
  .object({
    id,
    bankAccountId: id,
    amountKobo: koboAmount(),
    closing: z.boolean().default(false).describe('Pays out the whole balance and ends trading'),
  })
  .superRefine(({ amountKobo, closing }, context) => {
    const minKobo = getMinPayoutKobo(closing);
    if (amountKobo >= minKobo) return;
    context.addIssue({
      code: 'custom',
      path: ['amountKobo'],
      message: `The smallest payout is ${formatNaira(minKobo)}.`,
    });
  });
export type NewPayout = z.output<typeof newPayoutSchema>;

export const payoutRefusal = defineRefusals({
  account_not_found: 400,
  code_required: 409,
  too_many_accounts: 409,
  insufficient_balance: 409,
  payout_in_progress: 409,
  balance_not_final: 409,
});
