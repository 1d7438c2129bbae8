import { sql } from 'kysely';

import type { Tx } from './runtime';

/** Makes repeats of one request take turns, for when there is no row to lock yet. */
export async function lockRequestId(tx: Tx, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(tx.db);
}
