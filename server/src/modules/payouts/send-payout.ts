import { addMinutes, DAY_MINUTES, MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { clamp } from 'es-toolkit';

import { backOffMinutes, type Job } from '../../platform/jobs';
import { transact, type Tx } from '../../platform/runtime';
import type { TransferGateway, TransferStatus } from '../../ports/paystack';
import { settlePayout } from './settle-payout';
import type { PayoutRow } from './tables';

/** A paid transfer is polled for this long, in case it is reversed and the webhook is lost. */
const REVERSAL_POLLING_MINUTES = 7 * DAY_MINUTES;

function getNextCheckTime({ paidAt, attempts }: PayoutRow, now: Date): Date | null {
  if (!paidAt) return addMinutes(now, backOffMinutes(attempts));
  const minutesSincePaid = (now.getTime() - paidAt.getTime()) / MINUTE_MS;
  if (minutesSincePaid >= REVERSAL_POLLING_MINUTES) return null;
  return addMinutes(now, clamp(minutesSincePaid, 60, DAY_MINUTES));
}

/** Schedules the next attempt before this one starts, so a crash is retried and a concurrent run exits. */
async function claimPayout(tx: Tx, reference: string): Promise<PayoutRow | undefined> {
  const payout = await tx.db
    .selectFrom('payouts')
    .selectAll()
    .where('reference', '=', reference)
    .where('checkAt', '<=', tx.now)
    .forUpdate()
    .executeTakeFirst();
  if (!payout) return undefined;
  await tx.db
    .updateTable('payouts')
    .set({ attempts: payout.attempts + 1, checkAt: getNextCheckTime(payout, tx.now) })
    .where('id', '=', payout.id)
    .execute();
  return payout;
}

/** An earlier attempt may have reached Paystack, so `reference` is sent again only if it is unknown there. */
async function sendOrVerifyTransfer(
  transfers: TransferGateway,
  payout: PayoutRow,
): Promise<TransferStatus> {
  const knownStatus =
    payout.attempts > 0 ? await transfers.findTransferStatus(payout.reference) : null;
  if (knownStatus) return knownStatus;
  return payout.status === 'paid' ? 'paid' : transfers.sendTransfer(payout);
}

export const sendPayoutJob: Job = {
  name: 'send-payout',
  due: (db, now) => db.selectFrom('payouts').select('reference as id').where('checkAt', '<=', now),
  async run(runtime, reference) {
    const payout = await transact(runtime, (tx) => claimPayout(tx, reference));
    if (!payout) return;
    const transferStatus = await sendOrVerifyTransfer(runtime.ports.transfers, payout);
    if (transferStatus === 'declined') {
      runtime.log.warn(
        { reference },
        "Paystack declined a transfer; check the platform's balance and transfer settings",
      );
    }
    await transact(runtime, (tx) => settlePayout(tx, reference, transferStatus));
  },
};
