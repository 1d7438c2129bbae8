import type { StatementPeriod, StatementSummary } from '@rumfa/contract/wallet/schemas';
import { sum } from 'es-toolkit';
import { sql } from 'kysely';

import type { Reader } from '../../platform/runtime';
import { listTxns, type TxnRow } from './list-txns';

const BATCH_SIZE = 500;

const TOTAL_COLUMNS = ['salesKobo', 'feesKobo', 'refundsKobo', 'adsKobo', 'payoutsKobo'] as const;

export interface StatementRow extends TxnRow {
  /** The sum of all rows up to and including this one, pending or available. */
  balanceKobo: number;
}

/** Sums the daily totals before `firstDate`, and reads no ledger row. */
export async function readOpeningBalance(
  { db }: Reader,
  businessId: string,
  firstDate: string,
): Promise<number> {
  const dayTotal = sql.join(
    TOTAL_COLUMNS.map((column) => sql.ref(column)),
    sql` + `,
  );
  const { openingKobo } = await db
    .selectFrom('ledgerDays')
    .select(sql<number>`coalesce(sum(${dayTotal}), 0)`.as('openingKobo'))
    .where('businessId', '=', businessId)
    .where('day', '<', firstDate)
    .executeTakeFirstOrThrow();
  return openingKobo;
}

export async function readStatementSummary(
  reader: Reader,
  businessId: string,
  { firstDate, lastDate }: StatementPeriod,
): Promise<StatementSummary> {
  const openingKobo = await readOpeningBalance(reader, businessId, firstDate);
  const totals = await reader.db
    .selectFrom('ledgerDays')
    .select(
      TOTAL_COLUMNS.map((column) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column)),
    )
    .where('businessId', '=', businessId)
    .where((eb) => eb.between('day', firstDate, lastDate))
    .executeTakeFirstOrThrow();
  return { openingKobo, ...totals, closingKobo: openingKobo + sum(Object.values(totals)) };
}

/**
 * Yields the period's rows oldest first, with a running balance from `openingKobo`. It holds no
 * connection between batches. Reading one day at a time keeps the merge in `listTxns` small.
 */
export async function* streamStatementRows(
  reader: Reader,
  businessId: string,
  { firstDate, lastDate }: StatementPeriod,
  openingKobo: number,
): AsyncIterable<StatementRow[]> {
  const activeDays = await reader.db
    .selectFrom('ledgerDays')
    .select('day')
    .distinct()
    .where('businessId', '=', businessId)
    .where((eb) => eb.between('day', firstDate, lastDate))
    .orderBy('day')
    .execute();

  let balanceKobo = openingKobo;
  for (const { day } of activeDays) {
    let cursor: string | undefined;
    do {
      const page = await listTxns(
        reader,
        businessId,
        { firstDate: day, lastDate: day, cursor, limit: BATCH_SIZE },
        'asc',
      );
      yield page.items.map((txn) => {
        balanceKobo += txn.amountKobo;
        return { ...txn, balanceKobo };
      });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
