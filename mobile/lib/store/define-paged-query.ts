import { skipToken } from '@reduxjs/toolkit/query/react';
import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';
import type { Paged } from '@rumfa/contract/core/paging';
import { useMemo } from 'react';

import type { RequestError } from '@/lib/backend/request-errors';

import { api } from './api';
import { type CacheTag, getProvidedTags } from './cache-tags';
import type { QueryState } from './define-query';
import {
  type EndpointInput,
  fetchAndCache,
  isAccessError,
  type QueryOptions,
  useCachedResponse,
} from './fetch-and-cache';

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  fetchNextPage(): void;
}

type PageItem<E extends Endpoint> = AnswerOf<E> extends Paged<infer Item> ? Item : never;

/** Like `defineQuery`, for an endpoint with cursor pagination. `data` holds the items of all loaded pages. */
export function definePagedQuery<E extends Endpoint>(
  endpoint: E,
  tags: CacheTag[],
  options: QueryOptions = {},
): (input: InputOf<E> | null) => PagedQueryState<PageItem<E>> {
  const { endpoints } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [endpoint.name]: build.infiniteQuery<Paged<unknown>, EndpointInput, string>({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
        query: ({ queryArg: input, pageParam }) =>
          fetchAndCache(
            endpoint,
            { ...input, query: { ...input.query, cursor: pageParam || undefined } },
            options,
          ),
        providesTags: (_data, _error, input) => getProvidedTags(tags, input),
      }),
    }),
  });
  const { useInfiniteQuery } = endpoints[endpoint.name]!;

  return function useEndpointPages(input) {
    const result = useInfiniteQuery(input ?? skipToken);
    const cachedPage = useCachedResponse(endpoint, input) as Paged<unknown> | undefined;
    const pages = result.currentData?.pages;
    // Every refetch replaces `cachedPage`, while `pages` changes only with its content.
    const loadedItems = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
    const items = loadedItems ?? cachedPage?.items;
    const error = result.error as RequestError | undefined;
    return {
      data: isAccessError(error) ? undefined : (items as PageItem<E>[] | undefined),
      error,
      isFetching: result.isFetching,
      refetch: result.refetch,
      hasNextPage: result.hasNextPage,
      fetchNextPage: result.fetchNextPage,
    };
  };
}
