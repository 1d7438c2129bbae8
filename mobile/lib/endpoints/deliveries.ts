import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const useDeliveryLatest = defineQuery(deliveryEndpoints.deliveryLatest, ['delivery']);
// No tags, so that a price does not change while the user reads it.
export const useDeliveryQuoteList = defineQuery(deliveryEndpoints.deliveryQuoteList, [], {
  offlinePriority: 'none',
});
export const useDeliveryPartnerRequest = defineMutation(deliveryEndpoints.deliveryPartnerRequest, [
  'delivery',
  'order',
]);
export const useDeliveryOwnRiderAssign = defineMutation(deliveryEndpoints.deliveryOwnRiderAssign, [
  'delivery',
  'order',
]);
export const useDeliveryCancel = defineMutation(deliveryEndpoints.deliveryCancel, [
  'delivery',
  'order',
]);
