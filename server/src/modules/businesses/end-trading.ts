import type { Tx } from '../../platform/runtime';
import { lockBranch } from './change-branch';
import { changeBusiness, lockBusiness } from './change-business';
import { listBranches } from './queries';
import { setBranchArchived } from './set-branch-archived';

/**
 * Permanently removes a business from the marketplace by archiving every branch. Only the owner
 * keeps access. It is idempotent, and locks the business and its branches until commit.
 */
export async function endTrading(tx: Tx, businessId: string): Promise<void> {
  const { closedAt } = await lockBusiness(tx, businessId);
  await changeBusiness(tx, businessId, { closedAt: closedAt ?? tx.now });
  for (const { id } of await listBranches(tx, businessId)) {
    const { archived } = await lockBranch(tx, id);
    if (!archived) await setBranchArchived(tx, id, true);
  }
}
