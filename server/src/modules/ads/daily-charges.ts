import { walletUpdated } from '@rumfa/contract/wallet/events';
import { sql } from 'kysely';

import type { Tx } from '../../platform/runtime';
import { emitToOwner } from '../wallet/emit-to-owner';
import { type Entry, lockBalance, post } from '../wallet/ledger';
import { updateCampaign } from './campaign-rows';
import type { CampaignRow } from './tables';

/** Posts `entry` to the ledger and applies it to the campaign's `spendKobo`. */
async function postCampaignEntry(tx: Tx, campaign: CampaignRow, entry: Entry): Promise<void> {
  const { id: targetId, businessId, branchId } = campaign;
  post(
    tx,
    { businessId, branchId, targetId, paymentRef: null, status: 'available', availableAt: tx.now },
    [entry],
  );
  await updateCampaign(tx, campaign, { spendKobo: sql`spend_kobo - ${entry.amountKobo}` });
  await emitToOwner(tx, walletUpdated, { businessId });
}

/** Charges the daily budget for `date` at most once. Returns false when the balance is too low. */
export async function chargeDay(tx: Tx, campaign: CampaignRow, date: string): Promise<boolean> {
  const { id: campaignId, businessId, dailyBudgetKobo } = campaign;
  const chargedDay = await tx.db
    .selectFrom('adDays')
    .select('date')
    .where('campaignId', '=', campaignId)
    .where('date', '=', date)
    .executeTakeFirst();
  if (chargedDay) return true;
  if ((await lockBalance(tx, businessId)) < dailyBudgetKobo) return false;

  await tx.db
    .insertInto('adDays')
    .values({ campaignId, date, spendKobo: dailyBudgetKobo })
    .execute();
  await postCampaignEntry(tx, campaign, {
    reason: 'ad_day',
    amountKobo: -dailyBudgetKobo,
    ref: `ad-${campaignId}-${date}`,
  });
  await updateCampaign(tx, campaign, { paidDate: date });
  return true;
}

/** Closes `paidDate` to further impressions, and refunds it if it had none. Idempotent. */
export async function settlePaidDay(tx: Tx, campaign: CampaignRow): Promise<void> {
  const { id: campaignId, paidDate, dailyBudgetKobo } = campaign;
  if (!paidDate) return;
  await updateCampaign(tx, campaign, { paidDate: null });
  const unusedDay = await tx.db
    .updateTable('adDays')
    .set({ spendKobo: 0 })
    .where('campaignId', '=', campaignId)
    .where('date', '=', paidDate)
    .where('impressions', '=', 0)
    .where('spendKobo', '>', 0)
    .returning('date')
    .executeTakeFirst();
  if (!unusedDay) return;
  await postCampaignEntry(tx, campaign, {
    reason: 'ad_day_unused',
    amountKobo: dailyBudgetKobo,
    ref: `ad-${campaignId}-${paidDate}-unused`,
  });
}
