import { defineEndpoints } from '../core/endpoint';
import { revenueQuerySchema, revenueReportSchema } from './schemas';

const report = { method: 'GET', query: revenueQuerySchema, response: revenueReportSchema } as const;

export const reportEndpoints = defineEndpoints({
  branchRevenue: {
    ...report,
    path: '/branches/:branchId/revenue',
    access: 'revenue',
    summary: "Read one branch's revenue for a day, week or month",
  },
  businessRevenue: {
    ...report,
    path: '/businesses/:businessId/revenue',
    access: 'wallet',
    summary: 'Read the revenue of all branches, archived ones included',
  },
});
