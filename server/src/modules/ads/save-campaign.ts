import { adUpdated } from '@rumfa/contract/ads/events';
import type { CampaignFields } from '@rumfa/contract/ads/schemas';
import { idTaken } from '@rumfa/contract/core/refusal';

import { tellBranch } from '../../platform/announce';
import type { BranchMember } from '../../platform/callers';
import type { Tx } from '../../platform/runtime';
import { updateCampaign } from './campaign-rows';
import { startCampaign } from './change-status';
import { selectBranchCampaigns } from './queries';
import type { CampaignRow } from './tables';
import { assertTargetExists } from './targets';

export async function createCampaign(
  tx: Tx,
  { businessId, branchId }: BranchMember,
  { status, ...settings }: CampaignFields & { id: string },
): Promise<void> {
  const draft = await tx.db
    .insertInto('adCampaigns')
    .values({ ...settings, businessId, branchId, status: 'draft', createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!draft) {
    await selectBranchCampaigns(tx, branchId)
      .where('id', '=', settings.id)
      .executeTakeFirstOrThrow(idTaken);
    return;
  }
  await assertTargetExists(tx, branchId, draft);
  tellBranch(tx, adUpdated, { branchId, campaignId: draft.id });
  if (status === 'active') await startCampaign(tx, draft);
}

export async function editDraft(
  tx: Tx,
  draft: CampaignRow,
  { status, ...settings }: CampaignFields,
): Promise<void> {
  await assertTargetExists(tx, draft.branchId, settings);
  const editedDraft = await updateCampaign(tx, draft, settings);
  if (status === 'active') await startCampaign(tx, editedDraft);
}

export async function deleteDraft(tx: Tx, { id, branchId }: CampaignRow): Promise<void> {
  await tx.db.deleteFrom('adCampaigns').where('id', '=', id).execute();
  tellBranch(tx, adUpdated, { branchId, campaignId: id });
}
