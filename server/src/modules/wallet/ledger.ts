import { TXN_TYPE_BY_REASON, type TxnReason } from '@rumfa/contract/wallet/ledger';
import type { Insertable } from 'kysely';

import type { Tables } from '../../platform/database';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';

export interface Entry {
  reason: TxnReason;
  /** Signed: money leaving the wallet is negative. */
  amountKobo: number;
  /** Unique in the ledger, so that nothing can be posted twice. */
  ref: string;
}

interface Posting {
  businessId: string;
  branchId: string | null;
  paymentRef: string | null;
  targetId: string;
  status: 'pending' | 'available';
  availableAt: Date | null;
}

const insertEntriesQuery = precompile(
  (db, { rows }: Placeholders<{ rows: Insertable<Tables['walletTxns']>[] }>) =>
    db.insertInto('walletTxns').values(rows),
);

export function post(tx: Tx, posting: Posting, entries: Entry[]): void {
  const rows = entries
    .filter((entry) => entry.amountKobo !== 0)
    .map((entry) => ({
      ...posting,
      ...entry,
      type: TXN_TYPE_BY_REASON[entry.reason],
      createdAt: tx.now,
    }));
  if (rows.length > 0) insertEntriesQuery.enqueue(tx, { rows });
}

const setSaleAvailableAtQuery = precompile(
  (db, { paymentRef, availableAt }: Placeholders<{ paymentRef: string; availableAt: Date }>) =>
    db
      .updateTable('walletTxns')
      .set({ availableAt })
      .where('paymentRef', '=', paymentRef)
      .where('availableAt', 'is', null),
);

/** Sets when the rows of one sale will become available, unless that is already known. */
export function setSaleAvailableAt(tx: Tx, paymentRef: string, availableAt: Date): void {
  setSaleAvailableAtQuery.enqueue(tx, { paymentRef, availableAt });
}

/** Makes all the pending rows of one sale available together. */
export async function releaseSaleRows(
  tx: Tx,
  paymentRef: string,
  availableAt: Date,
): Promise<void> {
  await tx.db
    .updateTable('walletTxns')
    .set({ status: 'available', availableAt })
    .where('paymentRef', '=', paymentRef)
    .where('status', '=', 'pending')
    .execute();
}

/** The available balance, held until commit. Whatever spends from the wallet takes this lock. */
export async function lockBalance(tx: Tx, businessId: string): Promise<number> {
  const { availableKobo } = await tx.db
    .insertInto('wallets')
    .values({ businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet({ businessId }))
    .returning('availableKobo')
    .executeTakeFirstOrThrow();
  return availableKobo;
}
