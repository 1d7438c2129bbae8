import { z } from 'zod';

import { shareOf } from '../core/money';

export const SERVICE_FEE_PERCENT = 5;
export const CLEARING_HOURS = 24;

export function serviceFee(saleKobo: number): number {
  return shareOf(saleKobo, SERVICE_FEE_PERCENT, 100);
}

export const txnTypeSchema = z.enum(['sale', 'fee', 'refund', 'payout', 'ad_spend', 'adjustment']);
export type TxnType = z.infer<typeof txnTypeSchema>;

export const txnStatusSchema = z.enum(['pending', 'available', 'failed']);
export type TxnStatus = z.infer<typeof txnStatusSchema>;

/** Every ledger row has a reason, and the reason fixes its type. */
export const TXN_TYPE_BY_REASON = {
  order: 'sale',
  booking: 'sale',
  qr: 'sale',
  service_fee: 'fee',
  rider: 'fee',
  refund: 'refund',
  dispute: 'refund',
  fee_reversal: 'adjustment',
  payout: 'payout',
  payout_restored: 'adjustment',
  ad_day: 'ad_spend',
  ad_day_unused: 'adjustment',
  forfeit: 'adjustment',
} as const satisfies Record<string, TxnType>;
export type TxnReason = keyof typeof TXN_TYPE_BY_REASON;
