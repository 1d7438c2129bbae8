import { adUpdated } from '@rumfa/contract/ads/events';
import { adRefusal } from '@rumfa/contract/ads/schemas';
import {
  type CampaignAction,
  type CampaignStatus,
  isActionAllowed,
} from '@rumfa/contract/ads/status';
import { notFound } from '@rumfa/contract/core/refusal';
import type { UpdateObject } from 'kysely';

import { tellBranch } from '../../platform/announce';
import type { BranchMember } from '../../platform/callers';
import type { Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { lockBalance } from '../wallet/ledger';
import { selectBranchCampaigns } from './queries';
import type { CampaignRow } from './tables';

const CONFLICT_MESSAGES: Record<CampaignStatus, string> = {
  draft: 'This ad has not started yet.',
  active: 'This ad is already running.',
  insufficient_funds: 'This ad has started and is waiting for money in your wallet.',
  paused: 'This ad is paused.',
  ended: 'This ad has ended.',
};

/** Locks the wallet and then the campaign, as billing does. Refuses an `action` that the status does not allow. */
export async function lockCampaign(
  tx: Tx,
  { businessId, branchId }: BranchMember,
  campaignId: string,
  action: CampaignAction,
): Promise<CampaignRow> {
  await lockBalance(tx, businessId);
  const campaign = await selectBranchCampaigns(tx, branchId)
    .where('id', '=', campaignId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('ad'));
  if (!isActionAllowed(campaign.status, action))
    throw adRefusal('ad_status_conflict', CONFLICT_MESSAGES[campaign.status]);
  return campaign;
}

/** Updates a locked campaign and emits `ad:updated`. */
export async function updateCampaign(
  tx: Tx,
  { id, branchId }: CampaignRow,
  changes: UpdateObject<Tables, 'adCampaigns'>,
): Promise<CampaignRow> {
  tellBranch(tx, adUpdated, { branchId, campaignId: id });
  return tx.db
    .updateTable('adCampaigns')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
