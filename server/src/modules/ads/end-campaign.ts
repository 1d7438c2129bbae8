import type { Tx } from '../../platform/runtime';
import { updateCampaign } from './campaign-rows';
import { settlePaidDay } from './daily-charges';
import type { CampaignRow } from './tables';

export async function endCampaign(tx: Tx, campaign: CampaignRow): Promise<void> {
  await settlePaidDay(tx, campaign);
  await updateCampaign(tx, campaign, { status: 'ended', billAt: null });
}
