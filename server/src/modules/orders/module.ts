import { orderEndpoints as endpoints } from '@rumfa/contract/orders/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { acceptOrder } from './accept-order';
import { completeOrder, dispatchOrder, markReady } from './advance-order';
import { endWithRefund } from './end-order';
import { lapseOrderJob } from './lapse-order';
import { listOrders, lockOrder, readOrder } from './queries';

export const orders: Module = {
  routes: [
    route(endpoints.orderList, ({ params, query }, runtime) =>
      listOrders(runtime, params.branchId, query),
    ),
    route(endpoints.orderDetail, ({ params }, runtime) => readOrder(runtime, params)),
    changeRoute(endpoints.orderAccept, ({ caller, params, body }, tx) =>
      acceptOrder(tx, params, body.prepMinutes, caller.userName),
    ),
    changeRoute(endpoints.orderReject, async ({ caller, params, body }, tx) =>
      endWithRefund(tx, await lockOrder(tx, params), 'reject', { ...body, by: caller.userName }),
    ),
    changeRoute(endpoints.orderReady, async ({ caller, params }, tx) =>
      markReady(tx, await lockOrder(tx, params), caller.userName),
    ),
    changeRoute(endpoints.orderDispatch, async ({ caller, params }, tx) =>
      dispatchOrder(tx, await lockOrder(tx, params), caller.userName),
    ),
    changeRoute(endpoints.orderComplete, async ({ caller, params }, tx) =>
      completeOrder(tx, await lockOrder(tx, params), caller.userName),
    ),
  ],
  jobs: [lapseOrderJob],
};
