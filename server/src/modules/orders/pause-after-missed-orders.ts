import { MISSED_ORDER_LIMIT, tradingState } from '@rumfa/contract/opening/rules';

import type { Tx } from '../../platform/runtime';
import { changeBranch } from '../businesses/change-branch';
import type { BranchRow } from '../businesses/tables';
import { notify } from '../notifications/notify';

/** Counts only lapses since the branch opened and since its last pause ended. */
async function hasReachedMissedOrderLimit(tx: Tx, branch: BranchRow): Promise<boolean> {
  const countFrom = new Date(
    Math.max(branch.openedAt?.getTime() ?? 0, branch.pausedUntil?.getTime() ?? 0),
  );
  const latestDecidedOrders = await tx.db
    .selectFrom('orders')
    .select(['status', 'acceptBy', 'endedAt'])
    .where('branchId', '=', branch.id)
    .where((eb) => eb('status', '=', 'rejected').or('acceptedAt', 'is not', null))
    .orderBy('number', 'desc')
    .limit(MISSED_ORDER_LIMIT)
    .execute();
  const missedOrders = latestDecidedOrders.filter(
    ({ status, acceptBy, endedAt }) =>
      status === 'rejected' && acceptBy && endedAt && endedAt >= acceptBy && endedAt > countFrom,
  );
  return missedOrders.length === MISSED_ORDER_LIMIT;
}

/** Pauses a locked branch until someone resumes it, if its last three orders all lapsed. */
export async function pauseAfterMissedOrders(tx: Tx, branch: BranchRow): Promise<void> {
  if (tradingState(branch, tx.now) !== 'open' || !(await hasReachedMissedOrderLimit(tx, branch)))
    return;
  await changeBranch(tx, branch.id, { pauseReason: 'missed_orders', pausedUntil: null });
  notify(tx, {
    type: 'branch',
    businessId: branch.businessId,
    branchId: branch.id,
    targetId: branch.id,
    title: `${branch.name} is paused: ${MISSED_ORDER_LIMIT} orders in a row were not answered`,
  });
}
