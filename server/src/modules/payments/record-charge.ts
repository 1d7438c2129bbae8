import { serviceFee } from '@rumfa/contract/wallet/ledger';

import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';
import type { Charge } from '../../ports/paystack';
import { newReference } from './payment-rows';
import { insertRefund } from './refund-rows';
import { postToSale } from './sale';
import type { PaymentRow } from './tables';

async function returnWrongCharge(tx: Tx, payment: PaymentRow, charge: Charge): Promise<void> {
  // A new charge reference lets the customer pay again, and makes repeats of this event unknown.
  const { numUpdatedRows } = await tx.db
    .updateTable('payments')
    .set({ chargeRef: newReference(payment.purpose), checkoutUrl: null })
    .where('chargeRef', '=', charge.reference)
    .where('status', '!=', 'paid')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await insertRefund(tx, payment, {
    reference: newReference('refund'),
    chargeId: charge.id,
    amountKobo: charge.amountKobo,
    reason: 'The amount or currency paid was not the one asked for',
  });
}

const markPaidQuery = precompile(
  (
    db,
    {
      chargeRef,
      chargeId,
      paidAt,
    }: Placeholders<{ chargeRef: string; chargeId: string; paidAt: Date }>,
  ) =>
    db
      .updateTable('payments')
      .set({ status: 'paid', paidAt, chargeId, checkAt: null })
      .where('chargeRef', '=', chargeRef)
      .where('status', '!=', 'paid')
      .returning(['cleared', 'clearsAt']),
);

/** Books a charge as a sale with its fee. False for a repeat, and for a charge that pays for nothing. */
export async function recordCharge(tx: Tx, payment: PaymentRow, charge: Charge): Promise<boolean> {
  if (charge.currency !== 'NGN' || charge.amountKobo !== payment.amountKobo) {
    await returnWrongCharge(tx, payment, charge);
    return false;
  }
  const clearing = await markPaidQuery.executeTakeFirst(tx, {
    chargeRef: charge.reference,
    chargeId: charge.id,
    paidAt: tx.now,
  });
  if (!clearing) return false;
  const paid = { ...payment, ...clearing };
  postToSale(tx, paid, [
    { reason: paid.purpose, amountKobo: paid.amountKobo, ref: paid.reference },
    {
      reason: 'service_fee',
      amountKobo: -serviceFee(paid.amountKobo),
      ref: `${paid.reference}-fee`,
    },
  ]);
  return true;
}
