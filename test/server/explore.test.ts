import { randomUUID } from 'node:crypto';

import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { distanceKm } from '@rumfa/contract/addresses/distance';
import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { exploreEndpoints } from '@rumfa/contract/explore/endpoints';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import { addService } from '@rumfa/dev/actors/bookings';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { reportImpressions } from '@rumfa/dev/actors/explore';
import { addProduct } from '@rumfa/dev/actors/products';
import { readAllPages } from '@rumfa/dev/customer/visit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { archiveBranch, createAdvertiser } from '../support/ads';
import { createVideo, postProcessedReel } from '../support/videos';
import { serverForTests } from './harness';

const stack = await serverForTests();
const marketplace = marketplaceOf(stack);
let advertiserCount = 0;

/** Each advertiser is a degree east of the last, so no test's ads compete with another's. */
async function createIsolatedAdvertiser(balanceKobo = 10_000_000) {
  advertiserCount += 1;
  const position = { lat: 9, lng: advertiserCount };
  const location = { address: '1 Market Road', area: 'Wuse, Abuja', ...position };
  return { ...(await createAdvertiser(stack, balanceKobo, { location })), position };
}

async function fetchBranchItems({ branchId, position }, viewerPosition = position) {
  const { items } = await marketplace(exploreEndpoints.exploreFeed, {
    query: { ...viewerPosition, limit: 100 },
  });
  return items.filter((item) => item.branchId === branchId);
}

describe('reels in the feed', () => {
  test('paging returns each live reel once, newest first', async () => {
    const advertiser = await createIsolatedAdvertiser();
    for (const caption of ['First', 'Second', 'Third']) {
      stack.clock.advance(1);
      await postProcessedReel(stack, advertiser, { caption });
    }
    const items = await readAllPages((cursor) =>
      marketplace(exploreEndpoints.exploreFeed, { query: { cursor, limit: 2 } }),
    );
    const branchItems = items.filter(({ branchId }) => branchId === advertiser.branchId);
    expect(branchItems.map(({ reel }) => reel.caption)).toEqual(['Third', 'Second', 'First']);
  });

  test('a rejected reel is absent', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await postProcessedReel(stack, advertiser, { video: await createVideo(61) });
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('a reel is shown without its link while the product is out of stock', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id } = await addProduct(advertiser, { name: 'Zobo', stock: 0 });
    await postProcessedReel(stack, advertiser, { link: { type: 'product', id } });
    expect(await fetchBranchItems(advertiser)).toMatchObject([
      { sponsored: false, catalogueItem: null },
    ]);
  });

  test('the reels and ads of an archived branch are absent', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await postProcessedReel(stack, advertiser);
    await advertiser.addCampaign();
    await archiveBranch(advertiser);
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('the reels of a deleted business are absent', async () => {
    const advertiser = await createIsolatedAdvertiser(0);
    await postProcessedReel(stack, advertiser);
    await advertiser.call(accountDeletionEndpoints.accountDelete, { body: { forfeitKobo: 0 } });
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });
});

