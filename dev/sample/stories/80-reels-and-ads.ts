import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { shiftDate } from '@rumfa/contract/core/lagos-time';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import type { CatalogueRef } from '@rumfa/contract/reels/schemas';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';

import { addCampaign } from '../../actors/ads';
import { reportImpressions, reportReelViews } from '../../actors/explore';
import type { Merchant } from '../../actors/merchant';
import { postReel } from '../../actors/reels';
import {
  drawBraids,
  drawGrill,
  drawJollofPot,
  drawZoboGlass,
  drawZumaSunrise,
} from '../reel-scenes';
import { renderReel } from '../render-reel';
import { inTurn, type Story, type World } from '../world';

const REELS = [
  {
    owner: 'hotel',
    scene: drawZumaSunrise,
    linkSearch: 'suite',
    viewCount: 163,
    caption: 'Wake up to Zuma Rock. Breakfast and steady power come with every room.',
  },
  {
    owner: 'salon',
    scene: drawBraids,
    linkSearch: 'braids',
    viewCount: 341,
    caption: 'Knotless braids with beads, light on your edges.',
  },
  {
    owner: 'restaurant',
    scene: drawGrill,
    linkSearch: 'turkey',
    viewCount: 212,
    caption: 'The grill is lit every evening from five.',
  },
  {
    owner: 'restaurant',
    scene: drawZoboGlass,
    linkSearch: 'zobo',
    viewCount: 275,
    caption: 'Ice-cold zobo with ginger and pineapple.',
  },
  {
    owner: 'restaurant',
    scene: drawJollofPot,
    linkSearch: 'jollof',
    viewCount: 486,
    caption: 'Firewood jollof, smoky to the last grain.',
  },
] as const;

/** The restaurant's campaigns. Without `productSearch`, the target is its newest reel. */
const CAMPAIGNS = [
  { startDaysAgo: 30, dayCount: 7, dailyBudgetKobo: 100_000, radiusKm: 3, productSearch: 'zobo' },
  { startDaysAgo: 10, dayCount: 21, dailyBudgetKobo: 150_000, radiusKm: 15 },
  { startDaysAgo: 3, dayCount: 14, dailyBudgetKobo: 50_000, radiusKm: 5, productSearch: 'ofada' },
];

const DAILY_IMPRESSIONS_PER_NAIRA = [0.09, 0.12, 0.1, 0.15, 0.19, 0.14, 0.11, 0.08];

async function findCatalogueRef(
  { call, branchId }: Merchant,
  search: string,
): Promise<CatalogueRef | null> {
  const input = { branchId, query: { search } };
  const [product] = (await call(productEndpoints.productList, input)).items;
  if (product) return { type: 'product', id: product.id };
  const [service] = (await call(serviceEndpoints.serviceList, input)).items;
  return service ? { type: 'service', id: service.id } : null;
}

async function findNewestReelRef({
  call,
  branchId,
}: Merchant): Promise<{ type: 'reel'; id: string } | null> {
  const [reel] = (await call(reelEndpoints.reelList, { branchId, query: {} })).items;
  return reel ? { type: 'reel', id: reel.id } : null;
}

async function startSampleCampaign(
  restaurant: Merchant,
  { dayCount, dailyBudgetKobo, radiusKm, productSearch }: (typeof CAMPAIGNS)[number],
  startDate: string,
): Promise<void> {
  const target = productSearch
    ? await findCatalogueRef(restaurant, productSearch)
    : await findNewestReelRef(restaurant);
  if (!target)
    throw new Error(`No sample campaign target matches productSearch "${productSearch}".`);
  await addCampaign(restaurant, {
    targetType: target.type,
    targetId: target.id,
    dailyBudgetKobo,
    radiusKm,
    startDate,
    endDate: shiftDate(startDate, dayCount - 1),
  });
}

/** The viewer ids of consecutive days overlap, so reach grows more slowly than impressions. */
async function reportDailyImpressions(
  { restaurant: { call, branchId }, marketplace }: World,
  daysAgo: number,
): Promise<void> {
  const { items } = await call(adEndpoints.campaignList, { branchId, query: {} });
  for (const campaign of items.filter(({ status }) => status === 'active')) {
    const impressionCount = Math.round(
      (campaign.dailyBudgetKobo / 100) * inTurn(DAILY_IMPRESSIONS_PER_NAIRA, daysAgo),
    );
    const firstViewerIndex = Math.max(0, campaign.reach - Math.round(impressionCount / 3));
    const viewerIds = Array.from(
      { length: impressionCount },
      (_, index) => `viewer-${firstViewerIndex + index}`,
    );
    await reportImpressions(marketplace, campaign.id, viewerIds);
  }
}

const reelsAndAds: Story = {
  async setUp(world) {
    for (const { owner, scene, linkSearch, viewCount, caption } of REELS) {
      const link = await findCatalogueRef(world[owner], linkSearch);
      const reel = await postReel(world.stack, world[owner], {
        ...(await renderReel(scene)),
        caption,
        link,
      });
      await world.stack.passTime(0);
      await reportReelViews(world.marketplace, reel.id, viewCount);
    }
  },

  async eachDay(world, { date, daysAgo }) {
    const campaign = CAMPAIGNS.find(({ startDaysAgo }) => startDaysAgo === daysAgo);
    if (campaign) await startSampleCampaign(world.restaurant, campaign, date);
    await reportDailyImpressions(world, daysAgo);
  },

  today: (world) => reportDailyImpressions(world, 0),
};
export default reelsAndAds;
