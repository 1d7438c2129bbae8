import { asyncNoop, noop } from 'es-toolkit';
import { type ColumnType, Kysely, type RawBuilder, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { SnakeCaseDialect } from './dialect';
import type { TransactionPipeline } from './pipeline';
import { executeStatement } from './statements';

/** Each module adds the tables that it owns, in its `tables.ts`. */
export interface Tables {
  rateLimits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Tables>;

declare const serialized: unique symbol;
type Serialized<Value> = string & { [serialized]: Value };

/** A `jsonb` column. Write it with `json()`, since pg would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, Serialized<Value>, Serialized<Value>>;

export function json<Value>(value: Value): Serialized<Value> {
  return JSON.stringify(value) as Serialized<Value>;
}

/** Matches a column that holds `words`, taking `%` and `_` in them literally. */
export function contains(column: string, words: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like ${`%${words.replace(/[\\%_]/g, '\\$&')}%`}`;
}

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text));

export function openPool(
  connectionString: string,
  max: number,
  log: Pick<Logger, 'warn'>,
  config: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    // Without TCP probes, a connection that waits on an unreachable host never fails.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...config,
  });
  const report = (error: Error): void => log.warn(`database connection lost: ${error.message}`);
  // The pool listens to idle clients only; an unheard error on a busy one would end the process.
  pool.on('connect', (client) => client.on('error', report));
  pool.on('error', report);
  return pool;
}

export function openDatabase(pool: pg.Pool): Database {
  const dialect = new SnakeCaseDialect({
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) => executeStatement(client, text, values),
        release: client.release,
      };
    },
    end: () => pool.end(),
  });
  return new Kysely({ dialect });
}

/** A query builder whose queries run in the transaction of `pipeline`. */
export function openTransactionDatabase(pipeline: TransactionPipeline): Database {
  const dialect = new SnakeCaseDialect({
    connect: async () => ({
      query: (text, values) => pipeline.execute(text, values),
      release: noop,
    }),
    end: asyncNoop,
  });
  return new Kysely({ dialect });
}