describe('ads in the feed', () => {
  test('an active ad is marked as sponsored', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id } = await advertiser.addCampaign();
    expect(await fetchBranchItems(advertiser)).toMatchObject([
      {
        sponsored: true,
        campaignId: id,
        catalogueItem: { name: 'Party jollof', priceLabel: '₦3,500.00' },
      },
    ]);
  });

  test('a promoted reel appears once on a page', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id } = await postProcessedReel(stack, advertiser);
    await advertiser.addCampaign({ targetType: 'reel', targetId: id });
    expect(await fetchBranchItems(advertiser)).toMatchObject([{ sponsored: true, reel: { id } }]);
  });

  test('an ad appears exactly for the viewers within its radius', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await advertiser.addCampaign({ radiusKm: 10 });
    const offsetDegrees = fc
      .noBias(fc.integer({ min: -110, max: 110 }))
      .map((thousandths) => thousandths / 1000);
    const { position } = advertiser;
    await fc.assert(
      fc.asyncProperty(offsetDegrees, offsetDegrees, async (latOffset, lngOffset) => {
        const viewer = { lat: position.lat + latOffset, lng: position.lng + lngOffset };
        const expectedCount = distanceKm(position, viewer) <= 10 ? 1 : 0;
        expect(await fetchBranchItems(advertiser, viewer)).toHaveLength(expectedCount);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('a viewer without a position sees no ads', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await advertiser.addCampaign();
    expect(await fetchBranchItems(advertiser, {})).toEqual([]);
  });

  test.each([
    ['a draft', { status: 'draft' }],
    ['an ad before its start date', { startDate: '2027-03-02' }],
    ['an ad with insufficient funds', { dailyBudgetKobo: 200_000 }],
  ])('%s is absent', async (_description, fields) => {
    const advertiser = await createIsolatedAdvertiser(100_000);
    await advertiser.addCampaign(fields);
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('a paused ad is absent', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await advertiser.callCampaign(adEndpoints.campaignPause, await advertiser.addCampaign());
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('an ad is absent after its end date even when the job is late', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await advertiser.addCampaign({ endDate: '2027-03-01' });
    stack.clock.advance(DAY_MINUTES);
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('an ad for an out-of-stock product is absent', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id } = await addProduct(advertiser, { name: 'Zobo', stock: 0 });
    await advertiser.addCampaign({ targetId: id });
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('an ad for a service appears only if the service is available', async () => {
    const advertiser = await createIsolatedAdvertiser();
    for (const fields of [{ name: 'Braids' }, { name: 'Nails', available: false }]) {
      const { id } = await addService(advertiser, fields);
      await advertiser.addCampaign({ targetType: 'service', targetId: id });
    }
    expect(await fetchBranchItems(advertiser)).toMatchObject([
      { catalogueItem: { name: 'Braids' } },
    ]);
  });

  test('a removed reel and its ad are absent', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id: reelId, branchId } = await postProcessedReel(stack, advertiser);
    await advertiser.addCampaign({ targetType: 'reel', targetId: reelId });
    await advertiser.call(reelEndpoints.reelRemove, { branchId, reelId });
    expect(await fetchBranchItems(advertiser)).toEqual([]);
  });

  test('a page has one ad for every four of its limit', async () => {
    const advertiser = await createIsolatedAdvertiser();
    await Promise.all([1, 2, 3].map(() => advertiser.addCampaign()));
    const { items } = await marketplace(exploreEndpoints.exploreFeed, {
      query: { ...advertiser.position, limit: 8 },
    });
    expect(items.filter(({ sponsored }) => sponsored)).toHaveLength(2);
  });
});

describe('view reports', () => {
  test('concurrent repeats of a reel view count once', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const { id: reelId, branchId } = await postProcessedReel(stack, advertiser);
    const viewId = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() =>
        marketplace(exploreEndpoints.reelViewsReport, {
          reelId,
          body: { viewIds: [viewId, viewId] },
        }),
      ),
    );
    expect(await advertiser.call(reelEndpoints.reelDetail, { branchId, reelId })).toMatchObject({
      views: 1,
    });
  });

  test('concurrent repeats of an impression count once', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const campaign = await advertiser.addCampaign();
    const impression = { id: randomUUID(), viewerId: 'tunde' };
    await Promise.all(
      [1, 2, 3].map(() =>
        marketplace(exploreEndpoints.adImpressionsReport, {
          campaignId: campaign.id,
          body: { impressions: [impression, impression] },
        }),
      ),
    );
    expect(await advertiser.readCampaign(campaign)).toMatchObject({ impressions: 1, reach: 1 });
  });

  test('reach counts a viewer once across days', async () => {
    const advertiser = await createIsolatedAdvertiser();
    const campaign = await advertiser.addCampaign();
    await reportImpressions(marketplace, campaign.id, ['tunde', 'tunde', 'aisha']);
    await stack.passTime(DAY_MINUTES);
    await reportImpressions(marketplace, campaign.id, ['tunde', 'efe']);
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      reach: 3,
      impressions: 5,
      days: [{ impressions: 3 }, { impressions: 2 }],
    });
  });

  test('an impression on an unpaid day is not counted', async () => {
    const advertiser = await createIsolatedAdvertiser(0);
    expect(await advertiser.reportImpression(await advertiser.addCampaign())).toEqual({
      recordedCount: 0,
    });
  });
});
