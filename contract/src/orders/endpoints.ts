import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { pageOf, pageQuery } from '../core/paging';
import { orderSchema, orderSummarySchema, prepMinutesSchema, reasonSchema } from './schemas';
import { orderTabSchema } from './status';

const action = { method: 'POST', access: 'orders', response: orderSchema } as const;

export const orderEndpoints = defineEndpoints({
  orderList: {
    method: 'GET',
    path: '/branches/:branchId/orders',
    access: 'orders',
    summary: 'List one tab of orders: the most pressing first, or for Done the newest',
    query: pageQuery.extend({ tab: orderTabSchema }),
    response: pageOf(orderSummarySchema),
  },
  orderDetail: {
    method: 'GET',
    path: '/branches/:branchId/orders/:orderId',
    access: 'orders',
    summary: 'Read an order with its timeline',
    response: orderSchema,
  },
  orderAccept: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/accept',
    summary: 'Accept a paid order and take its stock',
    body: z.object({ prepMinutes: prepMinutesSchema }),
  },
  orderReject: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/reject',
    summary: 'Reject a new order and refund it',
    body: z.object({ reason: reasonSchema }),
  },
  orderReady: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/ready',
    summary: 'Mark an order as ready',
  },
  orderDispatch: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/dispatch',
    summary: 'Mark a ready delivery order as on its way',
  },
  orderComplete: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/complete',
    summary: 'Complete an order; its money clears 24 hours later',
  },
});
