import { branchUpdated } from '@rumfa/contract/businesses/events';
import { notFound } from '@rumfa/contract/core/refusal';
import type { Updateable } from 'kysely';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tables } from '../../platform/database';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';
import type { BranchRow } from './tables';

/** Waits for every transaction that holds the branch, and keeps new ones out. */
export function lockBranch(tx: Tx, branchId: string): Promise<BranchRow> {
  return tx.db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('branch'));
}

/**
 * Excludes other writers of the branch, but not transactions that hold it. Use it instead of
 * `lockBranch` before locking an order: a foreign key check can hold the branch after the order's lock.
 */
export function lockBranchAgainstWriters(tx: Tx, branchId: string): Promise<BranchRow> {
  return tx.db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('branch'));
}

const HELD_COLUMNS = [
  'id',
  'businessId',
  'status',
  'closesAt',
  'pauseReason',
  'pausedUntil',
  'archived',
] as const;

const holdBranchQuery = precompile((db, { branchId }: Placeholders<{ branchId: string }>) =>
  db.selectFrom('branches').select(HELD_COLUMNS).where('id', '=', branchId).forKeyShare(),
);

/** Keeps the branch from closing until commit. Any number of transactions can hold it at once. */
export function holdBranch(
  tx: Tx,
  branchId: string,
): Promise<Pick<BranchRow, (typeof HELD_COLUMNS)[number]>> {
  return holdBranchQuery.executeTakeFirstOrThrow(tx, { branchId }, () => notFound('branch'));
}

export async function changeBranch(
  tx: Tx,
  branchId: string,
  changes: Updateable<Tables['branches']>,
): Promise<BranchRow> {
  const branch = await tx.db
    .updateTable('branches')
    .set(changes)
    .where('id', '=', branchId)
    .returningAll()
    .executeTakeFirstOrThrow();
  tellBranch(tx, branchUpdated, { branchId });
  tellMarketplace(tx, branchUpdated, { branchId });
  return branch;
}
