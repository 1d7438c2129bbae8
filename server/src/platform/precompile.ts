import { isPlainObject, mapValues } from 'es-toolkit';
import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database } from './database';
import type { Reader, Tx } from './runtime';

type Scalar = string | number | boolean | Date | null;

/** `Params` with a SQL expression in place of each scalar. */
export type Placeholders<Params> = {
  [Key in keyof Params]: Placeholder<Exclude<Params[Key], undefined>>;
};
type Placeholder<Value> = [Value] extends [Scalar] ? RawBuilder<Value> : Placeholders<Value>;

interface PrecompiledQuery<Params, Row> {
  execute(reader: Reader, params: Params): Promise<Row[]>;
  executeTakeFirst(reader: Reader, params: Params): Promise<Row | undefined>;
  executeTakeFirstOrThrow(reader: Reader, params: Params, createError?: () => Error): Promise<Row>;
  /** Does not wait: the write travels with the next statement or the commit, which reports its failure. */
  enqueue(tx: Tx, params: Params, onRows?: (rows: Row[]) => void): void;
}

/** Stands in a compiled query's parameters for the scalar at `index`. */
class ScalarReference {
  constructor(readonly index: number) {}
}

/** Keeps `undefined`, which Kysely takes as an omitted column. */
function mapScalars(value: unknown, transform: (scalar: unknown) => unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => mapScalars(item, transform));
  if (isPlainObject(value)) return mapValues(value, (item) => mapScalars(item, transform));
  return value === undefined ? undefined : transform(value);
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

  function bindParams(reader: Reader, params: Params): CompiledQuery & { parameters: unknown[] } {
    const scalars: unknown[] = [];
    // Spread, because `mapScalars` would take an instance of a class for a scalar.
    const shape = mapScalars({ ...params }, (scalar) => scalars.push(scalar) - 1);
    const shapeKey = JSON.stringify(shape);
    let query = queriesByShape.get(shapeKey);
    if (!query) {
      const placeholders = mapScalars(shape, (index) => sql`${new ScalarReference(Number(index))}`);
      query = build(reader.db, placeholders as Placeholders<Params>).compile(reader.db);
      queriesByShape.set(shapeKey, query);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof ScalarReference ? scalars[parameter.index] : parameter,
    );
    return { ...query, parameters };
  }

  async function execute(reader: Reader | Tx, params: Params): Promise<Row[]> {
    const query = bindParams(reader, params);
    const { rows } = await ('pipeline' in reader
      ? reader.pipeline.execute(query.sql, query.parameters)
      : reader.db.executeQuery(query));
    return rows as Row[];
  }

  return {
    execute,
    executeTakeFirst: async (reader, params) => (await execute(reader, params))[0],
    async executeTakeFirstOrThrow(reader, params, createError = createNoRowError) {
      const [row] = await execute(reader, params);
      if (!row) throw createError();
      return row;
    },
    enqueue(tx, params, onRows) {
      const query = bindParams(tx, params);
      tx.pipeline.enqueue(query.sql, query.parameters, ({ rows }) => onRows?.(rows as Row[]));
    },
  };
}
