import { sql } from 'kysely';

import type { Reader } from '../../platform/runtime';
import type { Difference } from './difference';

const LAGOS_DAY = sql`(created_at at time zone interval '+01:00')::date`;

/** Both queries of a pair select a subject and an amount. The sums of each subject must be equal. */
const QUERY_PAIRS = [
  {
    ledger: sql`
      select 'wallet of business ' || business_id, sum(amount_kobo)
      from wallet_txns where status = 'available' group by business_id`,
    derived: sql`select 'wallet of business ' || business_id, available_kobo from wallets`,
  },
  {
    ledger: sql`
      select format('%s of branch %s on %s', total_name, branch_id, day), sum(amount_kobo)
      from (
        select branch_id, amount_kobo, ${LAGOS_DAY} as day, case
          when type = 'sale' then 'sales'
          when type = 'refund' then 'refunds'
          when reason = 'rider' then 'rider charges'
          else 'service fees'
        end as total_name
        from wallet_txns where payment_ref is not null
      ) as txn group by total_name, branch_id, day`,
    derived: sql`
      select format('%s of branch %s on %s', total_name, branch_id, day), amount_kobo
      from revenue_days, lateral (values
        ('sales', gross_kobo),
        ('refunds', -refunds_kobo),
        ('rider charges', -rider_charges_kobo),
        ('service fees', -service_fees_kobo)
      ) as total (total_name, amount_kobo)`,
  },
  {
    ledger: sql`
      select format('%s of business %s on %s',
        case when reason in ('ad_day', 'ad_day_unused') then 'ads' else 'payouts' end,
        business_id, ${LAGOS_DAY}), amount_kobo
      from wallet_txns where payment_ref is null`,
    derived: sql`
      select format('%s of business %s on %s', total_name, business_id, day), amount_kobo
      from spending_days,
        lateral (values ('ads', ads_kobo), ('payouts', payouts_kobo)) as total (total_name, amount_kobo)`,
  },
  {
    ledger: sql`select 'refund record ' || ref, -amount_kobo from wallet_txns where type = 'refund'`,
    derived: sql`
      select 'refund record ' || refunds.reference, refunds.amount_kobo
      from refunds join payments
        on payments.reference = refunds.payment_ref and payments.charge_id = refunds.charge_id`,
  },
];

/**
 * Compares wallets, daily totals and refund records with the whole ledger. Each comparison is one
 * statement, so concurrent trade causes no false difference.
 */
export async function compareDerivedTables({ db }: Reader): Promise<Difference[]> {
  const differenceLists: Difference[][] = [];
  for (const { ledger, derived } of QUERY_PAIRS) {
    const { rows } = await sql<Difference>`
      select subject, sum(ledger_kobo) as ledger_kobo, sum(actual_kobo) as actual_kobo
      from (
        select subject, kobo, 0 from (${ledger}) as ledger (subject, kobo)
        union all
        select subject, 0, kobo from (${derived}) as derived (subject, kobo)
      ) as amounts (subject, ledger_kobo, actual_kobo)
      group by subject having sum(ledger_kobo) <> sum(actual_kobo) order by subject`.execute(db);
    differenceLists.push(rows);
  }
  return differenceLists.flat();
}
