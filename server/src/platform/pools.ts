import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import type pg from 'pg';
import type { Logger } from 'pino';

import { openPool } from './database';

/** These bound how long a slow query or a frozen process can hold row locks. */
const SESSION_TIMEOUTS = {
  statement_timeout: MINUTE_MS,
  idle_in_transaction_session_timeout: MINUTE_MS,
};
const RELEASE_INTERVAL_MS = 100;

interface ServerPools {
  /** For the queries of routes and jobs. */
  queryPool: pg.Pool;
  /** For graphile-worker. Each of its two runners keeps one connection for LISTEN. */
  jobPool: pg.Pool;
  /** For the socket adapter, which keeps one connection for LISTEN. */
  relayPool: pg.Pool;
  closePools(): Promise<unknown>;
}

/**
 * The socket adapter never releases its LISTEN client if the connection is lost, or if the adapter
 * closes while it connects. This releases such clients, and returns a function that closes `pool`.
 */
function manageRelayClients(pool: pg.Pool): () => Promise<void> {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );

  function releaseListenClients(): void {
    for (const client of acquiredClients) {
      // The adapter's `end` listener would reconnect.
      if (client.listenerCount('notification') > 0) client.removeAllListeners('end').release(true);
    }
  }

  return () => {
    const timer = setInterval(releaseListenClients, RELEASE_INTERVAL_MS);
    return pool.end().finally(() => clearInterval(timer));
  };
}

export function openServerPools(databaseUrl: string, log: Logger): ServerPools {
  const queryPool = openPool(databaseUrl, 20, log, { ...SESSION_TIMEOUTS, pipeline: true });
  const jobPool = openPool(databaseUrl, 6, log, SESSION_TIMEOUTS);
  const relayPool = openPool(databaseUrl, 3, log, SESSION_TIMEOUTS);
  const closeRelayPool = manageRelayClients(relayPool);
  return {
    queryPool,
    jobPool,
    relayPool,
    closePools: () => Promise.all([queryPool.end(), jobPool.end(), closeRelayPool()]),
  };
}
