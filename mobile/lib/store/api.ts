import { type BaseQueryApi, createApi } from '@reduxjs/toolkit/query/react';

import type { RequestResult } from '@/lib/backend/request-errors';

import { CACHE_TAGS } from './cache-tags';
import type { AppDispatch, AppThunk } from './store-hooks';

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

export function waitForRunningQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}

export function refetchAllQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    return dispatch(waitForRunningQueries());
  };
}
