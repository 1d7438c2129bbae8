import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useRefundList = definePagedQuery(refundEndpoints.refundList, ['refund']);
export const usePaymentRefunds = defineQuery(refundEndpoints.paymentRefunds, [
  'refund',
  'order',
  'booking',
  'payment',
]);
export const useRefundCreate = defineMutation(refundEndpoints.refundCreate, ['refund', 'wallet']);
export const useRefundRetry = defineMutation(refundEndpoints.refundRetry, ['refund']);
