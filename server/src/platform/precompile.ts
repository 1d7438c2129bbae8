import { mapValues } from 'es-toolkit';
import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database } from './database';
import type { Executor, Tx } from './runtime';
import { executeStatement, type StatementResult } from './statements';

type Scalar = string | number | boolean | Date | null;

/** `Params` with a SQL expression in place of each scalar. */
export type Placeholders<Params> = {
  [Key in keyof Params]: Placeholder<Exclude<Params[Key], undefined>>;
};
type Placeholder<Value> = [Value] extends [Scalar] ? RawBuilder<Value> : Placeholders<Value>;

interface PrecompiledQuery<Params, Row> {
  execute(executor: Executor, params: Params): Promise<Row[]>;
  executeTakeFirst(executor: Executor, params: Params): Promise<Row | undefined>;
  executeTakeFirstOrThrow(
    executor: Executor,
    params: Params,
    createError?: () => Error,
  ): Promise<Row>;
  /** Does not wait: the write travels with the next statement or the commit, which reports its failure. */
  enqueue(tx: Tx, params: Params, onRows?: (rows: Row[]) => void): void;
}

/** Stands in a compiled query's parameters for the scalar at `index`. */
class ScalarReference {
  constructor(readonly index: number) {}
}

/** Keeps `undefined`, which Kysely takes as an omitted column. */
function mapScalars(value: unknown, transform: (scalar: unknown) => unknown): unknown {
  if (value === undefined) return undefined;
  if (value === null || typeof value !== 'object' || value instanceof Date) return transform(value);
  if (Array.isArray(value)) return value.map((item) => mapScalars(item, transform));
  return mapValues(value, (item) => mapScalars(item, transform));
}

const createNoRowError = (): Error => new Error('The query returned no row.');

/**
 * For queries on the path of every order. It builds and compiles a query once for each shape of
 * `params` (defined keys and array lengths), so `build` must depend on nothing else. In a
 * transaction the query is sent during the call, whereas a Kysely query is sent some microtasks later.
 */
export function precompile<Params extends object, Row>(
  build: (db: Database, placeholders: Placeholders<Params>) => Compilable<Row> | RawBuilder<Row>,
): PrecompiledQuery<Params, Row> {
  const queriesByShape = new Map<string, CompiledQuery>();

  function bindParams(executor: Executor, params: Params): { text: string; values: unknown[] } {
    const scalars: unknown[] = [];
    const shape = mapScalars(params, (scalar) => scalars.push(scalar) - 1);
    const shapeKey = JSON.stringify(shape);
    let query = queriesByShape.get(shapeKey);
    if (!query) {
      const placeholders = mapScalars(shape, (index) => sql`${new ScalarReference(Number(index))}`);
      query = build(executor.db, placeholders as Placeholders<Params>).compile(executor.db);
      queriesByShape.set(shapeKey, query);
    }
    const values = query.parameters.map((parameter) =>
      parameter instanceof ScalarReference ? scalars[parameter.index] : parameter,
    );
    return { text: query.sql, values };
  }

  function sendQuery(executor: Executor, params: Params): Promise<StatementResult<Row>> {
    const { text, values } = bindParams(executor, params);
    const result =
      'pipeline' in executor
        ? executor.pipeline.execute(text, values)
        : executeStatement(executor.pool, text, values);
    return result as Promise<StatementResult<Row>>;
  }

  return {
    execute: async (executor, params) => (await sendQuery(executor, params)).rows,
    executeTakeFirst: async (executor, params) => (await sendQuery(executor, params)).rows[0],
    async executeTakeFirstOrThrow(executor, params, createError = createNoRowError) {
      const [row] = (await sendQuery(executor, params)).rows;
      if (!row) throw createError();
      return row;
    },
    enqueue(tx, params, onRows) {
      const { text, values } = bindParams(tx, params);
      tx.pipeline.enqueue(text, values, ({ rows }) => onRows?.(rows as Row[]));
    },
  };
}
