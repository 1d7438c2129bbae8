import { randomUUID } from 'node:crypto';

import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { formatNaira, MAX_KOBO } from '@rumfa/contract/core/money';
import { notFound } from '@rumfa/contract/core/refusal';
import { MIN_CHARGE_KOBO, paymentRefusal } from '@rumfa/contract/payments/schemas';

import { type Placeholders, precompile } from '../../platform/precompile';
import type { Executor, Reader, Tx } from '../../platform/runtime';
import type { PaymentRow } from './tables';

export function newReference(prefix: string): string {
  return `${prefix}-${randomUUID()}`;
}

type Bill = Pick<
  PaymentRow,
  'purpose' | 'subjectId' | 'businessId' | 'branchId' | 'payerName' | 'payerEmail' | 'amountKobo'
>;

const insertPaymentQuery = precompile(
  (db, payment: Placeholders<Bill & Pick<PaymentRow, 'reference' | 'createdAt' | 'expiresAt'>>) =>
    db
      .insertInto('payments')
      .values({ ...payment, chargeRef: payment.reference, checkAt: payment.expiresAt }),
);

/** Records that we await an amount, and returns the payment's reference. */
export function requestPayment(tx: Tx, bill: Bill, holdMinutes: number): string {
  if (bill.amountKobo < MIN_CHARGE_KOBO || bill.amountKobo > MAX_KOBO) {
    const range = `${formatNaira(MIN_CHARGE_KOBO)} to ${formatNaira(MAX_KOBO)}`;
    throw paymentRefusal('amount_out_of_range', `A payment must be from ${range}.`);
  }
  const reference = newReference(bill.purpose);
  const expiresAt = addMinutes(tx.now, holdMinutes);
  insertPaymentQuery.enqueue(tx, { ...bill, reference, createdAt: tx.now, expiresAt });
  return reference;
}

export function readPayment({ db }: Reader, reference: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow(() => notFound('payment'));
}

const findByChargeQuery = precompile((db, { chargeRef }: Placeholders<{ chargeRef: string }>) =>
  db.selectFrom('payments').selectAll().where('chargeRef', '=', chargeRef),
);

export function findPaymentByCharge(
  executor: Executor,
  chargeRef: string,
): Promise<PaymentRow | undefined> {
  return findByChargeQuery.executeTakeFirst(executor, { chargeRef });
}

export function lockPayment(tx: Tx, reference: string): Promise<PaymentRow> {
  return tx.db
    .selectFrom('payments')
    .selectAll()
    .where('reference', '=', reference)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('payment'));
}

/** Stops waiting for a payment; money that still comes is recorded. False if it was not awaited. */
export async function closePayment(tx: Tx, reference: string): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('payments')
    .set({ status: 'closed' })
    .where('reference', '=', reference)
    .where('status', '=', 'awaiting')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Sets when to ask Paystack about an unpaid payment next; null stops asking. */
export async function scheduleCheck(
  { db }: Reader,
  reference: string,
  checkAt: Date | null,
): Promise<void> {
  await db
    .updateTable('payments')
    .set({ checkAt })
    .where('reference', '=', reference)
    .where('status', '!=', 'paid')
    .execute();
}

/** For account deletion. It scans `payments`, because an index on `businessId` would slow every order. */
export async function erasePayerDetails(tx: Tx, businessId: string): Promise<void> {
  await tx.db
    .updateTable('payments')
    .set({ payerName: '', payerEmail: null })
    .where('businessId', '=', businessId)
    .execute();
}
