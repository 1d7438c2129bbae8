import type { walletSummarySchema } from '@rumfa/contract/wallet/schemas';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { z } from 'zod';

import type { Reader } from '../../platform/runtime';

type Balances = z.output<typeof walletSummarySchema>;

/**
 * Uses one statement, so a sale that clears meanwhile is counted exactly once. It scans only pending
 * rows, so its cost depends on about one day's trade and not on the ledger's length.
 */
export async function readBalances({ db }: Reader, businessId: string): Promise<Balances> {
  const pendingByDay = db
    .selectFrom('walletTxns')
    .select((eb) => [
      eb.fn.min('availableAt').as('firstAt'),
      eb.fn.max('availableAt').as('lastAt'),
      eb.fn.sum<number>('amountKobo').as('amountKobo'),
    ])
    .where('businessId', '=', businessId)
    .where('status', '=', 'pending')
    .groupBy(sql`(available_at at time zone interval '+01:00')::date`);
  const rows = await db
    .selectFrom('businesses')
    .leftJoin('wallets', 'wallets.businessId', 'businesses.id')
    .leftJoin(pendingByDay.as('pending'), (join) => join.onTrue())
    .select(['availableKobo', 'firstAt', 'lastAt', 'amountKobo'])
    .where('businesses.id', '=', businessId)
    .orderBy('firstAt')
    .execute();

  const clearing = rows.flatMap(({ firstAt, lastAt, amountKobo }) =>
    amountKobo ? [{ firstAt, lastAt, amountKobo }] : [],
  );
  return {
    availableKobo: rows[0]?.availableKobo ?? 0,
    pendingKobo: sumBy(clearing, ({ amountKobo }) => amountKobo),
    clearing,
  };
}
