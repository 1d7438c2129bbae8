import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase } from '@rumfa/dev/databases';
import { findFreePort } from '@rumfa/dev/free-port';
import { localUrl } from '@rumfa/dev/local-settings';
import { type ServerProcess, startServerProcess } from '@rumfa/dev/production-server';
import { MovableClock } from '@rumfa/dev/stand-ins/clock';
import { type StandIns, startStandIns } from '@rumfa/dev/stand-ins/start';
import { type Database, openDatabase, openPool } from '@rumfa/server/platform/database';

import { terminateOtherConnections } from '../support/connections';

/** Two production processes on one scratch database. A restarted process keeps its port. */
export interface Cluster {
  urls: [string, string];
  standIns: StandIns;
  /** It has one connection, which `cutConnections` spares. */
  db: Database;
  logPath: string;
  counts: Record<'kills' | 'cuts' | 'terminatedConnections' | 'crashes' | 'retries', number>;
  /** Sends SIGKILL to the processes in turn, and waits until the replacement is healthy. */
  killProcess(): Promise<void>;
  cutConnections(): Promise<void>;
  restartCrashedProcesses(): Promise<void>;
  stopCluster(): Promise<void>;
  deleteLog(): Promise<void>;
}

export async function startCluster(): Promise<Cluster> {
  const database = await createScratchDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'rumfa-soak-'));
  const logPath = join(directory, 'server.log');
  const [firstPort, secondPort] = [await findFreePort(), await findFreePort()];
  const standIns = await startStandIns(localUrl(firstPort), new MovableClock());
  const environment = {
    ...standIns.environment,
    DATABASE_URL: database.url,
    MEDIA_DIR: join(directory, 'media'),
    LOG_LEVEL: 'warn',
  };
  const db = openDatabase(openPool(database.url, 1, console));
  const counts = { kills: 0, cuts: 0, terminatedConnections: 0, crashes: 0, retries: 0 };
  const processesByPort = new Map<number, ServerProcess>();

  async function startProcess(port: number): Promise<void> {
    processesByPort.set(port, await startServerProcess({ port, environment, logPath }));
  }

  // Both start together, so they race to migrate the empty database.
  await Promise.all([firstPort, secondPort].map(startProcess));
  return {
    urls: [localUrl(firstPort), localUrl(secondPort)],
    standIns,
    db,
    logPath,
    counts,
    async killProcess() {
      const port = counts.kills % 2 === 0 ? firstPort : secondPort;
      const server = processesByPort.get(port);
      await server?.stopProcess('SIGKILL');
      if (server?.getExitStatus() !== 'SIGKILL') counts.crashes += 1;
      counts.kills += 1;
      await startProcess(port);
    },
    async cutConnections() {
      counts.terminatedConnections += await terminateOtherConnections(db);
      counts.cuts += 1;
    },
    async restartCrashedProcesses() {
      for (const [port, server] of processesByPort) {
        if (server.getExitStatus() === null) continue;
        counts.crashes += 1;
        await startProcess(port);
      }
    },
    async stopCluster() {
      for (const server of processesByPort.values()) {
        await server.stopProcess();
        if (server.getExitStatus() !== 0) counts.crashes += 1;
      }
      await Promise.all([standIns.stop(), db.destroy()]);
      await database.drop();
    },
    deleteLog: () => rm(directory, { recursive: true }),
  };
}
