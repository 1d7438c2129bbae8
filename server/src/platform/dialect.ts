import { memoize } from 'es-toolkit';
import {
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';

/** Bounds the memory that prepared statements take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENTS = 600;
/** A statement with more parameters is a bulk write, whose text rarely repeats. */
const MAX_PREPARED_PARAMETERS = 40;
/** Raised by a prepared `select *` after a migration changes the table's columns. */
const STALE_PLAN_ERROR_CODE = '0A000';

const convertToSnakeCase = memoize((name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);
const convertToCamelCase = memoize((name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(convertToSnakeCase(identifier));
  }
}

const statementNames = new Map<string, string>();
let lastStatementNumber = 0;

/** Returns undefined for a statement that should be planned on every execution. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  // The best plan for a LIKE depends on its pattern, which a generic plan ignores.
  const isPreparable =
    parameterCount > 0 && parameterCount <= MAX_PREPARED_PARAMETERS && !text.includes(' like ');
  if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    lastStatementNumber += 1;
    statementNames.set(text, `s${lastStatementNumber}`);
  }
  return statementNames.get(text);
}

/** V8 keeps a copy of this object in its fast layout, which a row built key by key would lose. */
const getEmptyRow = memoize((joinedKeys: string) =>
  Object.fromEntries(joinedKeys.split(',').map((key) => [key, null])),
);

function buildCamelCaseRows({ fields, rows }: pg.QueryArrayResult): Record<string, unknown>[] {
  const keys = fields.map(({ name }) => convertToCamelCase(name));
  const emptyRow = keys.length > 0 ? getEmptyRow(keys.join()) : {};
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

async function executeStatement(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<Partial<pg.QueryResult>> {
  try {
    const result = await client.query({
      name: getStatementName(text, values.length),
      text,
      values,
      rowMode: 'array',
    });
    // A migration holds several statements, for which pg returns an array of results.
    if (Array.isArray(result)) return {};
    return { command: result.command, rowCount: result.rowCount, rows: buildCamelCaseRows(result) };
  } catch (error) {
    if (error instanceof pg.DatabaseError) {
      if (error.code === STALE_PLAN_ERROR_CODE) statementNames.clear();
      // The error will be logged, and `detail` quotes the failing row, account numbers included.
      error.detail = undefined;
    }
    throw error;
  }
}

function wrapPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // The cast drops the cursor overload of `query`, which only Kysely's `stream()` uses.
      return {
        query: (text: string, values: unknown[]) => executeStatement(client, text, values),
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}

/**
 * PostgreSQL with prepared statements and camelCase names. It replaces Kysely's CamelCasePlugin,
 * which copies the syntax tree of every query.
 */
export class PreparedPostgresDialect extends PostgresDialect {
  constructor(pool: pg.Pool) {
    super({ pool: wrapPool(pool) });
  }

  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}
