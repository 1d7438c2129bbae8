import { branchRefusal } from '@rumfa/contract/branches/schemas';
import { countOf } from '@rumfa/contract/core/words';
import { sum } from 'es-toolkit';

import type { BranchMember } from '../../platform/callers';
import type { Tx } from '../../platform/runtime';
import { lockBranch } from '../businesses/change-branch';
import { lockBusiness, lockTradingBusiness } from '../businesses/change-business';
import { listBranches } from '../businesses/queries';
import { setBranchArchived } from '../businesses/set-branch-archived';
import type { BranchRow } from '../businesses/tables';
import { countActiveOrders } from '../orders/queries';

async function requireNoOutstandingWork(tx: Tx, branch: BranchRow): Promise<void> {
  const orderCount = sum(Object.values(await countActiveOrders(tx, branch.id)));
  if (orderCount > 0)
    throw branchRefusal(
      'work_outstanding',
      `${branch.name} has ${countOf(orderCount, 'active order')} to finish or cancel first.`,
    );
}

export async function archiveBranch(
  tx: Tx,
  { businessId, branchId }: BranchMember,
): Promise<BranchRow> {
  await lockBusiness(tx, businessId);
  const branch = await lockBranch(tx, branchId);
  if (branch.archived) return branch;

  const branches = await listBranches(tx, businessId);
  if (branches.every(({ id, archived }) => archived || id === branchId))
    throw branchRefusal(
      'last_branch',
      'This is your only branch. Add another one before you archive it.',
    );
  await requireNoOutstandingWork(tx, branch);
  return setBranchArchived(tx, branchId, true);
}

export async function restoreBranch(
  tx: Tx,
  { businessId, branchId }: BranchMember,
): Promise<BranchRow> {
  await lockTradingBusiness(tx, businessId);
  const branch = await lockBranch(tx, branchId);
  return branch.archived ? setBranchArchived(tx, branchId, false) : branch;
}
