import { pathFor } from '@rumfa/contract/core/endpoint';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Order, OrderSummary } from '@rumfa/contract/orders/schemas';
import type { OrderTab } from '@rumfa/contract/orders/status';
import { useEffect } from 'react';

import { useWorkplace } from '@/hooks/use-workplace';
import { useOrderList } from '@/lib/endpoints/orders';
import { fetchAndCache } from '@/lib/store/fetch-and-cache';
import { type AppThunk, useAppDispatch } from '@/lib/store/store-hooks';

function prefetchOrderIfOutdated({ branchId, id: orderId, version }: OrderSummary): AppThunk {
  return (dispatch, getState) => {
    const input = { branchId, orderId, query: {} };
    const cachedOrder = getState().offlineCache.entriesByPath[
      pathFor(orderEndpoints.orderDetail, input)
    ]?.data as Order | undefined;
    if (!cachedOrder || cachedOrder.version < version)
      void dispatch(fetchAndCache(orderEndpoints.orderDetail, input, {}));
  };
}

function useActiveTabPrefetch(branchId: string, tab: OrderTab): void {
  const dispatch = useAppDispatch();
  const orders = useOrderList({ branchId, query: { tab } }).data;

  useEffect(() => {
    for (const order of orders ?? []) if (order.paid) dispatch(prefetchOrderIfOutdated(order));
  }, [dispatch, orders]);
}

/** Keeps the order tabs and each active order in the offline cache, even if never opened. */
export function useOrderPrefetch(): void {
  const dispatch = useAppDispatch();
  const { branchId } = useWorkplace();
  useActiveTabPrefetch(branchId, 'new');
  useActiveTabPrefetch(branchId, 'preparing');
  useActiveTabPrefetch(branchId, 'ready');
  useActiveTabPrefetch(branchId, 'out_for_delivery');

  // Done is the largest response and the least urgent, so it is fetched once instead of on every event.
  useEffect(() => {
    const input = { branchId, query: { tab: 'done' } };
    void dispatch(fetchAndCache(orderEndpoints.orderList, input, {}));
  }, [dispatch, branchId]);
}
