import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';

import type { CacheTag } from '@/lib/store/cache-tags';
import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

/** A change to any of these resources can post to the ledger. */
const LEDGER_TAGS: CacheTag[] = [
  'wallet',
  'payout',
  'refund',
  'order',
  'booking',
  'payment',
  'delivery',
  'ad',
];

export const useWalletSummary = defineQuery(walletEndpoints.walletSummary, LEDGER_TAGS);
export const useWalletTxnList = definePagedQuery(walletEndpoints.walletTxnList, LEDGER_TAGS);
export const useSaleBreakdown = defineQuery(walletEndpoints.saleBreakdown, LEDGER_TAGS);
export const useStatementSummary = defineQuery(walletEndpoints.statementSummary, LEDGER_TAGS);
/** A mutation hook, because the document is fetched on a press and must not be cached. */
export const useStatementDocument = defineMutation(walletEndpoints.statementDocument, []);
