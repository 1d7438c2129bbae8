import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';

export interface Backend {
  /** Has no trailing slash. Media URLs in responses are relative to it. */
  baseUrl: string;
  /** Rejects with a `Refusal`, whose status is 0 when no response arrived. */
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    token: string | null,
  ): Promise<AnswerOf<E>>;
  /** The server's clock minus the device's, measured on the last response. */
  getClockOffsetMs(): number;
}
