import { branchRefusal, MAX_BRANCHES, type NewBranch } from '@rumfa/contract/branches/schemas';

import type { Tx } from '../../platform/runtime';
import { lockTradingBusiness } from '../businesses/change-business';
import { insertBranch } from '../businesses/insert-branch';
import { refreshBranchAccess } from '../businesses/memberships';
import { listBranches } from '../businesses/queries';
import type { BranchRow } from '../businesses/tables';

export async function createBranch(
  tx: Tx,
  businessId: string,
  newBranch: NewBranch,
): Promise<BranchRow> {
  const business = await lockTradingBusiness(tx, businessId);
  const branches = await listBranches(tx, businessId);
  const existingBranch = branches.find(({ id }) => id === newBranch.id);
  if (existingBranch) return existingBranch;
  if (branches.length >= MAX_BRANCHES)
    throw branchRefusal(
      'branch_limit',
      `A business can have ${MAX_BRANCHES} branches, archived ones included.`,
    );

  const branch = await insertBranch(tx, business, newBranch);
  await refreshBranchAccess(tx, branch);
  return branch;
}
