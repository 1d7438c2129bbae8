import { z } from 'zod';

import { calendarDate, id, instant } from '../core/fields';
import { defineRefusals } from '../core/refusal';
import { paymentPurposeSchema } from '../payments/schemas';
import { TXN_TYPE_BY_REASON, type TxnReason, txnStatusSchema, txnTypeSchema } from './ledger';

/** The phone lays a PDF out in memory, so a longer statement is available only as CSV. */
export const MAX_PDF_ROWS = 2000;

export const walletSummarySchema = z.object({
  availableKobo: z.int(),
  pendingKobo: z.int(),
  clearing: z
    .array(
      z.object({ firstAt: instant.nullable(), lastAt: instant.nullable(), amountKobo: z.int() }),
    )
    .describe(
      '`pendingKobo` by the Lagos day on which it clears. The times are null for unfinished sales',
    ),
});
export type WalletSummary = z.input<typeof walletSummarySchema>;

export const walletTxnSchema = z.object({
  id: z.int(),
  branchId: id.nullable(),
  branchName: z.string().nullable(),
  type: txnTypeSchema,
  reason: z.enum(Object.keys(TXN_TYPE_BY_REASON) as TxnReason[]),
  amountKobo: z.int(),
  status: txnStatusSchema,
  ref: z.string(),
  targetId: id.describe('The order, booking, collection, payout or campaign'),
  paymentRef: z.string().nullable(),
  purpose: paymentPurposeSchema.nullable(),
  payerName: z.string().nullable(),
  orderNumber: z.int().nullable(),
  createdAt: instant,
  availableAt: instant.nullable(),
});
export type WalletTxn = z.input<typeof walletTxnSchema>;

export const txnFilterSchema = z.object({
  type: txnTypeSchema.optional(),
  status: txnStatusSchema.optional(),
  branchId: id.optional(),
  firstDate: calendarDate.optional(),
  lastDate: calendarDate.optional().describe('Inclusive'),
});
export type TxnFilter = z.infer<typeof txnFilterSchema>;

export const statementPeriodSchema = z
  .object({ firstDate: calendarDate, lastDate: calendarDate.describe('Inclusive') })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'The last day cannot be before the first day.',
  });
export type StatementPeriod = z.infer<typeof statementPeriodSchema>;

export const statementSummarySchema = z
  .object({
    openingKobo: z.int(),
    salesKobo: z.int(),
    feesKobo: z.int(),
    refundsKobo: z.int(),
    adsKobo: z.int(),
    payoutsKobo: z.int(),
    closingKobo: z.int(),
  })
  .describe('Signed sums by posting date. Both balances include pending rows');
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const walletRefusal = defineRefusals({ statement_too_long: 400, balance_too_large: 409 });
