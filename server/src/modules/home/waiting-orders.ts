import type { Reader } from '../../platform/runtime';
import { listWorkplaces } from '../businesses/queries';
import { type OrderSummaryRow, SUMMARY_COLUMNS } from '../orders/queries';

/** The `limit` most urgent paid orders that await an answer in any branch of `userId`. */
export async function listWaitingOrders(
  reader: Reader,
  userId: string,
  limit: number,
): Promise<{ orders: OrderSummaryRow[]; totalCount: number }> {
  const branchIds = (await listWorkplaces(reader, userId)).map(({ branchId }) => branchId);
  if (branchIds.length === 0) return { orders: [], totalCount: 0 };
  const orders = await reader.db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS)
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .where('branchId', 'in', branchIds)
    .where('tab', '=', 'new')
    .where('paid', '=', true)
    .orderBy('sortAt')
    .orderBy('number')
    .limit(limit)
    .execute();
  return { orders, totalCount: orders[0]?.totalCount ?? 0 };
}
