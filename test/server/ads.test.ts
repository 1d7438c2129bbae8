import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { adUpdated } from '@rumfa/contract/ads/events';
import { DAY_MINUTES, lagosInstant } from '@rumfa/contract/core/lagos-time';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { addBankAccount, requestPayout } from '@rumfa/dev/actors/payouts';
import { describe, expect, test } from 'vitest';

import { archiveBranch, createAdvertiser, creditWallet } from '../support/ads';
import { alertsOf, availableOf, ledgerOf } from '../support/records';
import { createVideo, postProcessedReel } from '../support/videos';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();
const {
  campaignStart,
  campaignPause,
  campaignResume,
  campaignEnd,
  campaignUpdate,
  campaignDelete,
} = adEndpoints;

const CHARGE = ['ad_day', -100_000, 'available'];
const REFUND = ['ad_day_unused', 100_000, 'available'];

async function readAdLedger(advertiser) {
  return (await ledgerOf(stack, advertiser)).filter(([reason]) => reason.startsWith('ad_'));
}

function runJobsAt(date: string, time = '00:00') {
  stack.clock.set(lagosInstant(date, time));
  return stack.passTime(0);
}

describe('daily charges', () => {
  test("starting takes one day's budget", async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    expect(await advertiser.addCampaign()).toMatchObject({ status: 'active', spendKobo: 100_000 });
    expect(await availableOf(stack, advertiser)).toBe(400_000);
  });

  test('the next day is charged at Lagos midnight and not before', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    await advertiser.reportImpression(await advertiser.addCampaign());
    await runJobsAt('2027-03-01', '23:59');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE]);
    await runJobsAt('2027-03-02');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE, CHARGE]);
  });

  test('the end date is the last day charged', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign({ endDate: '2027-03-02' });
    for (const date of ['2027-03-02', '2027-03-03']) {
      await advertiser.reportImpression(campaign);
      await runJobsAt(date);
    }
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      status: 'ended',
      spendKobo: 200_000,
    });
  });

  test('a scheduled campaign is first charged on its start date', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign({ startDate: '2027-03-03' });
    await runJobsAt('2027-03-02');
    await runJobsAt('2027-03-03');
    expect((await advertiser.readCampaign(campaign)).days).toEqual([
      { date: '2027-03-03', spendKobo: 100_000, impressions: 0 },
    ]);
  });

  test('days on which no job ran are not charged afterwards', async () => {
    const advertiser = await createAdvertiser(stack, 900_000);
    await advertiser.reportImpression(await advertiser.addCampaign());
    await runJobsAt('2027-03-05', '12:00');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE, CHARGE]);
  });

  test('concurrent repeats of a create charge once', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => advertiser.addCampaign({ id })));
    expect(await readAdLedger(advertiser)).toEqual([CHARGE]);
  });

  test('a payout and an ad cannot spend the same money', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    await addBankAccount(advertiser);
    await Promise.allSettled([
      requestPayout(advertiser, 100_000),
      advertiser.addCampaign(),
      advertiser.addCampaign(),
    ]);
    expect(await availableOf(stack, advertiser)).toBe(0);
  });

  test("the midnight charge is emitted to the owner's socket", async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const { id: campaignId, branchId } = await advertiser.addCampaign();
    const listener = await listenAs(stack, advertiser.token);
    await runJobsAt('2027-03-02');
    await expect
      .poll(() => listener.heard(adUpdated.name))
      .toContainEqual({ branchId, campaignId });
  });
});

describe('days without impressions', () => {
  test('a day without impressions is refunded at midnight', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign({ endDate: '2027-03-01' });
    await runJobsAt('2027-03-02');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE, REFUND]);
    expect(await advertiser.readCampaign(campaign)).toMatchObject({ spendKobo: 0 });
  });

  test('the refund pays for the next day', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    await advertiser.addCampaign();
    await runJobsAt('2027-03-02');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE, REFUND, CHARGE]);
  });

  test('two concurrent ends refund the day once', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    const campaign = await advertiser.addCampaign();
    const outcomes = await outcomesOf(
      [1, 2].map(() => advertiser.callCampaign(campaignEnd, campaign)),
    );
    expect(outcomes).toEqual(['ad_status_conflict', 'ok']);
    expect(await readAdLedger(advertiser)).toEqual([CHARGE, REFUND]);
  });

  test('ending after an impression refunds nothing', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    const campaign = await advertiser.addCampaign();
    await advertiser.reportImpression(campaign);
    await advertiser.callCampaign(campaignEnd, campaign);
    await runJobsAt('2027-03-02');
    expect(await readAdLedger(advertiser)).toEqual([CHARGE]);
  });

  test('an impression that races the end is either paid for or not counted', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    const campaign = await advertiser.addCampaign();
    await Promise.all([
      advertiser.callCampaign(campaignEnd, campaign),
      advertiser.reportImpression(campaign),
    ]);
    const { impressions, spendKobo } = await advertiser.readCampaign(campaign);
    expect(spendKobo).toBe(impressions * 100_000);
  });
});

