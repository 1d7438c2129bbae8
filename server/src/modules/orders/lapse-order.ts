import { ACCEPT_WINDOW_MINUTES } from '@rumfa/contract/orders/schemas';
import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import { transact } from '../../platform/runtime';
import { lockBranchAgainstWriters } from '../businesses/change-branch';
import { endWithRefund } from './end-order';
import { pauseAfterMissedOrders } from './pause-after-missed-orders';
import { lockOrder, readOrder } from './queries';
import type { OrderRow } from './tables';

export function hasLapsed(order: OrderRow, now: Date): boolean {
  return order.status === 'new' && order.acceptBy !== null && order.acceptBy <= now;
}

export const lapseOrderJob: Job = {
  name: 'lapse-order',
  isDeadline: true,
  due: (db, now) =>
    db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', sql.lit('new'))
      .where('acceptBy', '<=', now),
  run: (runtime, orderId) =>
    transact(runtime, async (tx) => {
      const { branchId } = await readOrder(tx, { orderId });
      // The branch lock also serialises simultaneous lapses, so each one counts those before it.
      const branch = await lockBranchAgainstWriters(tx, branchId);
      const order = await lockOrder(tx, { orderId });
      if (!hasLapsed(order, tx.now)) return;
      const reason = `Not accepted within ${ACCEPT_WINDOW_MINUTES} minutes`;
      await endWithRefund(tx, order, 'reject', { reason, by: null });
      await pauseAfterMissedOrders(tx, branch);
    }),
};
