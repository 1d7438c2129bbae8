import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { IN_PROGRESS_STATUSES } from '@rumfa/contract/payouts/schemas';

import { paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { PayoutRow } from './tables';

export function findPayout({ db }: Reader, payoutId: string): Promise<PayoutRow | undefined> {
  return db.selectFrom('payouts').selectAll().where('id', '=', payoutId).executeTakeFirst();
}

export async function readPayout(
  reader: Reader,
  { businessId, payoutId }: { businessId: string; payoutId: string },
): Promise<PayoutRow> {
  const payout = await findPayout(reader, payoutId);
  if (payout?.businessId !== businessId) throw notFound('payout');
  return payout;
}

export function listPayouts(
  { db }: Reader,
  businessId: string,
  query: PageQuery,
): Promise<Paged<PayoutRow>> {
  return paginate(
    db.selectFrom('payouts').selectAll().where('businessId', '=', businessId),
    query,
    { by: { createdAt: instant, id }, direction: 'desc' },
  );
}

export async function countPayoutsInProgress({ db }: Reader, businessId: string): Promise<number> {
  const { count } = await db
    .selectFrom('payouts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .where('status', 'in', IN_PROGRESS_STATUSES)
    .executeTakeFirstOrThrow();
  return count;
}
