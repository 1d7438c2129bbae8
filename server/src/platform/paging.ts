import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { refusal } from '@rumfa/contract/core/refusal';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';

export interface PageOrder {
  /** Selected columns that together are unique, each with the schema of its values. */
  by: Record<string, z.ZodType>;
  direction: 'asc' | 'desc';
}

function readCursor(cursor: string, schemas: z.ZodType[]): unknown[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return schemas.map((schema, index) => schema.parse(values[index]));
  } catch {
    throw refusal('invalid_input', 'That page cursor is not valid. Start from the first page.');
  }
}

/** Keyset paging: a late page costs what the first does, given an index in this order. */
export async function paginate<DB, Table extends keyof DB, Row extends Record<string, unknown>>(
  rows: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
  { by, direction }: PageOrder,
): Promise<Paged<Row>> {
  const columns = Object.keys(by);
  let query = rows.limit(limit + 1);
  for (const column of columns) query = query.orderBy(sql.ref(column), direction);
  if (cursor) {
    const key = sql.join(columns.map((column) => sql.ref(column)));
    const last = sql.join(readCursor(cursor, Object.values(by)));
    query = query.where(
      sql<boolean>`(${key}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${last})`,
    );
  }

  const found: Row[] = await query.execute();
  const items = found.slice(0, limit);
  const edge = found.length > limit ? items.at(-1) : undefined;
  if (!edge) return { items, nextCursor: null };
  const key = columns.map((column) => edge[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(key)).toString('base64url') };
}

export function mapPage<From, To>(page: Paged<From>, present: (item: From) => To): Paged<To> {
  return { ...page, items: page.items.map(present) };
}
