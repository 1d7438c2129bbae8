import { serviceFee } from '@rumfa/contract/wallet/ledger';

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

/** Books a charge as a sale with its fee. False for a repeat, and for a charge that pays for nothing. */
export async function recordCharge(tx: Tx, payment: PaymentRow, charge: Charge): Promise<boolean> {
  if (charge.currency !== 'NGN' || charge.amountKobo !== payment.amountKobo) {
    await returnWrongCharge(tx, payment, charge);
    return false;
  }
  const clearing = await tx.db
    .updateTable('payments')
    .set({ status: 'paid', paidAt: tx.now, chargeId: charge.id, checkAt: null })
    .where('chargeRef', '=', charge.reference)
    .where('status', '!=', 'paid')
    .returning(['cleared', 'clearsAt'])
    .executeTakeFirst();
  if (!clearing) return false;
  const paid = { ...payment, ...clearing };
  await postToSale(tx, paid, [
    { reason: paid.purpose, amountKobo: paid.amountKobo, ref: paid.reference },
    {
      reason: 'service_fee',
      amountKobo: -serviceFee(paid.amountKobo),
      ref: `${paid.reference}-fee`,
    },
  ]);
  return true;
}