describe('insufficient funds', () => {
  test('a balance equal to the budget runs', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    expect(await advertiser.addCampaign()).toMatchObject({ status: 'active' });
  });

  test('a balance one kobo below the budget is not charged', async () => {
    const advertiser = await createAdvertiser(stack, 99_999);
    expect(await advertiser.addCampaign()).toMatchObject({
      status: 'insufficient_funds',
      spendKobo: 0,
    });
  });

  test('the oldest campaign is charged first', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    const older = await advertiser.addCampaign({
      id: 'ffffffff-0000-4000-8000-000000000000',
      startDate: '2027-03-02',
    });
    stack.clock.advance(1);
    const newer = await advertiser.addCampaign({ startDate: '2027-03-02' });
    await runJobsAt('2027-03-02');
    expect(await advertiser.readCampaign(older)).toMatchObject({ status: 'active' });
    expect(await advertiser.readCampaign(newer)).toMatchObject({ status: 'insufficient_funds' });
  });

  test('a campaign resumes when funded and pays only for that day', async () => {
    const advertiser = await createAdvertiser(stack, 0);
    const campaign = await advertiser.addCampaign();
    await runJobsAt('2027-03-03', '15:00');
    await creditWallet(stack, advertiser, 500_000);
    await stack.passTime(0);
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      status: 'active',
      days: [{ date: '2027-03-03', spendKobo: 100_000 }],
    });
  });

  test('the owner is notified once when the ad stops and once when it resumes', async () => {
    const advertiser = await createAdvertiser(stack, 100_000);
    await advertiser.reportImpression(await advertiser.addCampaign());
    await runJobsAt('2027-03-02');
    await runJobsAt('2027-03-03');
    await creditWallet(stack, advertiser, 100_000);
    await stack.passTime(1);
    expect(await alertsOf(stack, advertiser, 'ad')).toEqual([
      'Not enough in your wallet for your ad: Party jollof',
      'Ad running again: Party jollof',
    ]);
  });

  test('funding sums only the active campaigns that run tomorrow', async () => {
    const advertiser = await createAdvertiser(stack, 900_000);
    await advertiser.addCampaign({ dailyBudgetKobo: 50_000 });
    await advertiser.addCampaign({ dailyBudgetKobo: 70_000, startDate: '2027-03-02' });
    await advertiser.addCampaign({ endDate: '2027-03-01' });
    await advertiser.addCampaign({ startDate: '2027-03-03' });
    await advertiser.addCampaign({ status: 'draft' });
    await advertiser.callCampaign(campaignPause, await advertiser.addCampaign());
    expect(
      await advertiser.call(adEndpoints.adFunding, { businessId: advertiser.businessId }),
    ).toEqual({ activeCount: 2, dailyBudgetKobo: 120_000 });
  });
});

describe('pausing', () => {
  async function createPausedCampaign() {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign();
    await advertiser.reportImpression(campaign);
    await advertiser.callCampaign(campaignPause, campaign);
    return { advertiser, campaign };
  }

  test('a paused campaign is neither charged nor resumed at midnight', async () => {
    const { advertiser, campaign } = await createPausedCampaign();
    await runJobsAt('2027-03-02');
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      status: 'paused',
      spendKobo: 100_000,
    });
  });

  test('resuming on a paid day is free', async () => {
    const { advertiser, campaign } = await createPausedCampaign();
    expect(await advertiser.callCampaign(campaignResume, campaign)).toMatchObject({
      status: 'active',
      spendKobo: 100_000,
    });
  });

  test('resuming on a later day charges that day', async () => {
    const { advertiser, campaign } = await createPausedCampaign();
    await runJobsAt('2027-03-04');
    expect(await advertiser.callCampaign(campaignResume, campaign)).toMatchObject({
      status: 'active',
      spendKobo: 200_000,
    });
  });

  test('a paused campaign ends after its end date', async () => {
    const { advertiser, campaign } = await createPausedCampaign();
    await runJobsAt('2027-03-08');
    expect(await advertiser.readCampaign(campaign)).toMatchObject({ status: 'ended' });
  });
});

