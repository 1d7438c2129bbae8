import { orderEndpoints } from '@rumfa/contract/orders/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useOrderList = definePagedQuery(orderEndpoints.orderList, ['order'], {
  offlinePriority: 'high',
});
export const useOrderDetail = defineQuery(orderEndpoints.orderDetail, ['order']);
export const useOrderAccept = defineMutation(orderEndpoints.orderAccept, ['order']);
export const useOrderReject = defineMutation(orderEndpoints.orderReject, ['order']);
export const useOrderReady = defineMutation(orderEndpoints.orderReady, ['order']);
export const useOrderDispatch = defineMutation(orderEndpoints.orderDispatch, ['order']);
export const useOrderComplete = defineMutation(orderEndpoints.orderComplete, ['order']);
export const useOrderExtend = defineMutation(orderEndpoints.orderExtend, ['order']);
export const useOrderAddressUpdate = defineMutation(orderEndpoints.orderAddressUpdate, ['order']);
export const useOrderItemRemove = defineMutation(orderEndpoints.orderItemRemove, [
  'order',
  'refund',
]);
export const useOrderCancel = defineMutation(orderEndpoints.orderCancel, [
  'order',
  'refund',
  'delivery',
]);
export const useOrderSearch = definePagedQuery(orderEndpoints.orderSearch, ['order']);
