import { type Endpoint, pathFor } from '@rumfa/contract/core/endpoint';

import type { RequestError, RequestResult } from '@/lib/backend/request-errors';

import { type CachePriority, cacheResponse, evictResponse } from './offline-cache-slice';
import { sendRequest } from './send-request';
import { type AppThunk, useAppSelector } from './store-hooks';

/** The input of any endpoint: path parameters, with `query` where the endpoint declares one. */
export type EndpointInput = { query?: Record<string, unknown> };

export interface QueryOptions {
  /** Use `none` for a response that misleads once stale, such as a quote. The default is `normal`. */
  offlinePriority?: CachePriority | 'none';
}

/** True when the resource was deleted or the user lost access, so older data must not be shown. */
export function isAccessError(error: RequestError | undefined): boolean {
  return error?.status === 403 || error?.status === 404;
}

export function fetchAndCache(
  endpoint: Endpoint,
  input: EndpointInput,
  { offlinePriority = 'normal' }: QueryOptions,
): AppThunk<Promise<RequestResult<unknown>>> {
  return async (dispatch, getState, { backend }) => {
    const requestToken = getState().session.token;
    const result = await dispatch(
      sendRequest((_ports, token) => backend.callEndpoint(endpoint, input, token)),
    );
    // A response that outlives its session must not enter the next user's cache.
    if (requestToken !== getState().session.token) return result;

    const path = pathFor(endpoint, input);
    const isCacheable = offlinePriority !== 'none' && !input.query?.cursor && !input.query?.search;
    if (isAccessError(result.error)) dispatch(evictResponse(path));
    if (isCacheable && !result.error) {
      dispatch(
        cacheResponse({
          path,
          data: result.data,
          priority: offlinePriority,
          fetchedAt: Date.now() + backend.getClockOffsetMs(),
        }),
      );
    }
    return result;
  };
}

export function useCachedResponse(endpoint: Endpoint, input: EndpointInput | null): unknown {
  const path = input && pathFor(endpoint, input);
  return useAppSelector((state) =>
    path ? state.offlineCache.entriesByPath[path]?.data : undefined,
  );
}
