import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { notFound } from '@rumfa/contract/core/refusal';
import type { Impression } from '@rumfa/contract/explore/endpoints';
import { intersectionBy, uniqBy } from 'es-toolkit';

import type { Tx } from '../../platform/runtime';
import { updateCampaign } from './campaign-rows';

/** Returns the impressions whose ids were not reported before. */
async function insertImpressions(
  tx: Tx,
  campaignId: string,
  impressions: Impression[],
): Promise<Impression[]> {
  const insertedRows = await tx.db
    .insertInto('adImpressions')
    .values(impressions.map(({ id }) => ({ campaignId, id })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const distinctImpressions = uniqBy(impressions, ({ id }) => id);
  return intersectionBy(distinctImpressions, insertedRows, ({ id }) => id);
}

/** Returns the number of viewers who had not seen the campaign before. */
async function insertViewers(
  tx: Tx,
  campaignId: string,
  impressions: Impression[],
): Promise<number> {
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('adViewers')
    .values(impressions.map(({ viewerId }) => ({ campaignId, viewerId })))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Returns how many of `impressions` were new. A campaign that has not paid for today records none. */
export async function recordImpressions(
  tx: Tx,
  campaignId: string,
  impressions: Impression[],
): Promise<number> {
  // Billing takes the same lock, so a day is never both refunded and counted.
  const campaign = await tx.db
    .selectFrom('adCampaigns')
    .selectAll()
    .where('id', '=', campaignId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('ad'));
  const today = lagosDate(tx.now);
  if (campaign.paidDate !== today) return 0;

  const newImpressions = await insertImpressions(tx, campaignId, impressions);
  if (newImpressions.length === 0) return 0;
  const newViewerCount = await insertViewers(tx, campaignId, newImpressions);
  await tx.db
    .updateTable('adDays')
    .set((eb) => ({ impressions: eb('impressions', '+', newImpressions.length) }))
    .where('campaignId', '=', campaignId)
    .where('date', '=', today)
    .execute();
  await updateCampaign(tx, campaign, {
    impressions: campaign.impressions + newImpressions.length,
    reach: campaign.reach + newViewerCount,
  });
  return newImpressions.length;
}
