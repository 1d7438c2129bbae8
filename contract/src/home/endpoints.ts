import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import { orderSummarySchema } from '../orders/schemas';
import { orderTabSchema } from '../orders/status';

const dashboardSchema = z.object({
  today: z
    .object({ takingsKobo: z.int(), netKobo: z.int(), sales: z.int() })
    .nullable()
    .describe('Empty for staff, who do not see revenue'),
  orderCounts: z.record(orderTabSchema.exclude(['done']), z.int()).describe('Paid orders by tab'),
  waitingOrders: z.array(orderSummarySchema).describe('The most urgent paid orders to answer'),
  hasProducts: z.boolean(),
  lowStock: z.array(z.object({ id, name: z.string(), left: z.int() })),
});
export type Dashboard = z.input<typeof dashboardSchema>;

export const homeEndpoints = defineEndpoints({
  dashboard: {
    method: 'GET',
    path: '/branches/:branchId/dashboard',
    access: 'branchView',
    summary: "Today's figures and what needs attention",
    response: dashboardSchema,
  },
  waitingOrderList: {
    method: 'GET',
    path: '/me/waiting-orders',
    access: 'user',
    summary: "List the most urgent paid orders that await an answer in any of the user's branches",
    response: z.object({ orders: z.array(orderSummarySchema), totalCount: z.int() }),
  },
});
