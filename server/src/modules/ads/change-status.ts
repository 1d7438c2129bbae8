import { clampToToday } from '@rumfa/contract/ads/cost';
import { adRefusal } from '@rumfa/contract/ads/schemas';
import { lagosDate } from '@rumfa/contract/core/lagos-time';

import type { Tx } from '../../platform/runtime';
import { billCampaigns } from './bill-campaigns';
import { updateCampaign } from './campaign-rows';
import type { CampaignRow } from './tables';
import { assertTargetExists } from './targets';

export async function startCampaign(tx: Tx, campaign: CampaignRow): Promise<void> {
  const today = lagosDate(tx.now);
  if (campaign.endDate < today)
    throw adRefusal('ad_dates_passed', 'The dates of this ad have passed. Choose new dates.');
  await assertTargetExists(tx, campaign.branchId, campaign);
  await updateCampaign(tx, campaign, {
    status: 'active',
    startDate: clampToToday(campaign.startDate, today),
    billAt: tx.now,
  });
  await billCampaigns(tx, campaign.businessId);
}

/** Today stays paid for, so resuming before midnight is free. */
export async function pauseCampaign(tx: Tx, campaign: CampaignRow): Promise<void> {
  await updateCampaign(tx, campaign, { status: 'paused' });
}

export async function resumeCampaign(tx: Tx, campaign: CampaignRow): Promise<void> {
  await updateCampaign(tx, campaign, { status: 'active', billAt: tx.now });
  await billCampaigns(tx, campaign.businessId);
}
