import { addMinutes, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { ACCEPT_WINDOW_MINUTES, type OrderSummary } from '@rumfa/contract/orders/schemas';

import { useServerTime } from '@/hooks/use-server-time';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';
import { useDashboard, useWaitingOrderList } from '@/lib/endpoints/home';

const DEADLINE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Another branch's own staff get this long to answer before its order rings on this device. */
const OTHER_BRANCH_RING_DELAY_MINUTES = 1;

interface WaitingOrder {
  order: OrderSummary | undefined;
  otherOrderCount: number;
  shouldRing: boolean;
}

function hasWaitedMinutes({ acceptBy }: OrderSummary, minutes: number, now: number): boolean {
  return (
    acceptBy !== null && addMinutes(acceptBy, minutes - ACCEPT_WINDOW_MINUTES).getTime() <= now
  );
}

/** The most urgent paid order of the selected branch, or else of the user's other branches. */
export function useWaitingOrder(): WaitingOrder {
  const { branchId } = useWorkplace();
  const hasOtherBranches = useAccount().workplaces.length > 1;
  const now = useServerTime(DEADLINE_CHECK_INTERVAL_MS);
  const dashboard = useDashboard({ branchId }).data;
  const allBranches = useWaitingOrderList(hasOtherBranches ? {} : null).data;

  const order = [...(dashboard?.waitingOrders ?? []), ...(allBranches?.orders ?? [])].find(
    (candidate) => !hasWaitedMinutes(candidate, ACCEPT_WINDOW_MINUTES, now),
  );
  const totalCount = allBranches?.totalCount ?? dashboard?.orderCounts.new ?? 0;
  return {
    order,
    otherOrderCount: totalCount - 1,
    shouldRing:
      order !== undefined &&
      (order.branchId === branchId ||
        hasWaitedMinutes(order, OTHER_BRANCH_RING_DELAY_MINUTES, now)),
  };
}
