import type { AdFunding } from '@rumfa/contract/ads/schemas';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { sql } from 'kysely';

import type { Runtime } from '../../platform/runtime';

export function readAdFunding({ db, now }: Runtime, businessId: string): Promise<AdFunding> {
  const tomorrow = shiftDate(lagosDate(now()), 1);
  return db
    .selectFrom('adCampaigns')
    .select([
      sql<number>`count(*)`.as('activeCount'),
      sql<number>`coalesce(sum(daily_budget_kobo), 0)`.as('dailyBudgetKobo'),
    ])
    .where('businessId', '=', businessId)
    .where('billAt', 'is not', null)
    .where('status', '=', 'active')
    .where('startDate', '<=', tomorrow)
    .where('endDate', '>=', tomorrow)
    .executeTakeFirstOrThrow();
}
