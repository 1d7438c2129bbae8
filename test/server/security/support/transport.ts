import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { type ParsedUrlQueryInput, stringify } from 'node:querystring';
import { text } from 'node:stream/consumers';

import { io } from 'socket.io-client';

/** Path parameters at the top level, as in the contract. `body` is also a socket event's payload. */
export interface RequestInput {
  [pathParameter: string]: unknown;
  query?: ParsedUrlQueryInput;
  body?: unknown;
  file?: Uint8Array | string;
}

export interface RawResponse {
  status: number;
  text: string;
}

export interface Payload {
  headers?: Record<string, string>;
  body?: Buffer | string;
}

/** Declares 10 MB and sends none of it, so a response proves that the server did not wait for the body. */
export const OVERSIZED_PAYLOAD: Payload = {
  headers: {
    'content-type': 'application/json',
    'content-length': '10000000',
    connection: 'close',
  },
};

const MULTIPART_BOUNDARY = 'test-boundary';
const agent = new Agent({ keepAlive: true, maxSockets: 8 });

/** Unlike `fetch`, it sends `path` and `headers` exactly as given. */
export async function sendHttp(
  serverUrl: string,
  { body, ...options }: Payload & { method: string; path: string },
): Promise<RawResponse> {
  const [response] = await once(
    createRequest(serverUrl, { ...options, agent }).end(body),
    'response',
  );
  return { status: response.statusCode, text: await text(response) };
}

/** An array in `input.query` becomes a repeated parameter. */
export function buildPath(pattern: string, input: RequestInput): string {
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(input[name])));
  return input.query ? `${path}?${stringify(input.query)}` : path;
}

export function createJsonPayload(json: string): Payload {
  return { headers: { 'content-type': 'application/json' }, body: json };
}

export function createUploadPayload(file: Uint8Array | string): Payload & { body: Buffer } {
  const partHeaders =
    'content-disposition: form-data; name="file"; filename="file"\r\ncontent-type: application/octet-stream';
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    body: Buffer.concat([
      Buffer.from(`--${MULTIPART_BOUNDARY}\r\n${partHeaders}\r\n\r\n`),
      Buffer.from(file),
      Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
    ]),
  };
}

/** Emits one event on a new socket. A handshake refused as `signed_out` is reported as status 401. */
export async function emitEvent(
  serverUrl: string,
  eventName: string,
  payload: unknown,
  token: string | null,
): Promise<RawResponse> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  try {
    const [error] = await Promise.race([once(socket, 'connect'), once(socket, 'connect_error')]);
    if (error?.data?.code === 'signed_out')
      return { status: 401, text: JSON.stringify(error.data) };
    if (error) throw error;
    const { status = 200, data, refusal } = await socket.emitWithAck(eventName, payload);
    return { status, text: JSON.stringify(refusal ?? data) };
  } finally {
    socket.close();
  }
}

/** Returns `200`, or a refusal's status and code, such as `403 not_allowed`. */
export function formatOutcome({ status, text }: RawResponse): string {
  return status === 200 ? '200' : `${status} ${JSON.parse(text).code}`;
}

/** Excludes 429, because a rate limit answers before the input is examined. */
export function isClientError({ status }: RawResponse): boolean {
  return status >= 400 && status < 500 && status !== 429;
}

export function isHandled(response: RawResponse): boolean {
  return response.status < 400 || isClientError(response);
}
