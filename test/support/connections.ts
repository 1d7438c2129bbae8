import type { Database } from '@rumfa/server/platform/database';
import { sql } from 'kysely';

/** Terminates every other connection to the database of `db`, and returns how many there were. */
export async function terminateOtherConnections(db: Database): Promise<number> {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid()`.execute(db);
  return rows.length;
}
