import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { Refusal, type RefusalBody, refusalSchema } from '@rumfa/contract/core/refusal';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The status of a request that got no response, so its outcome on the server is unknown. */
export const NO_RESPONSE_STATUS = 0;

/** A `Refusal` as plain data, which the store can hold. */
export interface RequestError extends RefusalBody {
  status: number;
}

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

export function createNetworkError(): Refusal {
  return new Refusal(NO_RESPONSE_STATUS, {
    code: 'network_error',
    message: 'We could not reach Rumfa. Check your connection and try again.',
  });
}

export function createTimeoutError(): Refusal {
  return new Refusal(NO_RESPONSE_STATUS, {
    code: 'timeout',
    message: 'The network is too slow right now. Try again.',
  });
}

/** Returns the JSON in `body`, or throws it as a `Refusal` when `status` is an error. */
export function parseResponse(status: number, body: string): unknown {
  const json: unknown = JSON.parse(body);
  if (status >= 400) throw new Refusal(status, refusalSchema.parse(json));
  return json;
}

/** An error that is not a `Refusal` came from the transport, a proxy or a captive portal. */
export function convertToRefusal(error: unknown, hasTimedOut: boolean): Refusal {
  if (error instanceof Refusal) return error;
  return hasTimedOut ? createTimeoutError() : createNetworkError();
}
