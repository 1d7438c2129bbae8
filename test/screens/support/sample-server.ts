import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { pathFor, requestFor } from '@rumfa/contract/core/endpoint';

import { parseResponse } from '@/lib/backend/request-errors';
import type { Backend } from '@/lib/ports/backend';

/** Starts the real server with sample data in a child process. */
export async function startSampleServer() {
  const child = fork('test/routes/serve-route-sample.ts', { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [sample] = await Promise.race([once(child, 'message'), exit]);
  if (!sample?.apiUrl) throw new Error(`The sample server exited with code ${child.exitCode}.`);
  return {
    ...sample,
    async stopServer() {
      child.send('stop');
      await exit;
    },
  };
}

/** An API client over `node:http`, because the React Native presets have no working `fetch`. */
export class NodeBackend implements Backend {
  private responses: Promise<unknown>[] = [];
  baseUrl: string;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  getClockOffsetMs = () => 0;

  callEndpoint(endpoint, input, token) {
    const response = this.sendRequest(endpoint, input, token);
    this.responses.push(response);
    return response;
  }

  /** Returns the responses to the requests that were sent since the last call. */
  takeResponses() {
    return this.responses.splice(0);
  }

  private async sendRequest(endpoint, input, token) {
    const { body, ...options } = requestFor(endpoint, input, token);
    const request = createRequest(this.baseUrl + pathFor(endpoint, input), {
      ...options,
      agent: false,
    }).end(body);
    const [response] = await once(request, 'response');
    return parseResponse(response.statusCode, await readText(response));
  }
}
