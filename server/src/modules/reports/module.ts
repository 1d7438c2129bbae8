import { reportEndpoints as endpoints } from '@rumfa/contract/reports/endpoints';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { rollUpItemSalesJob } from './best-sellers';
import { readRevenueReport } from './revenue';

export const reports: Module = {
  routes: [
    route(endpoints.branchRevenue, ({ caller: { businessId, branchId }, query }, runtime) =>
      readRevenueReport(runtime, { businessId, branchId }, query),
    ),
    route(endpoints.businessRevenue, ({ caller: { businessId }, query }, runtime) =>
      readRevenueReport(runtime, { businessId }, query),
    ),
  ],
  jobs: [rollUpItemSalesJob],
};
