import { RADIUS_KM } from '@rumfa/contract/ads/schemas';
import type { Point } from '@rumfa/contract/core/fields';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { sql } from 'kysely';

import type { Runtime } from '../../platform/runtime';
import type { CampaignRow } from '../ads/tables';
import { selectListedBranches } from './listed-branches';

export const KM_PER_DEGREE_LAT = 111.195;

type NearbyCampaign = Pick<CampaignRow, 'id' | 'branchId' | 'targetType' | 'targetId'> & {
  branchName: string;
  businessName: string;
};

/** Draws up to `sampleSize` paid campaigns whose radius covers `viewer`, weighted by daily budget. */
export function sampleNearbyCampaigns(
  runtime: Runtime,
  viewer: Point,
  sampleSize: number,
): Promise<NearbyCampaign[]> {
  // The equirectangular approximation, which is accurate at distances up to RADIUS_KM.max.
  const kmPerDegreeLng = KM_PER_DEGREE_LAT * Math.cos((viewer.lat * Math.PI) / 180);
  const distanceKm = sql<number>`sqrt(
    ((branch.lat - ${viewer.lat}) * ${KM_PER_DEGREE_LAT}) ^ 2 +
    ((branch.lng - ${viewer.lng}) * ${kmPerDegreeLng}) ^ 2)`;
  const maxLatOffset = RADIUS_KM.max / KM_PER_DEGREE_LAT;
  const maxLngOffset = RADIUS_KM.max / kmPerDegreeLng;
  // Sorting by an exponential variate over the weight is weighted sampling without replacement.
  const sampleKey = sql`-ln(1 - random()) / daily_budget_kobo`;

  return runtime.db
    .selectFrom('adCampaigns')
    .innerJoin(selectListedBranches(runtime).as('branch'), 'branch.id', 'adCampaigns.branchId')
    .select(['adCampaigns.id', 'branchId', 'targetType', 'targetId', 'branchName', 'businessName'])
    .where('status', '=', sql.lit('active'))
    .where('paidDate', '=', lagosDate(runtime.now()))
    .where((eb) => eb.between('branch.lat', viewer.lat - maxLatOffset, viewer.lat + maxLatOffset))
    .where((eb) => eb.between('branch.lng', viewer.lng - maxLngOffset, viewer.lng + maxLngOffset))
    .where('radiusKm', '>=', distanceKm)
    .orderBy(sampleKey)
    .limit(sampleSize)
    .execute();
}
