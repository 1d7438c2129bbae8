import { formatNaira } from '@rumfa/contract/core/money';
import { idTaken } from '@rumfa/contract/core/refusal';
import { type NewPayout, payoutRefusal } from '@rumfa/contract/payouts/schemas';

import { startJob } from '../../platform/jobs';
import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { requireNoOutstandingWork } from '../branches/archive-branch';
import { endTrading } from '../businesses/end-trading';
import { listBranches } from '../businesses/queries';
import { readBalances } from '../wallet/balances';
import { lockBalance } from '../wallet/ledger';
import { markBankAccountUsed } from './bank-accounts';
import { emitPayoutUpdated, postToPayout } from './payout-effects';
import { countPayoutsInProgress, findPayout } from './queries';
import { sendPayoutJob } from './send-payout';
import type { PayoutRow } from './tables';

/** Locks the wallet until commit, so the checks still hold when the debit is posted. */
async function assertPayable(tx: Tx, businessId: string, amountKobo: number): Promise<void> {
  const availableKobo = await lockBalance(tx, businessId);
  if ((await countPayoutsInProgress(tx, businessId)) > 0) {
    throw payoutRefusal(
      'payout_in_progress',
      'A payout is still on its way. You can request another when it ends.',
    );
  }
  if (amountKobo > availableKobo) {
    const message = `You have ${formatNaira(availableKobo)} available.`;
    throw payoutRefusal('insufficient_balance', message, { fields: { amountKobo: message } });
  }
}

async function assertFinalBalance(tx: Tx, businessId: string, amountKobo: number): Promise<void> {
  const { availableKobo, pendingKobo } = await readBalances(tx, businessId);
  if (pendingKobo !== 0) {
    throw payoutRefusal(
      'balance_not_final',
      `${formatNaira(pendingKobo)} is still pending. Take your closing payout when it has cleared.`,
    );
  }
  if (amountKobo !== availableKobo) {
    throw payoutRefusal(
      'balance_not_final',
      `A closing payout takes your whole balance, which is now ${formatNaira(availableKobo)}.`,
    );
  }
}

export async function requestPayout(
  tx: Tx,
  businessId: string,
  { id, bankAccountId, amountKobo, closing }: NewPayout,
): Promise<PayoutRow> {
  await lockRequestId(tx, id);
  const existingPayout = await findPayout(tx, id);
  if (existingPayout) {
    if (existingPayout.businessId !== businessId) throw idTaken();
    return existingPayout;
  }

  // Branches are locked before the wallet. A refusal below rolls this back.
  if (closing) await endTrading(tx, businessId);
  await assertPayable(tx, businessId, amountKobo);
  if (closing) {
    await assertFinalBalance(tx, businessId, amountKobo);
    for (const branch of await listBranches(tx, businessId))
      await requireNoOutstandingWork(tx, branch);
  }
  const bankDetails = await markBankAccountUsed(tx, { businessId, bankAccountId });

  const payout = await tx.db
    .insertInto('payouts')
    .values({
      id,
      reference: `payout-${id}`,
      businessId,
      ...bankDetails,
      amountKobo,
      closing,
      status: 'processing',
      checkAt: tx.now,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  postToPayout(tx, payout, {
    reason: 'payout',
    amountKobo: -amountKobo,
    ref: payout.reference,
  });
  await emitPayoutUpdated(tx, payout);
  await startJob(tx, sendPayoutJob, payout.reference);
  return payout;
}
