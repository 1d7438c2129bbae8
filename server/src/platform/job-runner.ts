import { setTimeout as pause } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  run,
  type RunnerOptions,
  runOnce,
  type Task,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ProviderFault } from '../ports/provider-fault';
import { type Job, queueing } from './jobs';
import type { Runtime } from './runtime';

const SWEEP_EVERY_MS = 1000;
const MOST_PER_SWEEP = 500;
// Longer than any job runs. A lock this old belongs to a process that was killed.
const ABANDONED_AFTER = sql`interval '60 seconds'`;

const payloadSchema = z.object({ id: z.string() });

export interface JobRunner {
  start(): Promise<void>;
  /** Runs all that is due now, and all that this makes due, then returns. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (String(level) === 'error') log.error(message);
    else log.debug(message);
  });
}

async function queueDueJobs({ db, now }: Runtime, jobs: Job[]): Promise<void> {
  const searches = jobs.map(
    (job) => sql`(
      select ${sql.lit(job.name)} as name, due.id::text from ${job.due(db, now())} as due
      where not exists (
        select from graphile_worker.jobs as queued
        where queued.key = ${sql.lit(`${job.name}:`)} || due.id
          and (queued.locked_at is null or queued.locked_at > now() - ${ABANDONED_AFTER})
      )
      limit ${sql.lit(MOST_PER_SWEEP)}
    )`,
  );
  await db.transaction().execute(async (sweep) => {
    const turn = await sql<{ taken: boolean }>`
      select pg_try_advisory_xact_lock(hashtext('rumfa sweep')) as taken`.execute(sweep);
    if (turn.rows[0]?.taken) await queueing(sql.join(searches, sql` union all `)).execute(sweep);
  });
}

/** Includes running jobs: graphile-worker deletes a finished job only after `runOnce` resolves. */
async function hasUnfinishedJobs({ db }: Runtime): Promise<boolean> {
  const { rows } = await sql`
    select from graphile_worker.jobs
    where locked_at > now() - ${ABANDONED_AFTER}
      or (locked_at is null and run_at <= now() and attempts < max_attempts)
    limit 1`.execute(db);
  return rows.length > 0;
}

async function runJob(runtime: Runtime, job: Job, id: string): Promise<void> {
  try {
    await job.run(runtime, id);
  } catch (error) {
    if (!(error instanceof ProviderFault)) throw error;
    runtime.log.warn({ job: job.name, id }, error.message);
  }
}

export function createJobRunner(runtime: Runtime, pgPool: pg.Pool, jobs: Job[]): JobRunner {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => runJob(runtime, job, payloadSchema.parse(payload).id),
  ]);
  const options: RunnerOptions = {
    pgPool,
    taskList: Object.fromEntries(tasks),
    concurrency: 10,
    noHandleSignals: true,
    logger: workerLogger(runtime.log),
  };
  const stopping = new AbortController();
  let running: Promise<void> | undefined;

  async function keepSweeping(): Promise<void> {
    while (!stopping.signal.aborted) {
      await queueDueJobs(runtime, jobs).catch((error: unknown) =>
        runtime.log.warn({ err: error }, 'the sweep for due jobs failed'),
      );
      await pause(SWEEP_EVERY_MS, null, { signal: stopping.signal }).catch(() => null);
    }
  }

  return {
    async start() {
      const workers = await run(options);
      running = keepSweeping().then(() => workers.stop());
    },
    async catchUp() {
      do {
        while (await hasUnfinishedJobs(runtime)) await runOnce(options);
        await queueDueJobs(runtime, jobs);
      } while (await hasUnfinishedJobs(runtime));
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
