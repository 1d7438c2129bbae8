import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import type { Campaign, CampaignFields } from '@rumfa/contract/ads/schemas';

import type { Merchant } from './merchant';

type CampaignRequest = Pick<CampaignFields, 'targetType' | 'targetId' | 'startDate' | 'endDate'> &
  Partial<CampaignFields & { id: string }>;

/** By default the campaign starts at once, at ₦1,000 a day within 5 km. */
export function addCampaign(
  { call, branchId }: Merchant,
  request: CampaignRequest,
): Promise<Campaign> {
  return call(adEndpoints.campaignCreate, {
    branchId,
    body: { id: randomUUID(), status: 'active', dailyBudgetKobo: 100_000, radiusKm: 5, ...request },
  });
}
