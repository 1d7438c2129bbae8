import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const useAccountDetail = defineQuery(
  businessEndpoints.accountDetail,
  ['account', 'branch'],
  { offlinePriority: 'high' },
);
export const useBranchDetail = defineQuery(businessEndpoints.branchDetail, ['branch'], {
  offlinePriority: 'high',
});
export const useBusinessDetail = defineQuery(businessEndpoints.businessDetail, ['branch']);
export const useBusinessUpdate = defineMutation(businessEndpoints.businessUpdate, ['branch']);
export const useBranchUpdate = defineMutation(businessEndpoints.branchUpdate, [
  'branch',
  'booking',
]);
export const useBusinessCreate = defineMutation(businessEndpoints.businessCreate, ['account']);
export const useBranchVisit = defineMutation(businessEndpoints.branchVisit, []);
