import {
  type AnswerOf,
  type Endpoint,
  type InputOf,
  pathFor,
  requestFor,
} from '@rumfa/contract/core/endpoint';
import { Refusal, refusalSchema } from '@rumfa/contract/core/refusal';

export type Call = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<AnswerOf<E>>;

/** Returns the JSON body, or throws it as a `Refusal` when the status is an error. */
export async function readResponse(response: Response): Promise<unknown> {
  const body = await response.json();
  if (!response.ok) throw new Refusal(response.status, refusalSchema.parse(body));
  return body;
}

/** Calls contract endpoints over HTTP. */
export function apiClient(
  baseUrl: string,
  token: string | null = null,
  extraHeaders: Record<string, string> = {},
): Call {
  return async <E extends Endpoint>(endpoint: E, input: InputOf<E>) => {
    const request = requestFor(endpoint, input, token);
    const response = await fetch(baseUrl + pathFor(endpoint, input), {
      ...request,
      headers: { ...request.headers, ...extraHeaders },
    });
    return (await readResponse(response)) as AnswerOf<E>;
  };
}
