import { can } from '@rumfa/contract/core/roles';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { countActiveOrders, listOrders } from '../orders/queries';
import { listLowStock, productsOf } from '../products/queries';
import { readTodayRevenue } from '../reports/revenue';
import { listWaitingOrders } from './waiting-orders';

const MOST_ROWS = 3;

export const home: Module = {
  routes: [
    route(homeEndpoints.dashboard, async ({ caller: { businessId, branchId, role } }, runtime) => {
      const [today, orderCounts, newOrders, lowStock, anyProduct] = await Promise.all([
        can(role, 'revenue') ? readTodayRevenue(runtime, { businessId, branchId }) : null,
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
    route(homeEndpoints.waitingOrderList, ({ caller }, runtime) =>
      listWaitingOrders(runtime, caller.userId, MOST_ROWS),
    ),
  ],
};
