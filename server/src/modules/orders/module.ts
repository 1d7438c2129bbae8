import { orderEndpoints as endpoints } from '@rumfa/contract/orders/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { acceptOrder } from './accept-order';
import { completeOrder, dispatchOrder, markReady } from './advance-order';
import { cancelAcceptedOrder } from './cancel-order';
import { escalateOrderJob } from './escalate-order';
import { extendPrepTime } from './extend-prep-time';
import { lapseOrderJob } from './lapse-order';
import { listOrders, lockOrder, readOrder } from './queries';
import { rejectOrder } from './reject-order';
import { removeItem } from './remove-item';
import { searchOrders } from './search-orders';
import { updateAddress } from './update-address';

export const orders: Module = {
  routes: [
    route(endpoints.orderList, ({ params, query }, runtime) =>
      listOrders(runtime, params.branchId, query),
    ),
    route(endpoints.orderDetail, ({ params }, runtime) => readOrder(runtime, params)),
    changeRoute(endpoints.orderAccept, ({ caller, params, body }, tx) =>
      acceptOrder(tx, params, body.prepMinutes, caller.userName),
    ),
    changeRoute(endpoints.orderReject, ({ caller, params, body }, tx) =>
      rejectOrder(tx, params, body.reason, caller.userName),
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
    route(endpoints.orderSearch, ({ params, query }, runtime) =>
      searchOrders(runtime, params.branchId, query),
    ),
    changeRoute(endpoints.orderExtend, async ({ caller, params, body }, tx) =>
      extendPrepTime(tx, await lockOrder(tx, params), body.prepMinutes, caller.userName),
    ),
    changeRoute(endpoints.orderAddressUpdate, async ({ caller, params, body }, tx) =>
      updateAddress(tx, await lockOrder(tx, params), body, caller.userName),
    ),
    changeRoute(endpoints.orderItemRemove, async ({ caller, params, body }, tx) =>
      removeItem(tx, await lockOrder(tx, params), body, caller.userName),
    ),
    changeRoute(endpoints.orderCancel, async ({ caller, params, body }, tx) =>
      cancelAcceptedOrder(tx, await lockOrder(tx, params), body, caller.userName),
    ),
  ],
  jobs: [lapseOrderJob, escalateOrderJob],
};
