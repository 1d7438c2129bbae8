import { z } from 'zod';

import { email } from '../core/contact';
import { id, instant, requiredText, text } from '../core/fields';
import { koboAmount, parseNaira } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { MIN_CHARGE_KOBO } from '../payments/schemas';

export const MAX_PAYER_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 120;

const amountKobo = koboAmount(MIN_CHARGE_KOBO);
const note = text(MAX_NOTE_LENGTH).default('');

/** A payment that is not for an order or a booking. */
export const collectionSchema = z.object({
  id,
  branchId: id,
  source: z.enum(['public_page', 'counter']),
  status: z.enum(['awaiting', 'paid', 'refunded', 'expired', 'cancelled']),
  amountKobo: z.int(),
  refundedKobo: z.int(),
  payerName: z.string(),
  note: z.string(),
  requestedBy: z
    .string()
    .nullable()
    .describe('The member of staff who asked for it at the counter'),
  paymentRef: z.string(),
  payUrl: z.string().describe('Leads to the checkout, and to the receipt once paid'),
  createdAt: instant,
  expiresAt: instant,
  paidAt: instant.nullable(),
  clearsAt: instant.nullable(),
  cleared: z.boolean(),
});
export type Collection = z.input<typeof collectionSchema>;

export const counterCollectionSchema = z.object({
  id,
  amountKobo,
  payerName: text(MAX_PAYER_NAME_LENGTH).default(''),
  note,
});
export type CounterCollection = z.infer<typeof counterCollectionSchema>;

/** The Pay form of the public page. Every field arrives as text; `amount` is parsed to kobo. */
export const payFormSchema = z.object({
  formId: id,
  amount: z.string().transform(parseNaira).pipe(amountKobo),
  payerName: requiredText(
    MAX_PAYER_NAME_LENGTH,
    'Enter your name, so that the staff know who paid.',
  ),
  payerEmail: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(email.nullable()),
  note,
});
export type PayForm = z.infer<typeof payFormSchema>;

export const collectionRefusal = defineRefusals({ branch_not_trading: 410 });
