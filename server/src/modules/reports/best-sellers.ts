import { lagosInstant, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { type DateRange, type Period, periodSchema } from '@rumfa/contract/reports/periods';
import type { BestSeller } from '@rumfa/contract/reports/schemas';
import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import type { Reader, Runtime } from '../../platform/runtime';
import { matchScope, type ReportScope } from './scope';

const MAX_BEST_SELLERS = 10;
/** How long staged rows accumulate, so that one job rolls up many sales of a busy branch. */
const BATCH_INTERVAL_MS = 10 * SECOND_MS;

/** Reads both tables in one statement, so a concurrent roll-up cannot drop or double a sale. */
export function listBestSellers(
  { db }: Reader,
  scope: ReportScope,
  period: Period,
  { from, to }: DateRange,
): Promise<BestSeller[]> {
  const columns = ['itemId', 'kind', 'name', 'quantity', 'amountKobo'] as const;
  const rolledUpSales = db
    .selectFrom('itemSales')
    .select([...columns, 'lastSoldAt as soldAt'])
    .where(matchScope(scope))
    .where('period', '=', period)
    .where('periodStart', '=', from);
  const stagedSales = db
    .selectFrom('stagedItemSales')
    .select([...columns, 'soldAt'])
    .where(matchScope(scope))
    .where('soldAt', '>=', lagosInstant(from))
    .where('soldAt', '<', lagosInstant(to));

  return db
    .selectFrom(rolledUpSales.unionAll(stagedSales).as('sales'))
    .select(({ fn }) => [
      'itemId as id',
      'kind',
      sql<string>`(array_agg(name order by sold_at desc))[1]`.as('name'),
      fn.sum<number>('quantity').as('quantity'),
      fn.sum<number>('amountKobo').as('amountKobo'),
    ])
    .groupBy(['itemId', 'kind'])
    .orderBy('amountKobo', 'desc')
    .orderBy('name')
    .limit(MAX_BEST_SELLERS)
    .execute();
}

async function rollUpItemSales({ db }: Runtime, branchId: string): Promise<void> {
  await sql`
    with sales as (delete from staged_item_sales where branch_id = ${branchId} returning *)
    insert into item_sales as total
    select
      business_id,
      period,
      date_trunc(period, sold_at at time zone interval '+01:00')::date as period_start,
      branch_id,
      item_id,
      kind,
      (array_agg(name order by sold_at desc))[1],
      sum(quantity),
      sum(amount_kobo),
      max(sold_at)
    from sales, unnest(${periodSchema.options}::text[]) as period
    group by business_id, period, period_start, branch_id, item_id, kind
    on conflict (business_id, period, period_start, branch_id, item_id, kind) do update set
      name = excluded.name,
      quantity = total.quantity + excluded.quantity,
      amount_kobo = total.amount_kobo + excluded.amount_kobo,
      last_sold_at = excluded.last_sold_at`.execute(db);
}

export const rollUpItemSalesJob: Job = {
  name: 'roll-up-item-sales',
  due: (db, now) =>
    db
      .selectFrom('stagedItemSales')
      .select('branchId as id')
      .distinct()
      .where('soldAt', '<=', new Date(now.getTime() - BATCH_INTERVAL_MS)),
  run: rollUpItemSales,
};
