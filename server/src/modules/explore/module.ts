import { exploreEndpoints as endpoints } from '@rumfa/contract/explore/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { recordImpressions } from '../ads/record-impressions';
import { recordReelViews } from '../reels/record-views';
import { readFeed } from './read-feed';

export const explore: Module = {
  routes: [
    route(endpoints.exploreFeed, ({ query }, runtime) => readFeed(runtime, query)),
    changeRoute(endpoints.reelViewsReport, async ({ params, body }, tx) => ({
      recordedCount: await recordReelViews(tx, params.reelId, body.viewIds),
    })),
    changeRoute(endpoints.adImpressionsReport, async ({ params, body }, tx) => ({
      recordedCount: await recordImpressions(tx, params.campaignId, body.impressions),
    })),
  ],
};
