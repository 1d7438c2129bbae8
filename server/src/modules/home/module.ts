import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { can } from '@rumfa/contract/core/roles';
import { type Dashboard, homeEndpoints } from '@rumfa/contract/home/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import type { Runtime } from '../../platform/runtime';
import { countActiveOrders, listOrders } from '../orders/queries';
import { listLowStock, productsOf } from '../products/queries';

const MOST_ROWS = 3;

async function readToday(runtime: Runtime, branchId: string): Promise<Dashboard['today']> {
  const day = await runtime.db
    .selectFrom('revenueDays')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('day', '=', lagosDate(runtime.now()))
    .executeTakeFirst();
  if (!day) return { takingsKobo: 0, netKobo: 0, sales: 0 };
  const takingsKobo = day.grossKobo - day.refundsKobo;
  return {
    takingsKobo,
    netKobo: takingsKobo - day.serviceFeesKobo - day.riderChargesKobo,
    sales: day.sales,
  };
}

export const home: Module = {
  routes: [
    route(homeEndpoints.dashboard, async ({ caller: { branchId, role } }, runtime) => {
      const [today, orderCounts, newOrders, lowStock, anyProduct] = await Promise.all([
        can(role, 'revenue') ? readToday(runtime, branchId) : null,
        countActiveOrders(runtime, branchId),
        listOrders(runtime, branchId, { tab: 'new', limit: MOST_ROWS }),
        can(role, 'catalogue') ? listLowStock(runtime, branchId, MOST_ROWS) : [],
        productsOf(runtime, branchId)
          .clearSelect()
          .select('id')
          .orderBy('searchName')
          .limit(1)
          .executeTakeFirst(),
      ]);
      return {
        today,
        orderCounts,
        waitingOrders: newOrders.items.filter(({ paid }) => paid),
        hasProducts: anyProduct !== undefined,
        lowStock,
      };
    }),
  ],
};
