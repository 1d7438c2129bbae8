import { skipToken } from '@reduxjs/toolkit/query/react';
import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';

import type { RequestError } from '@/lib/backend/request-errors';

import { api } from './api';
import { type CacheTag, getProvidedTags } from './cache-tags';
import {
  type EndpointInput,
  fetchAndCache,
  isAccessError,
  type QueryOptions,
  useCachedResponse,
} from './fetch-and-cache';

export interface QueryState<Data> {
  /** The response for the current input, from the offline cache until the server responds. */
  data: Data | undefined;
  error: RequestError | undefined;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/**
 * Returns the hook for a GET endpoint. It refetches when a mutation or a socket event invalidates
 * one of `tags`. Passing null as the hook's input skips the request.
 */
export function defineQuery<E extends Endpoint>(
  endpoint: E,
  tags: CacheTag[],
  options: QueryOptions = {},
): (input: InputOf<E> | null) => QueryState<AnswerOf<E>> {
  const { endpoints } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [endpoint.name]: build.query<unknown, EndpointInput>({
        query: (input) => fetchAndCache(endpoint, input, options),
        providesTags: (_data, _error, input) => getProvidedTags(tags, input),
      }),
    }),
  });
  const { useQuery } = endpoints[endpoint.name]!;

  return function useEndpointQuery(input) {
    const result = useQuery(input ?? skipToken);
    const cachedData = useCachedResponse(endpoint, input);
    const error = result.error as RequestError | undefined;
    const data = isAccessError(error) ? undefined : (result.currentData ?? cachedData);
    return {
      data: data as AnswerOf<E> | undefined,
      error,
      isFetching: result.isFetching,
      refetch: result.refetch,
    };
  };
}
