import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { addCampaign } from '@rumfa/dev/actors/ads';
import { reportImpressions } from '@rumfa/dev/actors/explore';

import { DAY_MS, getLagosDate } from '../model/time';
import type { Campaign } from '../model/types';
import type { World } from '../world';
import { ActionSkipped, defineAction, sendWithDuplicate } from './action';

function listCampaigns({ model }: World, ...statuses: string[]): Campaign[] {
  return model.campaigns.filter(({ status }) => statuses.includes(status));
}

function callCampaignEndpoint(
  world: World,
  campaign: Campaign,
  name: 'campaignPause' | 'campaignResume' | 'campaignEnd',
) {
  const { call, branchId } = world.getOwner(campaign.shop);
  return call(adEndpoints[name], { branchId, campaignId: campaign.id });
}

export const adActions = {
  startCampaign: defineAction({
    weight: 2,
    listTargets: ({ owners }) => owners,
    async run({ model }, owner, random) {
      const start = model.now + random.pickItem([0, 0, DAY_MS]);
      const settings = {
        id: randomUUID(),
        dailyBudgetKobo: random.getInteger(50_000, 3_000_000),
        startDate: getLagosDate(start),
        endDate: getLagosDate(start + random.getInteger(0, 3) * DAY_MS),
      };
      const targetId = model.services.find(({ shop }) => shop === owner)!.id;
      const { status } = await sendWithDuplicate(random, () =>
        addCampaign(owner, { ...settings, targetType: 'service', targetId }),
      );
      model.campaigns.push({
        ...settings,
        shop: owner,
        status,
        runningDates: new Set(),
        impressionDates: new Set(),
        chargedDates: [],
      });
    },
  }),

  reportImpression: defineAction({
    weight: 2,
    listTargets: (world) => listCampaigns(world, 'active'),
    async run({ model, marketplace }, campaign) {
      const { recordedCount } = await reportImpressions(marketplace, campaign.id, ['viewer-1']);
      if (recordedCount === 0) throw new ActionSkipped();
      campaign.impressionDates.add(getLagosDate(model.now));
    },
  }),

  pauseCampaign: defineAction({
    weight: 1,
    listTargets: (world) => listCampaigns(world, 'active', 'insufficient_funds'),
    run: (world, campaign) => callCampaignEndpoint(world, campaign, 'campaignPause'),
  }),

  resumeCampaign: defineAction({
    weight: 1,
    listTargets: (world) => listCampaigns(world, 'paused'),
    async run(world, campaign) {
      await callCampaignEndpoint(world, campaign, 'campaignResume');
      campaign.runningDates.add(getLagosDate(world.model.now));
    },
  }),

  endCampaign: defineAction({
    weight: 0.5,
    listTargets: (world) => listCampaigns(world, 'active', 'insufficient_funds', 'paused'),
    run: (world, campaign) => callCampaignEndpoint(world, campaign, 'campaignEnd'),
  }),
};
