import { z } from 'zod';

import { branchSchema, categorySchema } from '../businesses/schemas';
import { defineEndpoints } from '../core/endpoint';
import { pageOf, pageQuery } from '../core/paging';
import { newOrderSchema, orderSchema } from '../orders/schemas';
import { productQuery } from '../products/endpoints';
import { productSchema } from '../products/schemas';

const listingSchema = branchSchema
  .omit({ readinessItems: true, archived: true, pauseReason: true, openedAt: true })
  .extend({
    businessName: z.string(),
    category: categorySchema,
    description: z.string(),
    logoUrl: z.string().nullable(),
    takingOrders: z.boolean(),
  });
export type Listing = z.input<typeof listingSchema>;

// The timeline names members of staff, which is not the customer's business.
const customerOrderSchema = orderSchema.omit({ timeline: true });

export const marketplaceEndpoints = defineEndpoints({
  listingList: {
    method: 'GET',
    path: '/marketplace/branches',
    access: 'marketplace',
    summary: 'List the branches on the marketplace',
    query: pageQuery,
    response: pageOf(listingSchema),
  },
  listingDetail: {
    method: 'GET',
    path: '/marketplace/branches/:branchId',
    access: 'marketplace',
    summary: 'Read one branch',
    response: listingSchema,
  },
  listingProducts: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/products',
    access: 'marketplace',
    summary: "List or search a branch's catalogue",
    query: productQuery,
    response: pageOf(productSchema),
  },
  customerOrderPlace: {
    method: 'POST',
    path: '/marketplace/orders',
    access: 'marketplace',
    summary: 'Place an order, which then awaits payment',
    body: newOrderSchema,
    response: customerOrderSchema,
  },
  customerOrderDetail: {
    method: 'GET',
    path: '/marketplace/orders/:orderId',
    access: 'marketplace',
    summary: 'Read an order',
    response: customerOrderSchema,
  },
  customerOrderCancel: {
    method: 'POST',
    path: '/marketplace/orders/:orderId/cancel',
    access: 'marketplace',
    summary: 'Cancel an order that is still new, refunding any payment',
    response: customerOrderSchema,
  },
  checkoutOpen: {
    method: 'POST',
    path: '/marketplace/payments/:reference/checkout',
    access: 'marketplace',
    summary: 'Get the Paystack checkout link for a `paymentRef`',
    response: z.object({ checkoutUrl: z.string() }),
  },
});
