import { formatNaira } from '@rumfa/contract/core/money';

import type { Tx } from '../../platform/runtime';
import type { TransferStatus } from '../../ports/paystack';
import { notify } from '../notifications/notify';
import { lockBalance } from '../wallet/ledger';
import { emitPayoutUpdated, postToPayout } from './payout-effects';
import { readPayout } from './queries';
import type { PayoutRow } from './tables';

const FAILURE_REASONS = {
  failed: 'The bank could not complete the transfer.',
  reversed: 'The bank sent the money back.',
  declined: 'Paystack could not send the transfer.',
};

/** Every change of a payout's status holds its wallet's lock. Undefined for an unknown `reference`. */
async function lockPayout(tx: Tx, reference: string): Promise<PayoutRow | undefined> {
  const key = await tx.db
    .selectFrom('payouts')
    .select(['id as payoutId', 'businessId'])
    .where('reference', '=', reference)
    .executeTakeFirst();
  if (!key) return undefined;
  await lockBalance(tx, key.businessId);
  return readPayout(tx, key);
}

async function finishPayout(
  tx: Tx,
  { id, businessId }: PayoutRow,
  changes: Partial<PayoutRow>,
  alertTitle: string,
): Promise<void> {
  const payout = await tx.db
    .updateTable('payouts')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await emitPayoutUpdated(tx, payout);
  notify(tx, { type: 'payout', businessId, branchId: null, targetId: id, title: alertTitle });
}

/**
 * Applies a transfer's status from a webhook or a poll. These repeat and arrive in any order, so
 * `failed` is final: the amount is restored once, and a late `paid` cannot undo a reversal.
 */
export async function settlePayout(
  tx: Tx,
  reference: string,
  transferStatus: TransferStatus,
): Promise<void> {
  if (transferStatus === 'pending') return;
  const payout = await lockPayout(tx, reference);
  if (!payout || payout.status === 'failed') return;
  const amount = formatNaira(payout.amountKobo);

  if (transferStatus === 'paid') {
    if (payout.status === 'paid') return;
    await finishPayout(
      tx,
      payout,
      { status: 'paid', paidAt: tx.now },
      `${amount} was paid to your ${payout.bankName} account`,
    );
    return;
  }
  postToPayout(tx, payout, {
    reason: 'payout_restored',
    amountKobo: payout.amountKobo,
    ref: `${reference}-restored`,
  });
  await finishPayout(
    tx,
    payout,
    {
      status: 'failed',
      failedAt: tx.now,
      failureReason: FAILURE_REASONS[transferStatus],
      checkAt: null,
    },
    `Your ${amount} payout failed. The money is back in your wallet`,
  );
}
