import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { requiredText } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import {
  deliveryAddressSchema,
  itemRemovalSchema,
  orderSchema,
  orderSummarySchema,
  prepMinutesSchema,
  reasonSchema,
} from './schemas';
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
  orderSearch: {
    method: 'GET',
    path: '/branches/:branchId/orders/search',
    access: 'orders',
    summary: "Find orders by number, or by the start of a customer's name, surname or phone",
    query: pageQuery.extend({ search: requiredText(80, 'Enter something to search for.') }),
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
  orderExtend: {
    ...action,
    path: '/branches/:branchId/orders/:orderId/extend',
    summary: 'Raise the total preparation time',
    body: z.object({ prepMinutes: prepMinutesSchema }),
  },
  orderAddressUpdate: {
    ...action,
    access: 'deliveryChange',
    path: '/branches/:branchId/orders/:orderId/address',
    summary: 'Correct the delivery address and instructions, until a rider is requested',
    body: deliveryAddressSchema,
  },
  orderItemRemove: {
    ...action,
    access: 'refund',
    path: '/branches/:branchId/orders/:orderId/remove-item',
    summary: 'Remove units of one item and refund them',
    body: itemRemovalSchema,
  },
  orderCancel: {
    ...action,
    access: 'refund',
    path: '/branches/:branchId/orders/:orderId/cancel',
    summary: 'Cancel an accepted order and its rider, and refund it',
    body: z.object({ reason: reasonSchema, restock: z.boolean() }),
  },
});
