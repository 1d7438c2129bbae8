import type { AdTarget } from '@rumfa/contract/ads/schemas';
import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { type Expression, sql } from 'kysely';

import type { Database } from '../../platform/database';
import type { Job } from '../../platform/jobs';
import { transact, type Tx } from '../../platform/runtime';
import { readBranch } from '../businesses/queries';
import { notify } from '../notifications/notify';
import { lockBalance } from '../wallet/ledger';
import { updateCampaign } from './campaign-rows';
import { chargeDay, settlePaidDay } from './daily-charges';
import { endCampaign } from './end-campaign';
import type { CampaignRow } from './tables';
import { loadAdContent } from './targets';

function notifyOwner(tx: Tx, { id, businessId, branchId }: CampaignRow, title: string): void {
  notify(tx, { type: 'ad', businessId, branchId, targetId: id, title });
}

function lockDueCampaigns(tx: Tx, businessId: string): Promise<CampaignRow[]> {
  return tx.db
    .selectFrom('adCampaigns')
    .innerJoin('branches', 'branches.id', 'adCampaigns.branchId')
    .selectAll('adCampaigns')
    .where('adCampaigns.businessId', '=', businessId)
    .where('billAt', 'is not', null)
    .where((eb) =>
      eb('billAt', '<=', tx.now)
        .or('adCampaigns.status', '=', 'insufficient_funds')
        .or('archived', '=', true),
    )
    .orderBy('adCampaigns.createdAt')
    .orderBy('adCampaigns.id')
    .forUpdate('adCampaigns')
    .execute();
}

async function billCampaign(tx: Tx, campaign: CampaignRow, target: AdTarget): Promise<void> {
  const today = lagosDate(tx.now);
  const branch = await readBranch(tx, campaign.branchId);
  if (campaign.endDate < today || target.availability === 'deleted' || branch.archived) {
    await endCampaign(tx, campaign);
    notifyOwner(tx, campaign, `Ad ended: ${target.name}`);
    return;
  }

  await updateCampaign(tx, campaign, { billAt: lagosInstant(shiftDate(today, 1)) });
  if (campaign.status === 'paused' || campaign.startDate > today) return;

  const isPaid = await chargeDay(tx, campaign, today);
  const status = isPaid ? 'active' : 'insufficient_funds';
  if (status === campaign.status) return;
  await updateCampaign(tx, campaign, { status });
  notifyOwner(
    tx,
    campaign,
    isPaid
      ? `Ad running again: ${target.name}`
      : `Not enough in your wallet for your ad: ${target.name}`,
  );
}

/** Settles past days and charges today for the business's due campaigns, oldest first. */
export async function billCampaigns(tx: Tx, businessId: string): Promise<void> {
  await lockBalance(tx, businessId);
  const campaigns = await lockDueCampaigns(tx, businessId);
  const getContent = await loadAdContent(tx, campaigns);

  // All refunds come first, so that the oldest campaign has first claim on them.
  const today = lagosDate(tx.now);
  for (const campaign of campaigns) {
    if (campaign.paidDate && campaign.paidDate < today) await settlePaidDay(tx, campaign);
  }
  for (const campaign of campaigns) await billCampaign(tx, campaign, getContent(campaign).target);
}

function selectDueBusinesses(db: Database, now: Date): Expression<{ id: string }> {
  const campaigns = db.selectFrom('adCampaigns').select('adCampaigns.businessId as id');
  const fundedAgain = campaigns
    .innerJoin('wallets', 'wallets.businessId', 'adCampaigns.businessId')
    .where('status', '=', sql.lit('insufficient_funds'))
    .whereRef('availableKobo', '>=', 'dailyBudgetKobo');
  const inArchivedBranch = campaigns
    .innerJoin('branches', 'branches.id', 'adCampaigns.branchId')
    .where('billAt', 'is not', null)
    .where('archived', '=', sql.lit(true));
  return campaigns.where('billAt', '<=', now).union(fundedAgain).union(inArchivedBranch);
}

/** Runs once for each business, so that its campaigns are charged in order. */
export const billCampaignsJob: Job = {
  name: 'bill-campaigns',
  isDeadline: true,
  due: selectDueBusinesses,
  run: (runtime, businessId) => transact(runtime, (tx) => billCampaigns(tx, businessId)),
};
