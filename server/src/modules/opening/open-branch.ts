import { closingTime } from '@rumfa/contract/businesses/hours';
import { missingReadiness, openingRefusal } from '@rumfa/contract/opening/rules';

import type { Tx } from '../../platform/runtime';
import { changeBranch, lockBranch } from '../businesses/change-branch';
import type { BranchRow } from '../businesses/tables';

export async function openBranch(
  tx: Tx,
  branchId: string,
  tickedIds: string[],
): Promise<BranchRow> {
  const branch = await lockBranch(tx, branchId);
  if (branch.archived) throw openingRefusal('not_ready', 'Restore this branch before you open it.');
  const missing = missingReadiness(branch.readinessItems, tickedIds);
  if (missing.length > 0) {
    const labels = missing.map((item) => item.label).join(', ');
    throw openingRefusal('not_ready', `Tick these before you open: ${labels}.`);
  }
  return changeBranch(tx, branchId, {
    status: 'open',
    openedAt: branch.openedAt ?? tx.now,
    closesAt: closingTime(branch, tx.now),
    pauseReason: null,
    pausedUntil: null,
  });
}
