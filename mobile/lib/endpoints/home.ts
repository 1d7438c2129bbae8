import { homeEndpoints } from '@rumfa/contract/home/endpoints';

import { defineQuery } from '@/lib/store/define-query';

export const useDashboard = defineQuery(
  homeEndpoints.dashboard,
  ['order', 'product', 'booking', 'payment', 'refund'],
  { offlinePriority: 'high' },
);
export const useWaitingOrderList = defineQuery(homeEndpoints.waitingOrderList, ['order']);
