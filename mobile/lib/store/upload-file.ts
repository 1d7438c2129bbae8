import {
  type AnswerOf,
  type Endpoint,
  type InputOf,
  pathFor,
  requestFor,
} from '@rumfa/contract/core/endpoint';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';

import {
  convertToRefusal,
  parseResponse,
  REQUEST_TIMEOUT_MS,
  type RequestResult,
} from '@/lib/backend/request-errors';
import type { UploadRequest } from '@/lib/ports/local-files';

import { sendRequest } from './send-request';
import type { AppThunk } from './store-hooks';

/** Longer than the request timeout, because progress counts bytes buffered, not bytes delivered. */
const STALL_TIMEOUT_MS = 4 * REQUEST_TIMEOUT_MS;

/** Posts a local file to a multipart endpoint. `data` is null when `signal` cancelled the upload. */
export function uploadFile<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { fileUri, signal, onProgress }: Omit<UploadRequest, 'url' | 'headers'>,
): AppThunk<Promise<RequestResult<AnswerOf<E> | null>>> {
  return sendRequest(async ({ backend, localFiles }, token) => {
    const controller = new AbortController();
    const abortAfterStall = debounce(() => controller.abort(), STALL_TIMEOUT_MS);

    // A suspended app receives no progress, so time in the background does not count as a stall.
    function restartStallTimer(): void {
      if (AppState.currentState === 'background') abortAfterStall.cancel();
      else abortAfterStall();
    }

    const appStateSubscription = AppState.addEventListener('change', restartStallTimer);
    signal.addEventListener('abort', () => controller.abort());
    restartStallTimer();
    try {
      const { status, body } = await localFiles.uploadFile({
        url: backend.baseUrl + pathFor(endpoint, input),
        headers: requestFor(endpoint, input, token).headers,
        fileUri,
        signal: controller.signal,
        onProgress(fraction) {
          restartStallTimer();
          onProgress(fraction);
        },
      });
      return parseResponse(status, body) as AnswerOf<E>;
    } catch (error) {
      if (signal.aborted) return null;
      throw convertToRefusal(error, controller.signal.aborted);
    } finally {
      appStateSubscription.remove();
      abortAfterStall.cancel();
    }
  });
}
