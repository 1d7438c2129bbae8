import { formatNaira } from '@rumfa/contract/core/money';
import { paymentRefusal } from '@rumfa/contract/payments/schemas';
import { serviceFee } from '@rumfa/contract/wallet/ledger';

import type { Tx } from '../../platform/runtime';
import { closePayment, lockPayment, newReference } from './payment-rows';
import { insertRefund } from './refund-rows';
import { clearSale, postToSale } from './sale';
import type { PaymentRow } from './tables';

/** Takes an amount back out of a locked sale, and returns its share of the service fee. */
export async function reverseSale(
  tx: Tx,
  payment: PaymentRow,
  { reason, amountKobo, ref }: { reason: 'refund' | 'dispute'; amountKobo: number; ref: string },
): Promise<void> {
  const before = payment.amountKobo - payment.refundedKobo;
  const after = before - amountKobo;
  await tx.db
    .updateTable('payments')
    .set({ refundedKobo: payment.refundedKobo + amountKobo })
    .where('reference', '=', payment.reference)
    .execute();
  postToSale(tx, payment, [
    { reason, amountKobo: -amountKobo, ref },
    {
      reason: 'fee_reversal',
      amountKobo: serviceFee(before) - serviceFee(after),
      ref: `${ref}-fee`,
    },
  ]);
  if (after === 0 && !payment.cleared) await clearSale(tx, payment.reference, tx.now);
}

/** Refunds `amountKobo`, or by default all that is left. An unpaid payment is closed instead. */
export async function refundPayment(
  tx: Tx,
  reference: string,
  request: { reason: string; amountKobo?: number; refundRef?: string; requestedBy?: string },
): Promise<void> {
  const payment = await lockPayment(tx, reference);
  if (!payment.chargeId) {
    await closePayment(tx, reference);
    return;
  }
  const left = payment.amountKobo - payment.refundedKobo;
  const { reason, amountKobo = left, refundRef = newReference('refund'), requestedBy } = request;
  if (amountKobo > left) {
    throw paymentRefusal(
      'refund_too_large',
      `Only ${formatNaira(left)} of this payment is left to refund.`,
    );
  }
  if (amountKobo === 0) return;
  await insertRefund(tx, payment, {
    reference: refundRef,
    chargeId: payment.chargeId,
    amountKobo,
    reason,
    requestedBy,
  });
  await reverseSale(tx, payment, { reason: 'refund', amountKobo, ref: refundRef });
}
