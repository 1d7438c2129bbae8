import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';

import { openDatabase, openPool } from './database';
import { workerLogger } from './job-runner';

async function readMigrations(directory: URL): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(directory)) {
    const statements = await readFile(new URL(file, directory), 'utf8');
    migrations[file] = { up: async (db) => void (await sql.raw(statements).execute(db)) };
  }
  return migrations;
}

/**
 * An advisory lock serializes processes that start together. The pool is separate from the server's,
 * so that no statement timeout applies to a long migration or to the wait for one.
 */
export async function migrateDatabase(
  databaseUrl: string,
  directory: URL,
  log: Logger,
): Promise<void> {
  const pool = openPool(databaseUrl, 2, log);
  const db = openDatabase(pool);
  try {
    await db.transaction().execute(async (lockTransaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('rumfa migrations'))`.execute(
        lockTransaction,
      );
      await runMigrations({ pgPool: pool, logger: workerLogger(log) });
      const provider = { getMigrations: () => readMigrations(directory) };
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error) throw error;
    });
  } finally {
    await pool.end();
  }
}
