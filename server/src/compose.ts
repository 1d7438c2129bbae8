import { mkdir } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';
import { type Logger, pino } from 'pino';

import { modules } from './modules/all';
import { gatekeeper } from './modules/businesses/gatekeeper';
import { createBroadcaster } from './platform/broadcaster';
import { openDatabase, openPool } from './platform/database';
import { createHttpServer } from './platform/http';
import { createJobRunner, type JobRunner } from './platform/job-runner';
import { migrate } from './platform/migrate';
import { createRateLimiter } from './platform/rate-limit';
import type { Runtime } from './platform/runtime';
import type { Settings } from './platform/settings';
import { createSocketServer, serveSockets } from './platform/sockets';
import type { Ports } from './ports/ports';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

export interface RumfaServer {
  runtime: Runtime;
  http: FastifyInstance;
  jobs: JobRunner;
  stop(): Promise<void>;
}

/** Migrates the database and wires the server. The caller starts the jobs and listens. */
export async function compose(
  settings: Settings,
  ports: Ports,
  log: Logger = pino({ level: settings.LOG_LEVEL }),
): Promise<RumfaServer> {
  const pool = openPool(settings.DATABASE_URL, 20, log);
  const jobPool = openPool(settings.DATABASE_URL, 4, log);
  const relayPool = openPool(settings.DATABASE_URL, 2, log);
  const db = openDatabase(pool);
  await migrate(db, jobPool, MIGRATIONS, log);
  await mkdir(settings.MEDIA_DIR, { recursive: true });

  const sockets = createSocketServer(relayPool, log);
  const runtime: Runtime = {
    db,
    ports,
    settings,
    log,
    sockets,
    sendBroadcast: createBroadcaster(sockets),
    limiter: createRateLimiter(pool, settings.APP_SECRET),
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
      await Promise.all([http.close(), jobs.stop()]);
      ports.mailer.close();
      ports.sms?.close();
      await Promise.all([db.destroy(), jobPool.end(), relayPool.end()]);
    },
  };
}
