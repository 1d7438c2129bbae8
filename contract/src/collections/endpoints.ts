import { defineEndpoints } from '../core/endpoint';
import { pageOf, pageQuery } from '../core/paging';
import { collectionSchema, counterCollectionSchema } from './schemas';

export const collectionEndpoints = defineEndpoints({
  collectionList: {
    method: 'GET',
    path: '/branches/:branchId/collections',
    access: 'collect',
    summary: 'List counter requests and paid QR payments, newest first',
    query: pageQuery,
    response: pageOf(collectionSchema),
  },
  collectionDetail: {
    method: 'GET',
    path: '/branches/:branchId/collections/:collectionId',
    access: 'collect',
    summary: 'Read a QR or counter payment',
    response: collectionSchema,
  },
  collectionCreate: {
    method: 'POST',
    path: '/branches/:branchId/collections',
    access: 'collect',
    summary: 'Ask for an amount at the counter',
    body: counterCollectionSchema,
    response: collectionSchema,
  },
  collectionCancel: {
    method: 'POST',
    path: '/branches/:branchId/collections/:collectionId/cancel',
    access: 'collect',
    summary: 'Cancel an unpaid request; money that still arrives for it is refunded',
    response: collectionSchema,
  },
});
