import type { Tx } from '../../platform/runtime';
import { changeBranch } from './change-branch';
import { refreshBranchAccess } from './memberships';
import type { BranchRow } from './tables';

/** Archives or restores a locked branch. It is closed afterwards in both cases. */
export async function setBranchArchived(
  tx: Tx,
  branchId: string,
  archived: boolean,
): Promise<BranchRow> {
  const branch = await changeBranch(tx, branchId, {
    archived,
    status: 'closed',
    openedAt: null,
    closesAt: null,
    pauseReason: null,
    pausedUntil: null,
  });
  await refreshBranchAccess(tx, branch);
  return branch;
}
