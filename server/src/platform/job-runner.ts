import { setTimeout as delay } from 'node:timers/promises';

import { partition } from 'es-toolkit';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ProviderFault } from '../ports/provider-fault';
import { hasUnfinishedJobs, sweepJobs } from './job-sweep';
import type { Job } from './jobs';
import type { Runtime } from './runtime';

const SWEEP_INTERVAL_MS = 1000;
const DEADLINE_WORKER_COUNT = 4;
const GENERAL_WORKER_COUNT = 10;

/** A job's id can be a payment reference, which in full opens that payment's receipt. */
const LOGGED_ID_LENGTH = 16;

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

async function runJob(runtime: Runtime, job: Job, id: string): Promise<void> {
  try {
    await job.run(runtime, id);
  } catch (error) {
    if (!(error instanceof ProviderFault)) throw error;
    runtime.log.warn({ job: job.name, idPrefix: id.slice(0, LOGGED_ID_LENGTH) }, error.message);
  }
}

/** Rejects if the first poll fails: graphile-worker caches that failure and would never run a job. */
async function startWorkers(options: RunnerOptions): Promise<Runner> {
  const runner = await run(options);
  await new Promise((resolve, reject) => {
    runner.events.once('job:start', resolve);
    runner.events.once('worker:getJob:empty', resolve);
    runner.events.once('worker:getJob:error', ({ error }) => reject(error));
  });
  return runner;
}

export function createJobRunner(runtime: Runtime, pgPool: pg.Pool, jobs: Job[]): JobRunner {
  const stopController = new AbortController();
  let stopped: Promise<unknown> | undefined;

  function createOptions(selectedJobs: Job[], concurrency: number): RunnerOptions {
    const tasks = selectedJobs.map((job): [string, Task] => [
      job.name,
      (payload) => runJob(runtime, job, payloadSchema.parse(payload).id),
    ]);
    return {
      pgPool,
      taskList: Object.fromEntries(tasks),
      concurrency,
      noHandleSignals: true,
      logger: workerLogger(runtime.log),
    };
  }

  // Created once, because graphile-worker never evicts what it caches for an options object.
  const catchUpOptions = createOptions(jobs, GENERAL_WORKER_COUNT);

  async function sweepUntilStopped(): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      await sweepJobs(runtime, jobs).catch((error: unknown) =>
        runtime.log.warn({ err: error }, 'the sweep for due jobs failed'),
      );
      await delay(SWEEP_INTERVAL_MS, null, { signal }).catch(() => null);
    }
  }

  return {
    async start() {
      const [deadlineJobs, generalJobs] = partition(jobs, (job) => job.isDeadline === true);
      const runners = await Promise.all([
        startWorkers(createOptions(deadlineJobs, DEADLINE_WORKER_COUNT)),
        startWorkers(createOptions(generalJobs, GENERAL_WORKER_COUNT)),
      ]);
      stopped = sweepUntilStopped().then(() => Promise.all(runners.map((runner) => runner.stop())));
    },
    async catchUp() {
      do {
        while (await hasUnfinishedJobs(runtime)) await runOnce(catchUpOptions);
        await sweepJobs(runtime, jobs);
      } while (await hasUnfinishedJobs(runtime));
    },
    async stop() {
      stopController.abort();
      await stopped;
    },
  };
}
