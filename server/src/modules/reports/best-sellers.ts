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

/**
 * Ranks each branch's top rolled-up items and the items with staged sales. No other item can make
 * the list, because totals only grow. It is one statement, so a concurrent roll-up cannot drop or
 * double a sale.
 */
export async function listBestSellers(
  { db }: Reader,
  scope: ReportScope,
  period: Period,
  { from, to }: DateRange,
): Promise<BestSeller[]> {
  const periodSales = sql`select * from item_sales where period = ${period} and period_start = ${from}`;
  // LIMIT 1 keeps the second lateral subquery a primary key lookup instead of a join.
  const { rows } = await sql<BestSeller>`
    with staged as (
      select * from staged_item_sales
      where ${matchScope(scope)} and sold_at >= ${lagosInstant(from)} and sold_at < ${lagosInstant(to)}
    ), scope_branches as (
      select branch_id from (select id as branch_id, business_id from branches) as branch
      where ${matchScope(scope)}
    ), rolled_up as (
      select total.* from scope_branches as branch, lateral (
        ${periodSales} and branch_id = branch.branch_id
        order by amount_kobo desc, name limit ${sql.lit(MAX_BEST_SELLERS)}
      ) as total
      union
      select total.* from (select distinct business_id, branch_id, item_id, kind from staged) as item, lateral (
        ${periodSales} and business_id = item.business_id and branch_id = item.branch_id
          and item_id = item.item_id and kind = item.kind
        limit 1
      ) as total
    )
    select item_id as id, kind, (array_agg(name order by sold_at desc))[1] as name,
      sum(quantity) as quantity, sum(amount_kobo) as amount_kobo
    from (
      select item_id, kind, name, quantity, amount_kobo, sold_at from staged
      union all
      select item_id, kind, name, quantity, amount_kobo, last_sold_at from rolled_up
    ) as sales
    group by item_id, kind
    order by amount_kobo desc, name limit ${sql.lit(MAX_BEST_SELLERS)}`.execute(db);
  return rows;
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
