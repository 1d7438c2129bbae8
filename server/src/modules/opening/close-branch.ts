import type { Tx } from '../../platform/runtime';
import { changeBranch, lockBranch } from '../businesses/change-branch';
import type { BranchRow } from '../businesses/tables';

export async function closeBranch(tx: Tx, branchId: string): Promise<BranchRow> {
  await lockBranch(tx, branchId);
  return changeBranch(tx, branchId, { status: 'closed', openedAt: null, closesAt: null });
}
