import { mkdir } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';
import { type Logger, pino } from 'pino';

import { modules } from './modules/all';
import { gatekeeper } from './modules/businesses/gatekeeper';
import { createBroadcaster } from './platform/broadcaster';
import { openDatabase } from './platform/database';
import { createHttpServer } from './platform/http';
import { createJobRunner, type JobRunner } from './platform/job-runner';
import { migrateDatabase } from './platform/migrate';
import { openServerPools } from './platform/pools';
import { createRateLimiter } from './platform/rate-limit';
import type { Runtime } from './platform/runtime';
import type { Settings } from './platform/settings';
import { createSocketServer, serveSockets } from './platform/sockets';
import type { Ports } from './ports/ports';

const MIGRATIONS = new URL('../migrations/', import.meta.url);
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RumfaServer {
  runtime: Runtime;
  http: FastifyInstance;
  jobs: JobRunner;
  stop(): Promise<void>;
}

/** Waits for requests in flight, but not for the keep-alive timeout of their connections. */
async function closeHttpServer(http: FastifyInstance): Promise<void> {
  const timer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await http.close().finally(() => clearInterval(timer));
}

/** Migrates the database and wires the server. The caller starts the jobs and listens. */
export async function compose(
  settings: Settings,
  ports: Ports,
  log: Logger = pino({ level: settings.LOG_LEVEL }),
): Promise<RumfaServer> {
  await migrateDatabase(settings.DATABASE_URL, MIGRATIONS, log);
  await mkdir(settings.MEDIA_DIR, { recursive: true });

  const { queryPool, jobPool, relayPool, closePools } = openServerPools(settings.DATABASE_URL, log);
  const sockets = createSocketServer(relayPool, log);
  const runtime: Runtime = {
    db: openDatabase(queryPool),
    pool: queryPool,
    ports,
    settings,
    log,
    sockets,
    sendBroadcast: createBroadcaster(sockets),
    limiter: createRateLimiter(queryPool, settings.APP_SECRET),
    now: () => ports.clock.now(),
  };
  const http = await createHttpServer(
    runtime,
    gatekeeper,
    modules.flatMap(({ routes = [] }) => routes),
  );
  const jobs = createJobRunner(
    runtime,
    jobPool,
    modules.flatMap((area) => area.jobs ?? []),
  );
  serveSockets(
    runtime,
    gatekeeper,
    modules.flatMap(({ socketHandlers = [] }) => socketHandlers),
  );
  runtime.sockets.attach(http.server);
  http.addHook('preClose', () => runtime.sockets.close());

  return {
    runtime,
    http,
    jobs,
    async stop() {
      await Promise.all([closeHttpServer(http), jobs.stop()]);
      ports.mailer.close();
      ports.sms?.close();
      await closePools();
    },
  };
}
