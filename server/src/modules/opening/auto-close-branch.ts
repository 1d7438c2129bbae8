import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Tables } from '../../platform/database';
import type { Job } from '../../platform/jobs';
import { transact } from '../../platform/runtime';
import { lockBranch } from '../businesses/change-branch';
import { selectActiveOrders } from '../orders/queries';
import { closeBranch } from './close-branch';

/** Open branches that are past their closing time and have no active order. */
function selectBranchesToClose(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'branches', { id: string }> {
  const activeOrders = selectActiveOrders({ db }, sql.ref('branches.id')).select('orders.id');
  return db
    .selectFrom('branches')
    .select('id')
    .where('status', '=', sql.lit('open'))
    .where('closesAt', '<=', now)
    .where((eb) => eb.not(eb.exists(activeOrders)));
}

export const autoCloseBranchJob: Job = {
  name: 'auto-close-branch',
  isDeadline: true,
  due: selectBranchesToClose,
  run: (runtime, branchId) =>
    transact(runtime, async (tx) => {
      await lockBranch(tx, branchId);
      const isStillDue = await selectBranchesToClose(tx.db, tx.now)
        .where('id', '=', branchId)
        .executeTakeFirst();
      if (isStillDue) await closeBranch(tx, branchId);
    }),
};
