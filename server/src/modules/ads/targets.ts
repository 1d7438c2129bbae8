import { adRefusal, type AdTarget } from '@rumfa/contract/ads/schemas';
import { convertReelToTarget } from '@rumfa/contract/ads/targets';
import type { CatalogueItem } from '@rumfa/contract/reels/schemas';

import type { Reader } from '../../platform/runtime';
import { assertInCatalogue, loadCatalogueItems } from '../reels/catalogue-items';
import { type LinkedReel, loadReels, readReel } from '../reels/queries';
import type { CampaignRow } from './tables';

type TargetRef = Pick<CampaignRow, 'targetType' | 'targetId'>;

/** What a campaign shows. For a reel, `catalogueItem` is the item that the reel links to. */
export interface AdContent {
  target: AdTarget;
  reel: LinkedReel | null;
  catalogueItem: CatalogueItem | null;
}

/** Loads the content of all `campaigns` in one batch, and returns a lookup for each of them. */
export async function loadAdContent(
  reader: Reader,
  campaigns: TargetRef[],
): Promise<(campaign: TargetRef) => AdContent> {
  const reelIds = campaigns
    .filter(({ targetType }) => targetType === 'reel')
    .map(({ targetId }) => targetId);
  const catalogueRefs = campaigns.flatMap(({ targetType, targetId }) =>
    targetType === 'reel' ? [] : [{ type: targetType, id: targetId }],
  );
  const reels = await loadReels(reader, reelIds);
  const items = await loadCatalogueItems(reader, catalogueRefs);

  return function getContent({ targetType, targetId }) {
    const reel = reels.find(({ id }) => targetType === 'reel' && id === targetId);
    if (reel) return { target: convertReelToTarget(reel), reel, catalogueItem: reel.linkedItem };
    const item = items.find(({ type, id }) => type === targetType && id === targetId);
    if (item) return { target: item, reel: null, catalogueItem: item };
    throw new Error(`No ${targetType} has the campaign's targetId ${targetId}.`);
  };
}

/** Refuses a target that is outside the branch or deleted, and a reel that is not live. */
export async function assertTargetExists(
  reader: Reader,
  branchId: string,
  { targetType, targetId }: TargetRef,
): Promise<void> {
  if (targetType !== 'reel')
    return assertInCatalogue(reader, branchId, { type: targetType, id: targetId });
  const { status } = await readReel(reader, { branchId, reelId: targetId });
  if (status !== 'live')
    throw adRefusal('ad_target_unavailable', 'Only a live reel can be promoted.');
}
