import { lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound, refusal } from '@rumfa/contract/core/refusal';
import { txnStatusSchema, txnTypeSchema } from '@rumfa/contract/wallet/ledger';
import type { TxnFilter, walletTxnSchema } from '@rumfa/contract/wallet/schemas';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';

import type { Reader } from '../../platform/runtime';

export type TxnRow = z.output<typeof walletTxnSchema>;

type Direction = 'asc' | 'desc';

/** A cursor is the last row's `createdAt` in epoch milliseconds, a hyphen and its `id`. */
const CURSOR_PATTERN = /^(\d{1,13})-(\d{1,15})$/;

/** The values of the indexed expression `coalesce(branch_id, business_id)` that match `branchId`. */
async function listScopeIds(
  { db }: Reader,
  businessId: string,
  branchId?: string,
): Promise<string[]> {
  const branches = await db
    .selectFrom('branches')
    .select('id')
    .where('businessId', '=', businessId)
    .execute();
  const branchIds = branches.map(({ id }) => id);
  if (!branchId) return [businessId, ...branchIds];
  if (!branchIds.includes(branchId)) throw notFound('branch');
  return [branchId];
}

function buildCursorCondition(cursor: string, direction: Direction): RawBuilder<boolean> {
  const [, epochMs, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id)
    throw refusal('invalid_input', 'That page cursor is not valid. Start from the first page.');
  const createdAt = new Date(Number(epochMs));
  // The plain bound on created_at starts the index scan at the cursor even beside a date filter.
  return direction === 'asc'
    ? sql`created_at >= ${createdAt} and (created_at, id) > (${createdAt}, ${id})`
    : sql`created_at <= ${createdAt} and (created_at, id) < (${createdAt}, ${id})`;
}

/**
 * Reads at most one page from the index for each matching status, type and branch, and merges those
 * pages. One index therefore serves every filter, at a cost independent of the ledger's length.
 */
export async function listTxns(
  reader: Reader,
  businessId: string,
  query: TxnFilter & PageQuery,
  direction: Direction,
): Promise<Paged<TxnRow>> {
  const { status, type, branchId, firstDate, lastDate, cursor, limit } = query;
  const statuses = status ? [status] : txnStatusSchema.options;
  const types = type ? [type] : txnTypeSchema.options;
  const scopeIds = await listScopeIds(reader, businessId, branchId);
  const startTime = firstDate ? lagosInstant(firstDate) : '-infinity';
  const endTime = lastDate ? lagosInstant(shiftDate(lastDate, 1)) : 'infinity';
  const sortOrder = sql.raw(`txn.created_at ${direction}, txn.id ${direction}`);

  const { rows } = await sql<TxnRow>`
    with page as (
      select txn.*
      from unnest(${statuses}::text[]) as range_status,
        unnest(${types}::text[]) as range_type,
        unnest(${scopeIds}::uuid[]) as range_scope_id,
        lateral (
          select * from wallet_txns as txn
          where business_id = ${businessId} and status = range_status and type = range_type
            and coalesce(branch_id, business_id) = range_scope_id
            and created_at >= ${startTime} and created_at < ${endTime}
            and ${cursor ? buildCursorCondition(cursor, direction) : sql.lit(true)}
          order by ${sortOrder} limit ${limit + 1}
        ) as txn
      order by ${sortOrder} limit ${limit + 1}
    )
    select txn.*, payments.purpose, payments.payer_name,
      (select name from branches where branches.id = txn.branch_id) as branch_name,
      (select number from orders where orders.id = txn.target_id) as order_number
    from page as txn
    left join payments on payments.reference = txn.payment_ref
    order by ${sortOrder}`.execute(reader.db);

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${lastItem.createdAt.getTime()}-${lastItem.id}` : null };
}
