import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { refusal } from '@rumfa/contract/core/refusal';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';

import type { Database, Tables } from './database';
import { type Placeholders, precompile } from './precompile';
import type { Executor } from './runtime';

export interface PageOrder {
  /** Selected columns that together are unique, each with the schema of its values. */
  by: Record<string, z.ZodType<KeyValue>>;
  direction: 'asc' | 'desc';
}

type KeyValue = string | number | boolean | Date;

/** The key of the row that precedes the page. It is empty for the first page. */
function readCursor(cursor: string | undefined, { by }: PageOrder): KeyValue[] {
  if (!cursor) return [];
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Object.values(by).map((schema, index) => schema.parse(values[index]));
  } catch {
    throw refusal('invalid_input', 'That page cursor is not valid. Start from the first page.');
  }
}

function selectPage<DB, Table extends keyof DB, Row>(
  rows: SelectQueryBuilder<DB, Table, Row>,
  { by, direction }: PageOrder,
  rowLimit: number | Expression<number>,
  after: unknown[],
): SelectQueryBuilder<DB, Table, Row> {
  const columns = Object.keys(by).map((column) => sql.ref(column));
  let query = rows.limit(rowLimit);
  for (const column of columns) query = query.orderBy(column, direction);
  if (after.length === 0) return query;
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return query.where(sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(after)})`);
}

/** `rows` holds one row more than `limit` when another page follows. */
function buildPage<Row extends Record<string, unknown>>(
  rows: Row[],
  limit: number,
  { by }: PageOrder,
): Paged<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  if (!lastRow) return { items, nextCursor: null };
  const key = Object.keys(by).map((column) => lastRow[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(key)).toString('base64url') };
}

/** Keyset paging: a late page costs what the first does, given an index in this order. */
export async function paginate<DB, Table extends keyof DB, Row extends Record<string, unknown>>(
  rows: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
  order: PageOrder,
): Promise<Paged<Row>> {
  const query = selectPage(rows, order, limit + 1, readCursor(cursor, order));
  return buildPage(await query.execute(), limit, order);
}

/** Like `paginate`, for a list that is read often enough to precompile. */
export function precompilePage<
  Params extends object,
  Table extends keyof Tables,
  Row extends Record<string, unknown>,
>(
  selectRows: (
    db: Database,
    placeholders: Placeholders<Params>,
  ) => SelectQueryBuilder<Tables, Table, Row>,
  order: PageOrder,
): (executor: Executor, params: Params, pageQuery: PageQuery) => Promise<Paged<Row>> {
  const query = precompile<{ params: Params; rowLimit: number; after: KeyValue[] }, Row>(
    (db, { params, rowLimit, after }) =>
      selectPage(selectRows(db, params as Placeholders<Params>), order, rowLimit, after),
  );
  return async (executor, params, { cursor, limit }) => {
    const after = readCursor(cursor, order);
    return buildPage(
      await query.execute(executor, { params, rowLimit: limit + 1, after }),
      limit,
      order,
    );
  };
}

export function mapPage<From, To>(page: Paged<From>, present: (item: From) => To): Paged<To> {
  return { ...page, items: page.items.map(present) };
}
