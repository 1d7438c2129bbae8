import { formatNaira } from '@rumfa/contract/core/money';

import type { Tx } from '../../platform/runtime';
import type { LostDispute } from '../../ports/paystack';
import { notify } from '../notifications/notify';
import { lockPayment } from './payment-rows';
import { reverseSale } from './refund-payment';
import { insertRefund, lockRefund } from './refund-rows';

/** Debits a lost dispute once per `dispute.id`, by at most the part of the sale not yet refunded. */
export async function recordLostDispute(
  tx: Tx,
  paymentRef: string,
  dispute: LostDispute,
): Promise<void> {
  const payment = await lockPayment(tx, paymentRef);
  const reference = `dispute-${dispute.id}`;
  const remainingKobo = payment.amountKobo - payment.refundedKobo;
  const amountKobo = Math.min(dispute.amountKobo ?? remainingKobo, remainingKobo);
  if (!payment.chargeId || amountKobo === 0) return;
  if (await lockRefund(tx, reference)) return;

  await insertRefund(tx, payment, {
    reference,
    kind: 'dispute',
    chargeId: payment.chargeId,
    amountKobo,
    reason: 'The customer disputed the payment with their bank',
    status: 'processed',
    checkAt: null,
  });
  notify(tx, {
    type: 'refund',
    businessId: payment.businessId,
    branchId: payment.branchId,
    targetId: reference,
    title: `A customer's bank took back ${formatNaira(amountKobo)} after a dispute`,
  });
  await reverseSale(tx, payment, { reason: 'dispute', amountKobo, ref: reference });
}
