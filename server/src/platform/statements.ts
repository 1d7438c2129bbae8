import { memoize } from 'es-toolkit';
import pg from 'pg';

/** Bounds the memory that prepared statements take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENTS = 600;
/** A statement with more parameters is a bulk write, whose text rarely repeats. */
const MAX_PREPARED_PARAMETERS = 40;
/** Raised by a prepared `select *` after a migration changes the table's columns. */
const STALE_PLAN_ERROR_CODE = '0A000';

export interface StatementResult<Row = unknown> {
  command?: string;
  rowCount?: number | null;
  rows: Row[];
}

const preparedConfigs = new Map<string, pg.QueryArrayConfig>();
let lastStatementNumber = 0;

function getQueryConfig(text: string, parameterCount: number): pg.QueryArrayConfig {
  const preparedConfig = preparedConfigs.get(text);
  if (preparedConfig) return preparedConfig;

  // The best plan for a LIKE depends on its pattern, which a generic plan ignores.
  const isPreparable =
    parameterCount > 0 && parameterCount <= MAX_PREPARED_PARAMETERS && !text.includes(' like ');
  if (!isPreparable || preparedConfigs.size >= MAX_PREPARED_STATEMENTS)
    return { text, rowMode: 'array' };

  lastStatementNumber += 1;
  // Inherited, because pg clones a config's own property descriptors on every query.
  const config = Object.create({ name: `s${lastStatementNumber}`, text, rowMode: 'array' });
  preparedConfigs.set(text, config);
  return config;
}

/** V8 keeps a copy of `emptyRow` in its fast layout, which a row built key by key would lose. */
const getRowLayout = memoize((joinedColumnNames: string) => {
  const keys = joinedColumnNames
    .replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())
    .split(',');
  return { keys, emptyRow: Object.fromEntries(keys.map((key) => [key, null])) };
});

function buildCamelCaseRows({ fields, rows }: pg.QueryArrayResult): Record<string, unknown>[] {
  if (fields.length === 0) return rows.map(() => ({}));
  const { keys, emptyRow } = getRowLayout(fields.map(({ name }) => name).join());
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

function rethrowQueryError(error: unknown): never {
  if (error instanceof pg.DatabaseError) {
    if (error.code === STALE_PLAN_ERROR_CODE) preparedConfigs.clear();
    // The error will be logged, and `detail` quotes the failing row, account numbers included.
    error.detail = undefined;
  }
  throw error;
}

/** Executes `text`, as a prepared statement where that pays, and returns rows with camelCase keys. */
export async function executeStatement(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<StatementResult> {
  try {
    const result = await client.query(getQueryConfig(text, values.length), values);
    // A migration holds several statements, for which pg returns an array of results.
    if (Array.isArray(result)) return { rows: [] };
    return { command: result.command, rowCount: result.rowCount, rows: buildCamelCaseRows(result) };
  } catch (error) {
    return rethrowQueryError(error);
  }
}

/** A commit runs deferred triggers, so it can fail like any statement. */
export function executeCommand(
  client: pg.PoolClient,
  command: 'begin' | 'commit' | 'rollback',
): Promise<unknown> {
  return client.query(command).catch(rethrowQueryError);
}
