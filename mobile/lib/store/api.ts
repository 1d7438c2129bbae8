import { type BaseQueryApi, createApi } from '@reduxjs/toolkit/query/react';

import type { RequestResult } from '@/lib/backend/request-errors';

import { CACHE_TAGS, type CacheTag } from './cache-tags';
import type { AppDispatch, AppThunk, RootState } from './store-hooks';

const FRESH_FOR_SECONDS = 10;

function dispatchRequest(
  request: AppThunk<Promise<RequestResult<unknown>>>,
  { dispatch }: BaseQueryApi,
): Promise<RequestResult<unknown>> {
  return (dispatch as AppDispatch)(request);
}

/** `defineQuery`, `definePagedQuery` and `defineMutation` inject the endpoints. */
export const api = createApi({
  baseQuery: dispatchRequest,
  tagTypes: CACHE_TAGS,
  refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  // By default every refetch waits for all running requests, so an upload would delay a new order.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type ApiState = Parameters<typeof api.util.selectInvalidatedBy>[0];

/** Resolves when the running queries that provide one of `tags` have settled. */
export function waitForRunningQueries(tags: CacheTag[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const cacheKeys = api.util
      .selectInvalidatedBy(getState() as RootState & ApiState, tags)
      .map(({ queryCacheKey }) => queryCacheKey);
    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    return Promise.all(
      runningQueries.filter(({ queryCacheKey }) => cacheKeys.includes(queryCacheKey)),
    );
  };
}

export function refetchAllQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    return dispatch(waitForRunningQueries([...CACHE_TAGS]));
  };
}