describe('automatic ending', () => {
  test('a campaign ends at midnight once its product is deleted', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign();
    await advertiser.call(productEndpoints.productDelete, {
      branchId: advertiser.branchId,
      productId: advertiser.product.id,
    });
    await runJobsAt('2027-03-02');
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      status: 'ended',
      spendKobo: 0,
    });
  });

  test('a campaign ends when its branch is archived', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    const campaign = await advertiser.addCampaign();
    await archiveBranch(advertiser);
    await stack.passTime(0);
    expect(await advertiser.readCampaign(campaign)).toMatchObject({
      status: 'ended',
      spendKobo: 0,
    });
  });

  test('a campaign started in an archived branch is never charged', async () => {
    const advertiser = await createAdvertiser(stack, 500_000);
    await archiveBranch(advertiser);
    await advertiser.addCampaign();
    expect(await readAdLedger(advertiser)).toEqual([]);
  });
});

describe('drafts', () => {
  async function createDraft() {
    const advertiser = await createAdvertiser(stack, 500_000);
    return { advertiser, draft: await advertiser.addCampaign({ status: 'draft' }) };
  }

  test('a draft is never charged', async () => {
    const { advertiser } = await createDraft();
    await stack.passTime(DAY_MINUTES);
    expect(await readAdLedger(advertiser)).toEqual([]);
  });

  test('a draft started after its start date runs from today', async () => {
    const { advertiser, draft } = await createDraft();
    await runJobsAt('2027-03-04');
    expect(await advertiser.callCampaign(campaignStart, draft)).toMatchObject({
      startDate: '2027-03-04',
      spendKobo: 100_000,
    });
  });

  test('a draft cannot start after its end date', async () => {
    const { advertiser, draft } = await createDraft();
    await runJobsAt('2027-03-08');
    await expect(advertiser.callCampaign(campaignStart, draft)).rejects.toMatchObject({
      code: 'ad_dates_passed',
    });
  });

  test('an edited draft starts with its new budget', async () => {
    const { advertiser, draft } = await createDraft();
    const campaign = await advertiser.callCampaign(campaignUpdate, draft, {
      ...draft,
      status: 'active',
      dailyBudgetKobo: 250_000,
    });
    expect(campaign).toMatchObject({ status: 'active', spendKobo: 250_000 });
  });

  test('a deleted draft is not found', async () => {
    const { advertiser, draft } = await createDraft();
    await advertiser.callCampaign(campaignDelete, draft);
    await expect(advertiser.readCampaign(draft)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a started campaign can be neither edited nor deleted', async () => {
    const { advertiser, draft } = await createDraft();
    await advertiser.callCampaign(campaignStart, draft);
    const outcomes = await outcomesOf([
      advertiser.callCampaign(campaignUpdate, draft, draft),
      advertiser.callCampaign(campaignDelete, draft),
    ]);
    expect(outcomes).toEqual(['ad_status_conflict', 'ad_status_conflict']);
  });
});

describe('validation', () => {
  test.each([
    [{ endDate: '2027-02-28' }, 'The last day cannot be before the first day.'],
    [{ endDate: '2027-05-30' }, 'An ad can run for at most 90 days.'],
    [{ dailyBudgetKobo: 49_999 }, 'Choose a daily budget from ₦500.00 to ₦50,000.00.'],
    [{ radiusKm: 51 }, 'Enter a whole number from 1 to 50.'],
  ])('%o is refused', async (fields, expectedMessage) => {
    const advertiser = await createAdvertiser(stack, 0);
    await expect(advertiser.addCampaign(fields)).rejects.toThrow(expectedMessage);
  });

  test("another business's product cannot be promoted", async () => {
    const { product } = await createAdvertiser(stack, 0);
    const advertiser = await createAdvertiser(stack, 0);
    await expect(advertiser.addCampaign({ targetId: product.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a rejected reel cannot be promoted', async () => {
    const advertiser = await createAdvertiser(stack, 0);
    const reel = await postProcessedReel(stack, advertiser, { video: await createVideo(61) });
    await expect(
      advertiser.addCampaign({ targetType: 'reel', targetId: reel.id }),
    ).rejects.toMatchObject({ code: 'ad_target_unavailable' });
  });
});
