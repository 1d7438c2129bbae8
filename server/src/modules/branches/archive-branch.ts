import { branchRefusal } from '@rumfa/contract/branches/schemas';
import { countOf } from '@rumfa/contract/core/words';
import { compact, sum } from 'es-toolkit';

import type { BranchMember } from '../../platform/callers';
import type { Tx } from '../../platform/runtime';
import { countUpcomingBookings } from '../bookings/queries';
import { lockBranch } from '../businesses/change-branch';
import { lockBusiness, lockTradingBusiness } from '../businesses/change-business';
import { listBranches } from '../businesses/queries';
import { setBranchArchived } from '../businesses/set-branch-archived';
import type { BranchRow } from '../businesses/tables';
import { countActiveOrders } from '../orders/queries';

export async function requireNoOutstandingWork(
  tx: Tx,
  { id: branchId, name }: BranchRow,
): Promise<void> {
  const orderCount = sum(Object.values(await countActiveOrders(tx, branchId)));
  const bookingCount = await countUpcomingBookings(tx, branchId);
  const outstandingWork = compact([
    orderCount > 0 && countOf(orderCount, 'active order'),
    bookingCount > 0 && countOf(bookingCount, 'open booking'),
  ]);
  if (outstandingWork.length === 0) return;
  throw branchRefusal(
    'work_outstanding',
    `${name} has ${outstandingWork.join(' and ')} to finish or cancel first.`,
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
