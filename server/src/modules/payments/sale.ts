import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { walletUpdated } from '@rumfa/contract/wallet/events';
import { CLEARING_HOURS } from '@rumfa/contract/wallet/ledger';
import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import { type Placeholders, precompile } from '../../platform/precompile';
import { transact, type Tx } from '../../platform/runtime';
import { emitToOwner } from '../wallet/emit-to-owner';
import { setSaleAvailableAt, type Entry, post, releaseSaleRows } from '../wallet/ledger';
import { lockPayment } from './payment-rows';
import type { PaymentRow } from './tables';

/** Posts rows that clear with the sale, or at once if it has cleared. The payment must be locked. */
export function postToSale(tx: Tx, payment: PaymentRow, entries: Entry[]): void {
  post(
    tx,
    {
      businessId: payment.businessId,
      branchId: payment.branchId,
      paymentRef: payment.reference,
      targetId: payment.subjectId,
      status: payment.cleared ? 'available' : 'pending',
      availableAt: payment.cleared ? tx.now : payment.clearsAt,
    },
    entries,
  );
}

const startClearingQuery = precompile(
  (db, { reference, clearsAt }: Placeholders<{ reference: string; clearsAt: Date }>) =>
    db
      .updateTable('payments')
      .set({ clearsAt })
      .where('reference', '=', reference)
      .where('status', '=', 'paid')
      .where('clearsAt', 'is', null),
);

/** Starts the 24 hours after which a paid sale is available. Repeats change nothing. The purchase must be locked. */
export function startClearing(tx: Tx, reference: string): void {
  const clearsAt = addMinutes(tx.now, CLEARING_HOURS * 60);
  startClearingQuery.enqueue(tx, { reference, clearsAt });
  setSaleAvailableAt(tx, reference, clearsAt);
}

export async function clearSale(tx: Tx, reference: string, clearsAt: Date): Promise<void> {
  await tx.db
    .updateTable('payments')
    .set({ cleared: true, clearsAt })
    .where('reference', '=', reference)
    .execute();
  await releaseSaleRows(tx, reference, clearsAt);
}

export const clearSaleJob: Job = {
  name: 'clear-sale',
  isDeadline: true,
  due: (db, now) =>
    db
      .selectFrom('payments')
      .select('reference as id')
      .where('cleared', '=', sql.lit(false))
      .where('clearsAt', '<=', now),
  run: (runtime, reference) =>
    transact(runtime, async (tx) => {
      const { businessId, cleared, clearsAt } = await lockPayment(tx, reference);
      if (cleared || !clearsAt || clearsAt > tx.now) return;
      await emitToOwner(tx, walletUpdated, { businessId });
      await clearSale(tx, reference, clearsAt);
    }),
};
