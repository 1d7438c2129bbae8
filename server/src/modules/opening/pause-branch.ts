import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { openingRefusal } from '@rumfa/contract/opening/rules';

import type { Tx } from '../../platform/runtime';
import { changeBranch, lockBranch } from '../businesses/change-branch';
import type { BranchRow } from '../businesses/tables';

export async function pauseBranch(tx: Tx, branchId: string, minutes: number): Promise<BranchRow> {
  const branch = await lockBranch(tx, branchId);
  if (branch.status === 'closed')
    throw openingRefusal('branch_closed', 'This branch is already closed.');
  return changeBranch(tx, branchId, {
    pauseReason: 'busy',
    pausedUntil: addMinutes(tx.now, minutes),
  });
}

export function resumeBranch(tx: Tx, branchId: string): Promise<BranchRow> {
  return changeBranch(tx, branchId, { pauseReason: null, pausedUntil: tx.now });
}
