import {
  type AnswerOf,
  type Endpoint,
  type InputOf,
  pathFor,
  requestFor,
} from '@rumfa/contract/core/endpoint';
import { Refusal, refusalSchema } from '@rumfa/contract/core/refusal';

export type Call = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<AnswerOf<E>>;

/** Calls contract endpoints over HTTP, throwing a `Refusal` when the server says no. */
export function apiClient(baseUrl: string, token: string | null = null): Call {
  return async <E extends Endpoint>(endpoint: E, input: InputOf<E>) => {
    const response = await fetch(
      baseUrl + pathFor(endpoint, input),
      requestFor(endpoint, input, token),
    );
    const answer = await response.json();
    if (!response.ok) throw new Refusal(response.status, refusalSchema.parse(answer));
    return answer as AnswerOf<E>;
  };
}
