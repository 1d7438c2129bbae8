import { once } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';

import type { Ports } from '../ports/ports';
import type { Broadcast } from './broadcaster';
import { type Database, openTransactionDatabase } from './database';
import { TransactionPipeline } from './pipeline';
import type { RateLimiter } from './rate-limit';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Runtime {
  db: Database;
  /** The pool behind `db`, in pipeline mode. */
  pool: pg.Pool;
  ports: Ports;
  settings: Settings;
  log: Logger;
  sockets: SocketServer;
  sendBroadcast(broadcast: Broadcast): void;
  limiter: RateLimiter;
  now(): Date;
}

type Effect = (runtime: Runtime) => unknown;

/** One transaction. It has no ports, so nothing inside it can call the network. */
export interface Tx {
  db: Database;
  pipeline: TransactionPipeline;
  now: Date;
  /** For messages that may be lost: the answer does not wait for them. */
  afterCommit(effect: Effect): void;
}

/** What a read needs; a `Runtime` and a `Tx` both fit. */
export interface Reader {
  db: Database;
}

/** What a precompiled query runs on: the pool, or a transaction. */
export type Executor = Runtime | Tx;

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

/**
 * Runs `work` in a transaction, and again if PostgreSQL aborts it to break a deadlock. Foreign key
 * checks lock rows implicitly, so the lock order alone cannot rule deadlocks out.
 */
export async function transact<Result>(
  runtime: Runtime,
  work: (tx: Tx) => Result | Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTransaction(runtime, work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      runtime.log.warn({ err: error, attempt }, 'retrying a transaction after a deadlock');
    }
  }
}

async function runTransaction<Result>(
  runtime: Runtime,
  work: (tx: Tx) => Result | Promise<Result>,
): Promise<Result> {
  const effects: Effect[] = [];
  const client = await runtime.pool.connect();
  const pipeline = new TransactionPipeline(client);
  // Lazy, because a transaction of precompiled queries needs no query builder.
  const getDatabase = once(() => openTransactionDatabase(pipeline));
  let result: Result;
  try {
    result = await work({
      get db() {
        return getDatabase();
      },
      pipeline,
      now: runtime.now(),
      afterCommit: (effect) => effects.push(effect),
    });
    await pipeline.commit();
  } catch (error) {
    // The pool discards a client that is released with an error.
    await pipeline.rollback().then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  for (const effect of effects) void runEffect(runtime, effect);
  return result;
}

async function runEffect(runtime: Runtime, effect: Effect): Promise<void> {
  try {
    await effect(runtime);
  } catch (error) {
    runtime.log.warn({ err: error }, 'a message after commit was not sent');
  }
}
