import { readFile } from 'node:fs/promises';

import type { Stack } from '@rumfa/dev/stack';
import { sql } from 'kysely';
import { afterEach } from 'vitest';

export interface ChangeLog {
  /** Excludes `rate_limits`, which also counts refused requests. */
  listChangedTables(): Promise<string[]>;
  undoChanges(): Promise<void>;
}

/** Records every database change from now on, and undoes the changes after each test. */
export async function startChangeLog({ server }: Stack): Promise<ChangeLog> {
  const { db } = server.runtime;
  await sql.raw(await readFile(new URL('change-log.sql', import.meta.url), 'utf8')).execute(db);

  async function listChangedTables(): Promise<string[]> {
    const { rows } = await sql<{ tableName: string }>`
      select distinct relation::text as table_name from change_log.entries
      where relation <> 'rate_limits'::regclass`.execute(db);
    return rows.map(({ tableName }) => tableName);
  }

  async function undoChanges(): Promise<void> {
    await sql`select change_log.undo_changes()`.execute(db);
  }

  afterEach(undoChanges);
  return { listChangedTables, undoChanges };
}
