import { IN_PROGRESS_STATUSES, type Payout } from '@rumfa/contract/payouts/schemas';

import { usePayoutList } from '@/lib/endpoints/payouts';

import { useWorkplace } from './use-workplace';

/** Only one payout can be in progress, and it is the newest, so the first page always holds it. */
export function usePayoutInProgress(): Payout | undefined {
  const { businessId } = useWorkplace();
  const { data: payouts } = usePayoutList({ businessId, query: {} });
  return payouts?.find(({ status }) => IN_PROGRESS_STATUSES.includes(status));
}
