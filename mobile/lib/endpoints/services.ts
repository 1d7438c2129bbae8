import { serviceEndpoints } from '@rumfa/contract/services/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useServiceList = definePagedQuery(serviceEndpoints.serviceList, ['service'], {
  offlinePriority: 'high',
});
export const useServiceDetail = defineQuery(serviceEndpoints.serviceDetail, ['service']);
export const useServiceCreate = defineMutation(serviceEndpoints.serviceCreate, ['service']);
export const useServiceUpdate = defineMutation(serviceEndpoints.serviceUpdate, ['service']);
export const useServiceDelete = defineMutation(serviceEndpoints.serviceDelete, ['service']);
export const useResourceList = defineQuery(serviceEndpoints.resourceList, ['service']);
export const useResourceCreate = defineMutation(serviceEndpoints.resourceCreate, ['service']);
export const useResourceRename = defineMutation(serviceEndpoints.resourceRename, [
  'service',
  'booking',
]);
export const useResourceDelete = defineMutation(serviceEndpoints.resourceDelete, ['service']);
