import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database';
import { workerLogger } from './job-runner';

async function readMigrations(folder: URL): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    const statements = await readFile(new URL(file, folder), 'utf8');
    migrations[file] = { up: async (db) => void (await sql.raw(statements).execute(db)) };
  }
  return migrations;
}

/** Processes that start together take turns, and the later one finds nothing to do. */
export async function migrate(
  db: Database,
  pool: pg.Pool,
  folder: URL,
  log: Logger,
): Promise<void> {
  await db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(hashtext('rumfa migrations'))`.execute(turn);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    const provider = { getMigrations: () => readMigrations(folder) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
  });
}
