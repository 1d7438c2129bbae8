import { reportEndpoints } from '@rumfa/contract/reports/endpoints';

import type { CacheTag } from '@/lib/store/cache-tags';
import { defineQuery } from '@/lib/store/define-query';

const REVENUE_TAGS: CacheTag[] = ['order', 'booking', 'payment', 'refund', 'delivery'];

export const useBranchRevenue = defineQuery(reportEndpoints.branchRevenue, REVENUE_TAGS);
export const useBusinessRevenue = defineQuery(reportEndpoints.businessRevenue, REVENUE_TAGS);
