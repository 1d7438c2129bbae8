import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { type AppThunk, useAppDispatch } from '@/lib/store/store-hooks';

/**
 * Prefetches `records` one at a time while online. Android runs five requests per host, so more
 * would queue ahead of the user's own. Both arguments must be stable between renders.
 */
export function usePrefetch<Item>(
  records: Item[],
  prefetchRecord: (record: Item) => AppThunk<Promise<void>>,
): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  // A new list waits for the previous list's request, so that the request is not repeated.
  const queueRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!isOnline) return;
    let isStopped = false;
    queueRef.current = queueRef.current.then(async () => {
      for (const record of records) if (!isStopped) await dispatch(prefetchRecord(record));
    });
    return () => {
      isStopped = true;
    };
  }, [dispatch, isOnline, records, prefetchRecord]);
}
