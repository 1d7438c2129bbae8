import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import type { FeedItem, FeedQuery } from '@rumfa/contract/explore/endpoints';
import type { CatalogueItem } from '@rumfa/contract/reels/schemas';
import { sql } from 'kysely';

import { mapPage } from '../../platform/paging';
import type { Reader, Runtime } from '../../platform/runtime';
import { loadAdContent } from '../ads/targets';
import { paginateReels } from '../reels/queries';
import { selectListedBranches } from './listed-branches';
import { sampleNearbyCampaigns } from './nearby-campaigns';

const REELS_PER_AD = 4;
/** Campaigns drawn beyond the page's ad count, to replace those whose target is unavailable. */
const OVERSAMPLE_COUNT = 20;

function omitUnavailableItem(item: CatalogueItem | null): CatalogueItem | null {
  return item?.availability === 'available' ? item : null;
}

async function listOrganicItems(reader: Reader, query: PageQuery): Promise<Paged<FeedItem>> {
  const liveReels = reader.db
    .selectFrom('reels')
    .innerJoin(selectListedBranches(reader).as('branch'), 'branch.id', 'reels.branchId')
    .selectAll('reels')
    .select(['branchName', 'businessName'])
    .where('status', '=', sql.lit('live'));
  return mapPage(await paginateReels(reader, liveReels, query), (reel) => ({
    sponsored: false,
    campaignId: null,
    branchId: reel.branchId,
    branchName: reel.branchName,
    businessName: reel.businessName,
    reel,
    catalogueItem: omitUnavailableItem(reel.linkedItem),
  }));
}

async function listSponsoredItems(
  runtime: Runtime,
  { lat, lng, limit }: FeedQuery,
): Promise<FeedItem[]> {
  if (lat === undefined || lng === undefined) return [];
  const adCount = Math.ceil(limit / REELS_PER_AD);
  const campaigns = await sampleNearbyCampaigns(runtime, { lat, lng }, adCount + OVERSAMPLE_COUNT);
  const getContent = await loadAdContent(runtime, campaigns);
  return campaigns
    .map((campaign) => ({ ...campaign, ...getContent(campaign) }))
    .filter(({ target }) => target.availability === 'available')
    .slice(0, adCount)
    .map((ad) => ({
      ...ad,
      sponsored: true,
      campaignId: ad.id,
      catalogueItem: omitUnavailableItem(ad.catalogueItem),
    }));
}

/** The cursor pages through the reels. Ads are drawn anew for each page. */
export async function readFeed(runtime: Runtime, query: FeedQuery): Promise<Paged<FeedItem>> {
  const [organicPage, sponsoredItems] = await Promise.all([
    listOrganicItems(runtime, query),
    listSponsoredItems(runtime, query),
  ]);
  const sponsoredReelIds = sponsoredItems.map(({ reel }) => reel?.id);
  const items = organicPage.items.filter(({ reel }) => !sponsoredReelIds.includes(reel?.id));
  for (const [index, sponsoredItem] of sponsoredItems.entries())
    items.splice(index * (REELS_PER_AD + 1), 0, sponsoredItem);
  return { items, nextCursor: organicPage.nextCursor };
}
