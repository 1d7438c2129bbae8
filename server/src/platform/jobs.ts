import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from './database';
import type { Runtime, Tx } from './runtime';

/**
 * Work that a row asks for by holding a due time. The row is the record, so a job lost in a crash
 * is simply found again. `run` must be safe to repeat, and must leave the row no longer due.
 * A job that calls a provider first moves the due time on to its next try; the provider's fault
 * is then only logged.
 */
export interface Job {
  name: string;
  /** Runs the job on workers that no slow provider can occupy. It must use only the database. */
  isDeadline?: boolean;
  /** Selects the `id` of each row whose time has come on the application's clock. */
  due(db: Database, now: Date): Expression<{ id: string }>;
  run(runtime: Runtime, id: string): Promise<unknown>;
}

/** Caps graphile-worker's delay of e^attempts seconds at 55 s. The sweep renews the last attempt. */
export const MAX_JOB_ATTEMPTS = 4;

/** Queues the `(name, id)` rows of `found`, one queue entry for each. */
export function queueing(found: Expression<unknown>): RawBuilder<unknown> {
  return sql`
    select graphile_worker.add_job(
      name, json_build_object('id', id), job_key => name || ':' || id,
      max_attempts => ${sql.lit(MAX_JOB_ATTEMPTS)}
    ) from (${found}) as found`;
}

/** Starts a due job at commit, without waiting for the next sweep. */
export async function startJob(tx: Tx, job: Job, id: string): Promise<void> {
  await queueing(sql`select ${job.name}::text as name, ${id}::text as id`).execute(tx.db);
}

/** 1, 2, 4, … minutes, up to an hour: the wait before asking a provider again. */
export function backOffMinutes(attempts: number): number {
  return Math.min(2 ** attempts, 60);
}
