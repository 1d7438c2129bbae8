import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';
import { useState } from 'react';

import { NO_RESPONSE_STATUS, type RequestError } from '@/lib/backend/request-errors';
import { showToast } from '@/lib/toast';

import { api, waitForRunningQueries } from './api';
import type { CacheTag } from './cache-tags';
import type { EndpointInput } from './fetch-and-cache';
import { sendRequest } from './send-request';
import { useAppDispatch } from './store-hooks';

export interface Mutation<Input, Data> {
  /**
   * Resolves after the invalidated queries have refetched, so the screen is current even after a
   * timeout. On failure it calls `onError`, which defaults to a toast, and resolves with null.
   */
  mutate(input: Input, onError?: (error: RequestError) => void): Promise<Data | null>;
  isPending: boolean;
}

export function showRequestError({ status, message }: RequestError): void {
  if (status === NO_RESPONSE_STATUS) {
    showToast(
      'caution',
      'The connection dropped before Rumfa answered. Check whether it went through before you try again.',
    );
  } else {
    // 409 means that someone else acted first, which is not the user's mistake.
    showToast(status === 409 ? 'caution' : 'bad', message);
  }
}

/** Returns the hook for an endpoint that changes the resources named in `tags`. */
export function defineMutation<E extends Endpoint>(
  endpoint: E,
  tags: CacheTag[],
): () => Mutation<InputOf<E>, AnswerOf<E>> {
  const { endpoints } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [endpoint.name]: build.mutation<unknown, EndpointInput>({
        query: (input) =>
          sendRequest(({ backend }, token) =>
            backend.callEndpoint<Endpoint>(endpoint, input, token),
          ),
        invalidatesTags: tags,
      }),
    }),
  });
  const { initiate } = endpoints[endpoint.name]!;

  return function useEndpointMutation() {
    const dispatch = useAppDispatch();
    const [isPending, setIsPending] = useState(false);

    async function mutate(
      input: InputOf<E>,
      onError = showRequestError,
    ): Promise<AnswerOf<E> | null> {
      setIsPending(true);
      const { data, error } = await dispatch(initiate(input, { track: false }));
      await dispatch(waitForRunningQueries(tags));
      setIsPending(false);
      if (!error) return data as AnswerOf<E>;
      onError(error as RequestError);
      return null;
    }

    return { mutate, isPending };
  };
}
