import { refundEndpoints as endpoints } from '@rumfa/contract/refunds/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { listRefunds, readPaymentRefunds } from './queries';
import { refundSale } from './refund-sale';
import { retryRefund } from './retry-refund';

export const refunds: Module = {
  routes: [
    route(endpoints.refundList, ({ params, query }, runtime) =>
      listRefunds(runtime, params.branchId, query),
    ),
    route(endpoints.paymentRefunds, ({ params }, runtime) => readPaymentRefunds(runtime, params)),
    changeRoute(endpoints.refundCreate, ({ caller, params, body }, tx) =>
      refundSale(tx, params, body, caller.userId),
    ),
    changeRoute(endpoints.refundRetry, ({ params }, tx) => retryRefund(tx, params)),
  ],
};
