import { once } from 'node:events';

import { accessChanged } from '@rumfa/contract/core/events';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { type Stack, startScratchStack } from '@rumfa/dev/stack';
import { sql } from 'kysely';
import { io } from 'socket.io-client';
import { afterAll, afterEach, beforeEach, expect, onTestFinished } from 'vitest';

/** A Monday, at 09:00 in Lagos. */
export const START = lagosInstant('2027-03-01', '09:00');

/** One server and database for a test file. Each test starts at `START`, with the clock frozen. */
export async function serverForTests(options?: Parameters<typeof startScratchStack>[0]) {
  const stack = await startScratchStack(options);
  stack.clock.freezeAt(START);
  beforeEach(() => {
    stack.clock.freezeAt(START);
    stack.paystack.outage = 'none';
    stack.paystack.account.webhookCopies = 1;
  });
  afterEach(async () => {
    const failed =
      await sql`select key, last_error from graphile_worker.jobs where last_error is not null`.execute(
        stack.server.runtime.db,
      );
    expect(failed.rows).toEqual([]);
  });
  afterAll(() => stack.stop());
  return stack;
}

/** Connects a socket and records what it hears. It closes when the test ends. */
export async function listenAs(stack: Pick<Stack, 'url'>, token: string, namespace = '') {
  const socket = io(stack.url + namespace, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await Promise.race([
    once(socket, namespace ? 'connect' : accessChanged.name),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return {
    socket,
    heard: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  };
}

/** Runs calls at once, and gives each one's outcome: `ok` or the refusal's code. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const settled = await Promise.allSettled(calls);
  return settled
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .sort();
}
