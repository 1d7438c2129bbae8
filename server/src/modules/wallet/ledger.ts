import { TXN_TYPE_BY_REASON, type TxnReason } from '@rumfa/contract/wallet/ledger';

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

export async function post(tx: Tx, posting: Posting, entries: Entry[]): Promise<void> {
  const rows = entries
    .filter((entry) => entry.amountKobo !== 0)
    .map((entry) => ({
      ...posting,
      ...entry,
      type: TXN_TYPE_BY_REASON[entry.reason],
      createdAt: tx.now,
    }));
  if (rows.length > 0) await tx.db.insertInto('walletTxns').values(rows).execute();
}

/** Dates or releases all the pending rows of one sale together. */
export async function changeSaleRows(
  tx: Tx,
  paymentRef: string,
  changes: Pick<Posting, 'status' | 'availableAt'>,
): Promise<void> {
  await tx.db
    .updateTable('walletTxns')
    .set(changes)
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
