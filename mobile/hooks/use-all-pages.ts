import { useEffect } from 'react';

import type { PagedQueryState } from '@/lib/store/define-paged-query';

/** Keeps fetching until `query` holds every page. For lists that are not shown by scrolling. */
export function useAllPages<Item>(query: PagedQueryState<Item>): PagedQueryState<Item> {
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const shouldFetch = hasNextPage && !isFetching && !error;
  const itemCount = query.data?.length;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage, itemCount]);

  return query;
}
