import { addMinutes } from '@rumfa/contract/core/lagos-time';

import { backOffMinutes, type Job } from '../../platform/jobs';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import type { ProviderRefund } from '../../ports/paystack';
import { newReference } from './payment-rows';
import type { PaymentRow, RefundRow } from './tables';

/** Records that Paystack must give money back, and returns the refund's reference. */
export async function queueRefund(
  tx: Tx,
  { reference: paymentRef, businessId, branchId }: PaymentRow,
  refund: Pick<RefundRow, 'chargeId' | 'amountKobo' | 'reason'>,
): Promise<string> {
  const reference = newReference('refund');
  await tx.db
    .insertInto('refunds')
    .values({
      ...refund,
      reference,
      paymentRef,
      businessId,
      branchId,
      checkAt: tx.now,
      createdAt: tx.now,
    })
    .execute();
  return reference;
}

/** Books the next try before this one starts, so that a crash retries and a twin does nothing. */
async function claimRefund(tx: Tx, reference: string): Promise<RefundRow | undefined> {
  const refund = await tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('reference', '=', reference)
    .where('checkAt', '<=', tx.now)
    .forUpdate()
    .executeTakeFirst();
  if (!refund) return undefined;
  await tx.db
    .updateTable('refunds')
    .set({
      attempts: refund.attempts + 1,
      checkAt: addMinutes(tx.now, backOffMinutes(refund.attempts)),
    })
    .where('reference', '=', reference)
    .execute();
  return refund;
}

/** Looks for an earlier try whose answer was lost. Paystack may not have kept our reference. */
async function findEarlierTry(
  runtime: Runtime,
  refund: RefundRow,
): Promise<ProviderRefund | undefined> {
  const candidates = await runtime.ports.charges.findRefunds(refund);
  const siblings = await runtime.db
    .selectFrom('refunds')
    .select(['reference', 'providerId'])
    .where('paymentRef', '=', refund.paymentRef)
    .execute();
  const isUnclaimed = (found: ProviderRefund): boolean =>
    !siblings.some(
      ({ reference, providerId }) => providerId === found.id || reference === found.reference,
    );
  return (
    candidates.find((found) => found.reference === refund.reference) ??
    candidates.find((found) => found.amountKobo === refund.amountKobo && isUnclaimed(found))
  );
}

async function sendOrRead(runtime: Runtime, refund: RefundRow): Promise<ProviderRefund> {
  if (refund.providerId) return runtime.ports.charges.readRefund(refund.providerId);
  const earlier = refund.attempts > 0 ? await findEarlierTry(runtime, refund) : undefined;
  return earlier ?? runtime.ports.charges.refund(refund);
}

export const sendRefundJob: Job = {
  name: 'send-refund',
  due: (db, now) => db.selectFrom('refunds').select('reference as id').where('checkAt', '<=', now),
  async run(runtime, reference) {
    const refund = await transact(runtime, (tx) => claimRefund(tx, reference));
    if (!refund) return;
    const { id: providerId, status } = await sendOrRead(runtime, refund);
    await runtime.db
      .updateTable('refunds')
      .set({ providerId, status, ...(status === 'processed' && { checkAt: null }) })
      .where('reference', '=', reference)
      .execute();
  },
};

/** A refund event names only its charge, so it is a cue to ask about each refund under way. */
export async function checkRefundsNow(tx: Tx, paymentRef: string): Promise<void> {
  await tx.db
    .updateTable('refunds')
    .set({ checkAt: tx.now })
    .where('paymentRef', '=', paymentRef)
    .where('providerId', 'is not', null)
    .where('status', '!=', 'processed')
    .execute();
}
