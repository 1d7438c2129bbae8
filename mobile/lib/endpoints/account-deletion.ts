import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const useAccountDeletionCheck = defineQuery(
  accountDeletionEndpoints.accountDeletionCheck,
  ['account', 'order', 'booking', 'refund', 'ad', 'wallet', 'payout'],
  { offlinePriority: 'none' },
);
export const useAccountDelete = defineMutation(accountDeletionEndpoints.accountDelete, ['account']);
