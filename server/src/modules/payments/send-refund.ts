import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { RefundStatus } from '@rumfa/contract/payments/schemas';

import { backOffMinutes, type Job } from '../../platform/jobs';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import type { ProviderRefund } from '../../ports/paystack';
import { notify } from '../notifications/notify';
import { lockRefund, updateRefund } from './refund-rows';
import type { RefundRow } from './tables';

const OVERDUE_AFTER_MINUTES = { requested: 60, processing: 14 * DAY_MINUTES };

function isStuck(status: RefundStatus, queuedAt: Date, now: Date): boolean {
  if (status === 'processed') return false;
  if (status === 'failed' || status === 'needs_attention') return true;
  return now >= addMinutes(queuedAt, OVERDUE_AFTER_MINUTES[status]);
}

/** Applies `changes` to a locked refund, and alerts the managers when it becomes stuck. */
async function recordProgress(
  tx: Tx,
  refund: RefundRow,
  changes: Partial<RefundRow>,
): Promise<void> {
  const stuck = isStuck(changes.status ?? refund.status, refund.queuedAt, tx.now);
  await updateRefund(tx, refund, { ...changes, stuck });
  if (!stuck || refund.stuck) return;
  notify(tx, {
    type: 'refund',
    businessId: refund.businessId,
    branchId: refund.branchId,
    targetId: refund.reference,
    title: `A refund of ${formatNaira(refund.amountKobo)} has not reached the customer`,
  });
}

/** Schedules the next attempt before this one starts, so a crash is retried and a concurrent run exits. */
async function claimRefund(tx: Tx, reference: string): Promise<RefundRow | undefined> {
  const refund = await lockRefund(tx, reference);
  if (!refund?.checkAt || refund.checkAt > tx.now) return undefined;
  await recordProgress(tx, refund, {
    attempts: refund.attempts + 1,
    checkAt: addMinutes(tx.now, backOffMinutes(refund.attempts)),
  });
  return refund;
}

/**
 * Finds an earlier attempt whose response was lost. Paystack may not have stored `providerRef`, so a
 * live refund of the same amount that no other row claims also matches.
 */
async function findEarlierAttempt(
  runtime: Runtime,
  refund: RefundRow,
): Promise<ProviderRefund | undefined> {
  const candidates = await runtime.ports.charges.findRefunds({
    reference: refund.providerRef,
    chargeId: refund.chargeId,
  });
  const siblings = await runtime.db
    .selectFrom('refunds')
    .select(['providerRef', 'providerId'])
    .where('paymentRef', '=', refund.paymentRef)
    .execute();
  const isUnclaimed = (candidate: ProviderRefund): boolean =>
    !siblings.some(
      ({ providerRef, providerId }) =>
        providerId === candidate.id || providerRef === candidate.reference,
    );
  return (
    candidates.find(({ reference }) => reference === refund.providerRef) ??
    candidates
      .filter(isUnclaimed)
      .find(({ amountKobo, status }) => amountKobo === refund.amountKobo && status !== 'failed')
  );
}

async function sendOrReadRefund(runtime: Runtime, refund: RefundRow): Promise<ProviderRefund> {
  const { providerId, providerRef, chargeId, amountKobo, attempts } = refund;
  if (providerId) return runtime.ports.charges.readRefund(providerId);
  const earlierAttempt = attempts > 0 ? await findEarlierAttempt(runtime, refund) : undefined;
  return (
    earlierAttempt ?? runtime.ports.charges.refund({ reference: providerRef, chargeId, amountKobo })
  );
}

async function recordResponse(
  tx: Tx,
  claimed: RefundRow,
  { id: providerId, status }: ProviderRefund,
): Promise<void> {
  const refund = await lockRefund(tx, claimed.reference);
  // The response is stale if the refund was queued again or claimed by a later run during the call.
  if (refund?.providerRef !== claimed.providerRef || refund.attempts !== claimed.attempts + 1)
    return;
  const isFinal = status === 'processed' || status === 'failed';
  await recordProgress(tx, refund, { providerId, status, ...(isFinal && { checkAt: null }) });
}

export const sendRefundJob: Job = {
  name: 'send-refund',
  due: (db, now) => db.selectFrom('refunds').select('reference as id').where('checkAt', '<=', now),
  async run(runtime, reference) {
    const refund = await transact(runtime, (tx) => claimRefund(tx, reference));
    if (!refund) return;
    const response = await sendOrReadRefund(runtime, refund);
    await transact(runtime, (tx) => recordResponse(tx, refund, response));
  },
};

/** A refund event names only its charge, so it is a cue to ask about each refund under way. */
export async function checkRefundsNow(tx: Tx, paymentRef: string): Promise<void> {
  // Locked in key order, because events for one payment arrive concurrently.
  const sentRefunds = tx.db
    .selectFrom('refunds')
    .select('reference')
    .where('paymentRef', '=', paymentRef)
    .where('providerId', 'is not', null)
    .where('status', '!=', 'processed')
    .orderBy('reference')
    .forUpdate();
  await tx.db
    .updateTable('refunds')
    .set({ checkAt: tx.now })
    .where('reference', 'in', sentRefunds)
    .execute();
}
