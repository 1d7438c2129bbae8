import { memoize } from 'es-toolkit';
import {
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
  type QueryCompiler,
} from 'kysely';

import type { StatementResult } from './statements';

/** What Kysely needs of a pool. It lacks cursors, which only Kysely's `stream()` uses. */
export interface StatementPool {
  connect(): Promise<{
    query(text: string, values: unknown[]): Promise<StatementResult>;
    release(shouldDiscard?: boolean): void;
  }>;
  end(): Promise<void>;
}

const convertToSnakeCase = memoize((name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(convertToSnakeCase(identifier));
  }
}

/** Replaces Kysely's CamelCasePlugin, which copies the syntax tree of every query. */
export class SnakeCaseDialect extends PostgresDialect {
  constructor(pool: StatementPool) {
    super({ pool: pool as PostgresPool });
  }

  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}
