import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { customerSchema } from '../marketplace/customer';
import { catalogueItemSchema, reelSchema } from '../reels/schemas';

const MAX_REPORT_BATCH_SIZE = 500;

const feedQuerySchema = pageQuery.extend({
  lat: z.coerce
    .number<number>()
    .min(-90)
    .max(90)
    .optional()
    .describe("The viewer's position. Without `lat` and `lng` the feed has no ads"),
  lng: z.coerce.number<number>().min(-180).max(180).optional(),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

const feedItemSchema = z.object({
  sponsored: z.boolean(),
  campaignId: id.nullable().describe('Set when `sponsored`'),
  branchId: id,
  branchName: z.string(),
  businessName: z.string(),
  reel: reelSchema
    .pick({ id: true, videoUrl: true, thumbUrl: true, caption: true, views: true })
    .nullable()
    .describe('Null in an ad for a product or service'),
  catalogueItem: catalogueItemSchema
    .omit({ availability: true })
    .nullable()
    .describe('The advertised or linked product or service, while it is available'),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

const impressionSchema = z.object({ id, viewerId: customerSchema.shape.id });
export type Impression = z.infer<typeof impressionSchema>;

const reportResultSchema = z.object({
  recordedCount: z.int().describe('Excludes ids that were reported before'),
});

export const exploreEndpoints = defineEndpoints({
  exploreFeed: {
    method: 'GET',
    path: '/marketplace/explore',
    access: 'marketplace',
    summary: 'List up to `limit` live reels, newest first, with sponsored items added between them',
    query: feedQuerySchema,
    response: pageOf(feedItemSchema),
  },
  reelViewsReport: {
    method: 'POST',
    path: '/marketplace/reels/:reelId/views',
    access: 'marketplace',
    summary: 'Report plays of a live reel, each under its own id',
    body: z.object({ viewIds: z.array(id).min(1).max(MAX_REPORT_BATCH_SIZE) }),
    response: reportResultSchema,
  },
  adImpressionsReport: {
    method: 'POST',
    path: '/marketplace/ads/:campaignId/impressions',
    access: 'marketplace',
    summary:
      'Report impressions of an ad. They count toward the day of the report, if that day is paid for',
    body: z.object({ impressions: z.array(impressionSchema).min(1).max(MAX_REPORT_BATCH_SIZE) }),
    response: reportResultSchema,
  },
});
