import { publicPageEndpoints } from '@rumfa/contract/public-pages/endpoints';

import { defineQuery } from '@/lib/store/define-query';

export const useBranchPageLink = defineQuery(publicPageEndpoints.branchPageLink, ['branch'], {
  offlinePriority: 'high',
});
