import { payoutEndpoints } from '@rumfa/contract/payouts/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useBankList = defineQuery(payoutEndpoints.bankList, []);
export const useBankAccountResolve = defineQuery(payoutEndpoints.bankAccountResolve, [], {
  offlinePriority: 'none',
});
export const useBankAccountList = defineQuery(payoutEndpoints.bankAccountList, ['payout']);
export const useBankAccountCreate = defineMutation(payoutEndpoints.bankAccountCreate, ['payout']);
export const useBankAccountDelete = defineMutation(payoutEndpoints.bankAccountDelete, ['payout']);
export const usePayoutList = definePagedQuery(payoutEndpoints.payoutList, ['payout']);
export const usePayoutDetail = defineQuery(payoutEndpoints.payoutDetail, ['payout']);
export const usePayoutCreate = defineMutation(payoutEndpoints.payoutCreate, [
  'payout',
  'wallet',
  'branch',
]);
