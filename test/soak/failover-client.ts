import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { Refusal } from '@rumfa/contract/core/refusal';
import { apiClient, type Call } from '@rumfa/dev/api-client';
import { sample } from 'es-toolkit';

import type { Cluster } from './cluster';

const RETRY_DELAY_MS = 50;
const RETRY_TIMEOUT_MS = MINUTE_MS;

/** Sends to a random process, and repeats the same request after a network error or a 5xx. */
export async function sendWithFailover<Result>(
  cluster: Cluster,
  sendRequest: (url: string) => Promise<Result>,
): Promise<Result> {
  const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
  while (true) {
    try {
      return await sendRequest(sample(cluster.urls));
    } catch (error) {
      const isClientError = error instanceof Refusal && error.status < 500;
      if (isClientError || Date.now() >= deadlineMs) throw error;
      cluster.counts.retries += 1;
      await delay(RETRY_DELAY_MS);
    }
  }
}

export function createFailoverClient(cluster: Cluster, token: string): Call {
  return (endpoint, input) =>
    sendWithFailover(cluster, (url) => apiClient(url, token)(endpoint, input));
}
