import { businessRefusal } from '@rumfa/contract/businesses/schemas';
import { notFound } from '@rumfa/contract/core/refusal';

import type { Tx } from '../../platform/runtime';
import type { BusinessRow } from './tables';

/** Serialises changes to the business, its set of branches and its staff. Take it before any branch lock. */
export function lockBusiness(tx: Tx, businessId: string): Promise<BusinessRow> {
  return tx.db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('business'));
}

export async function lockTradingBusiness(tx: Tx, businessId: string): Promise<BusinessRow> {
  const business = await lockBusiness(tx, businessId);
  if (business.closedAt)
    throw businessRefusal(
      'business_closed',
      `${business.name} has closed for good. You can start another business from your account.`,
    );
  return business;
}

export function changeBusiness(
  tx: Tx,
  businessId: string,
  changes: Partial<BusinessRow>,
): Promise<BusinessRow> {
  return tx.db
    .updateTable('businesses')
    .set(changes)
    .where('id', '=', businessId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
