import { randomUUID } from 'node:crypto';

import { exploreEndpoints } from '@rumfa/contract/explore/endpoints';

import type { Call } from '../api-client';

export function reportReelViews(
  marketplace: Call,
  reelId: string,
  viewCount: number,
): Promise<{ recordedCount: number }> {
  const viewIds = Array.from({ length: viewCount }, () => randomUUID());
  return marketplace(exploreEndpoints.reelViewsReport, { reelId, body: { viewIds } });
}

/** Reports one impression for each entry of `viewerIds`. */
export function reportImpressions(
  marketplace: Call,
  campaignId: string,
  viewerIds: string[],
): Promise<{ recordedCount: number }> {
  const impressions = viewerIds.map((viewerId) => ({ id: randomUUID(), viewerId }));
  return marketplace(exploreEndpoints.adImpressionsReport, { campaignId, body: { impressions } });
}
