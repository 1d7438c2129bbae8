import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { realPorts } from '@rumfa/server/adapters/real-ports';
import { compose, type RumfaServer } from '@rumfa/server/compose';
import { readSettings } from '@rumfa/server/platform/settings';
import type { PushMessage } from '@rumfa/server/ports/messaging';

import { createScratchDatabase } from './databases';
import { findFreePort } from './free-port';
import { localUrl } from './local-settings';
import { MovableClock } from './stand-ins/clock';
import { type StandIns, startStandIns } from './stand-ins/start';

/** The real server with its real adapters, talking to stand-ins, on a clock that can be moved. */
export interface Stack extends Omit<StandIns, 'environment'> {
  url: string;
  server: RumfaServer;
  clock: MovableClock;
  pushed: { deviceTokens: string[]; message: PushMessage }[];
  /** Moves the clock on, and runs every job that this makes due. */
  passTime(minutes: number): Promise<void>;
}

interface StackOptions {
  /** Settings on top of those that point at the stand-ins. */
  environment?: Record<string, string>;
  port?: number;
  paystackPort?: number;
  log?: RumfaServer['runtime']['log'];
}

/** Jobs run only through `passTime`, until the caller starts `server.jobs`. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const port = options.port ?? (await findFreePort());
  const url = localUrl(port);
  const clock = new MovableClock();
  const { environment, ...standIns } = await startStandIns(url, clock, options.paystackPort);
  const settings = readSettings({ ...environment, LOG_LEVEL: 'error', ...options.environment });
  const pushed: Stack['pushed'] = [];
  const server = await compose(
    settings,
    {
      ...realPorts(settings),
      clock,
      push: { send: async (deviceTokens, message) => void pushed.push({ deviceTokens, message }) },
    },
    options.log,
  );
  await server.http.listen({ host: settings.HOST, port });

  return {
    ...standIns,
    url,
    server,
    clock,
    pushed,
    passTime(minutes) {
      clock.advance(minutes);
      return server.jobs.catchUp();
    },
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}

/** A stack with a database and a media folder of its own, both removed when it stops. */
export async function startScratchStack(options: StackOptions = {}): Promise<Stack> {
  const database = await createScratchDatabase();
  const media = await mkdtemp(join(tmpdir(), 'rumfa-media-'));
  const environment = { DATABASE_URL: database.url, MEDIA_DIR: media, ...options.environment };
  const stack = await startStack({ ...options, environment });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await Promise.all([database.drop(), rm(media, { recursive: true })]);
    },
  };
}
