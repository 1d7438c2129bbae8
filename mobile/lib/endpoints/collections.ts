import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useCollectionList = definePagedQuery(collectionEndpoints.collectionList, [
  'payment',
  'refund',
]);
export const useCollectionDetail = defineQuery(collectionEndpoints.collectionDetail, [
  'payment',
  'refund',
]);
export const useCollectionCreate = defineMutation(collectionEndpoints.collectionCreate, [
  'payment',
]);
export const useCollectionCancel = defineMutation(collectionEndpoints.collectionCancel, [
  'payment',
]);
