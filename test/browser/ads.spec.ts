import { expect } from '@playwright/test';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { exploreEndpoints } from '@rumfa/contract/explore/endpoints';
import { reportImpressions } from '@rumfa/dev/actors/explore';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { DELIVERY_TO_IKATE, serveOrder } from '@rumfa/dev/actors/orders';

import { creditWallet } from '../support/ads';
import { ledgerOf } from '../support/records';
import { openShop } from '../support/shop';
import { getButton, getVisibleText, selectTab, test } from './fixtures';

async function viewAdInFeed({ marketplace, branchId }, viewerIds: string[]) {
  const { lat, lng } = DELIVERY_TO_IKATE;
  const { items } = await marketplace(exploreEndpoints.exploreFeed, { query: { lat, lng } });
  const { campaignId } = items.find((item) => item.sponsored && item.branchId === branchId);
  await reportImpressions(marketplace, campaignId, viewerIds);
}

test('an ad runs over several days, through empty funds and back', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack, { priceKobo: 1_000_000 });
  await creditWallet(stack, shop, 150_000);
  await signInAs(shop);

  await test.step('day 1: the ad takes the whole balance', async () => {
    await selectTab(page, 'More');
    await getButton(page, /^Ads/).click();
    await getButton(page, 'New ad').click();
    await getButton(page, /^Party jollof/).click();
    await getButton(page, 'Increase daily budget').click();
    for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await getButton(page, 'Next').click();
    await expect(getVisibleText(page, '₦10,500.00')).toBeVisible();
    await getButton(page, 'Start ad').click();
    await expect(getVisibleText(page, 'Active')).toBeVisible();
    await viewAdInFeed(shop, ['tunde', 'aisha']);
  });

  await test.step('day 2: the wallet is empty', async () => {
    await stack.passTime(DAY_MINUTES);
    await expect(getVisibleText(page, 'Insufficient funds')).toBeVisible();
    await openForOrders(shop);
    await serveOrder(shop, (await shop.paidOrder()).id);
  });

  await test.step('day 3: a sale clears and the ad resumes', async () => {
    await stack.passTime(DAY_MINUTES);
    await expect(getVisibleText(page, 'Active')).toBeVisible();
    await viewAdInFeed(shop, ['tunde']);
    await expect(page.getByLabel('Impressions: 3')).toBeVisible();
    await expect(page.getByLabel('Reach: 2')).toBeVisible();
  });

  await test.step('day 4: the ad is ended before anyone sees it', async () => {
    await stack.passTime(DAY_MINUTES);
    await getButton(page, 'End').click();
    await getButton(page, 'End ad').click();
    await expect(getVisibleText(page, '2 days paid · 1 unseen day paid back')).toBeVisible();
  });

  expect(await ledgerOf(stack, shop)).toEqual([
    ['qr', 150_000, 'available'],
    ['ad_day', -150_000, 'available'],
    ['order', 1_000_000, 'available'],
    ['service_fee', -50_000, 'available'],
    ['ad_day', -150_000, 'available'],
    ['ad_day', -150_000, 'available'],
    ['ad_day_unused', 150_000, 'available'],
  ]);
});
