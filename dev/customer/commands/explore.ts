import { exploreEndpoints, type FeedItem } from '@rumfa/contract/explore/endpoints';
import { KM_PER_DEGREE_LAT } from '@rumfa/server/modules/explore/nearby-campaigns';
import type { Command } from 'commander';

import { reportImpressions, reportReelViews } from '../../actors/explore';
import type { Call } from '../../api-client';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

function describeFeedItem({ sponsored, businessName, reel, catalogueItem }: FeedItem): string {
  const parts = [
    sponsored && 'Sponsored',
    businessName,
    reel && `reel "${reel.caption}"`,
    catalogueItem && `${catalogueItem.name}, ${catalogueItem.priceLabel}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export default function addExploreCommands(program: Command, marketplace: Call): void {
  visitCommand(program, 'explore')
    .description(
      'watch the first page of the Explore feed, which counts a view of each reel and ad',
    )
    .option('--distance <km>', 'how far the customer is from the branch', Number, 0)
    .action(async (options: VisitOptions & { distance: number }) => {
      const { branch, customer } = await startVisit(marketplace, options);
      const position = { lat: branch.lat + options.distance / KM_PER_DEGREE_LAT, lng: branch.lng };
      const { items } = await marketplace(exploreEndpoints.exploreFeed, { query: position });
      console.log(
        `${customer.name} opens Explore, ${options.distance} km from ${titleOf(branch)}.`,
      );
      if (items.length === 0) console.log('The feed is empty.');
      for (const item of items) {
        if (item.campaignId) await reportImpressions(marketplace, item.campaignId, [customer.id]);
        if (item.reel) await reportReelViews(marketplace, item.reel.id, 1);
        console.log(describeFeedItem(item));
      }
    });
}
