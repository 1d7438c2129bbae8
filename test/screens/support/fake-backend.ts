import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';
import { refusal } from '@rumfa/contract/core/refusal';

import { createNetworkError } from '@/lib/backend/request-errors';
import type { Backend } from '@/lib/ports/backend';

/** An in-memory API client. It returns canned responses and implements no business rule. */
export class FakeBackend implements Backend {
  baseUrl = 'https://rumfa.test';
  isReachable = true;
  private handlers = new Map<string, (input) => unknown>();
  private requests: { endpointName: string; input: unknown }[] = [];

  getClockOffsetMs = () => 0;

  /** `response` is a value, or a function that returns one or throws a `Refusal`. */
  setResponse<E extends Endpoint>(
    endpoint: E,
    response: AnswerOf<E> | ((input: InputOf<E>) => AnswerOf<E>),
  ) {
    this.handlers.set(endpoint.name, response instanceof Function ? response : () => response);
  }

  getRequests(endpoint: Endpoint) {
    return this.requests
      .filter(({ endpointName }) => endpointName === endpoint.name)
      .map(({ input }) => input);
  }

  async callEndpoint(endpoint, input) {
    if (!this.isReachable) throw createNetworkError();
    this.requests.push({ endpointName: endpoint.name, input });
    const handler = this.handlers.get(endpoint.name);
    if (!handler) throw refusal('server_fault', `No response is set for ${endpoint.name}.`);
    return JSON.parse(JSON.stringify(await handler(input)));
  }
}
