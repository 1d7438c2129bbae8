import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import {
  customerDeliverySchema,
  deliveryQuoteSchema,
  deliverySchema,
  ownRiderSchema,
} from './schemas';

export const deliveryEndpoints = defineEndpoints({
  deliveryLatest: {
    method: 'GET',
    path: '/branches/:branchId/orders/:orderId/delivery',
    access: 'orders',
    summary: "Read an order's latest delivery",
    response: z.object({ delivery: deliverySchema.nullable() }),
  },
  deliveryQuoteList: {
    method: 'GET',
    path: '/branches/:branchId/orders/:orderId/delivery-quotes',
    access: 'orders',
    summary: 'Ask every delivery partner for a quote; the cheapest comes first',
    response: z.object({
      quotes: z.array(deliveryQuoteSchema),
      unavailablePartners: z.array(
        z.object({ partnerId: z.string(), partnerName: z.string(), reason: z.string() }),
      ),
    }),
  },
  deliveryPartnerRequest: {
    method: 'POST',
    path: '/branches/:branchId/orders/:orderId/deliveries/partner',
    access: 'orders',
    summary: 'Request a rider from a partner, with its quote unchanged',
    body: z.object({ id, quote: deliveryQuoteSchema }),
    response: deliverySchema,
  },
  deliveryOwnRiderAssign: {
    method: 'POST',
    path: '/branches/:branchId/orders/:orderId/deliveries/own-rider',
    access: 'orders',
    summary: "Assign the branch's own rider and create the rider's link",
    body: ownRiderSchema.extend({ id }),
    response: deliverySchema,
  },
  deliveryCancel: {
    method: 'POST',
    path: '/branches/:branchId/orders/:orderId/deliveries/:deliveryId/cancel',
    access: 'deliveryChange',
    summary: 'Cancel a delivery, unless its partner refuses',
    query: z.object({
      force: z.stringbool().optional().describe('Ends the delivery even if its partner refuses'),
    }),
    response: deliverySchema,
  },
  customerDeliveryLatest: {
    method: 'GET',
    path: '/marketplace/orders/:orderId/delivery',
    access: 'marketplace',
    summary: "Read an order's latest delivery with the rider's position",
    response: z.object({ delivery: customerDeliverySchema.nullable() }),
  },
});
