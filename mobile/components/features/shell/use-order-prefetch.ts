import { pathFor } from '@rumfa/contract/core/endpoint';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Order, OrderSummary } from '@rumfa/contract/orders/schemas';
import { useEffect, useMemo } from 'react';

import { useWorkplace } from '@/hooks/use-workplace';
import { useOrderList } from '@/lib/endpoints/orders';
import { fetchAndCache } from '@/lib/store/fetch-and-cache';
import { type AppThunk, useAppDispatch } from '@/lib/store/store-hooks';

import { usePrefetch } from './use-prefetch';

function prefetchOrderIfOutdated({
  branchId,
  id: orderId,
  version,
}: OrderSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const input = { branchId, orderId, query: {} };
    const cachedOrder = getState().offlineCache.entriesByPath[
      pathFor(orderEndpoints.orderDetail, input)
    ]?.data as Order | undefined;
    if (!cachedOrder || cachedOrder.version < version)
      await dispatch(fetchAndCache(orderEndpoints.orderDetail, input, {}));
  };
}

/** Keeps the order tabs and each active order in the offline cache, even if never opened. */
export function useOrderPrefetch(): void {
  const dispatch = useAppDispatch();
  const { branchId } = useWorkplace();
  const newOrders = useOrderList({ branchId, query: { tab: 'new' } }).data;
  const preparingOrders = useOrderList({ branchId, query: { tab: 'preparing' } }).data;
  const readyOrders = useOrderList({ branchId, query: { tab: 'ready' } }).data;
  const dispatchedOrders = useOrderList({ branchId, query: { tab: 'out_for_delivery' } }).data;
  const paidOrders = useMemo(
    () =>
      [newOrders, preparingOrders, readyOrders, dispatchedOrders]
        .flatMap((orders) => orders ?? [])
        .filter(({ paid }) => paid),
    [newOrders, preparingOrders, readyOrders, dispatchedOrders],
  );
  usePrefetch(paidOrders, prefetchOrderIfOutdated);

  // Done is the largest response and the least urgent, so it is fetched once instead of on every event.
  useEffect(() => {
    const input = { branchId, query: { tab: 'done' } };
    void dispatch(fetchAndCache(orderEndpoints.orderList, input, {}));
  }, [dispatch, branchId]);
}
