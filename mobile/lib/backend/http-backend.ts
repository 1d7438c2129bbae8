import {
  type AnswerOf,
  type Endpoint,
  type InputOf,
  pathFor,
  requestFor,
} from '@rumfa/contract/core/endpoint';

import type { Backend } from '@/lib/ports/backend';

import { convertToRefusal, parseResponse, REQUEST_TIMEOUT_MS } from './request-errors';

export function createHttpBackend(baseUrl: string): Backend {
  let clockOffsetMs = 0;

  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    token: string | null,
  ): Promise<AnswerOf<E>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(baseUrl + pathFor(endpoint, input), {
        ...requestFor(endpoint, input, token),
        signal: controller.signal,
      });
      const serverTime = response.headers.get('x-server-time');
      if (serverTime) clockOffsetMs = Number(serverTime) - Date.now();
      return parseResponse(response.status, await response.text()) as AnswerOf<E>;
    } catch (error) {
      throw convertToRefusal(error, controller.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
  }

  return { baseUrl, callEndpoint, getClockOffsetMs: () => clockOffsetMs };
}
