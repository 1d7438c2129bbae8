import { z } from 'zod';

import { id, instant, text } from '../core/fields';
import { photoUrlSchema, videoUrlSchema } from '../media/schemas';

export const MAX_CAPTION_LENGTH = 300;

const catalogueRefSchema = z.object({ type: z.enum(['product', 'service']), id });
export type CatalogueRef = z.infer<typeof catalogueRefSchema>;

/** A product or a service, as a reel or an ad shows it. */
export const catalogueItemSchema = catalogueRefSchema.extend({
  name: z.string(),
  priceLabel: z.string().describe('The price as customers read it, with its unit'),
  imageUrl: z.string().nullable(),
  availability: z.enum(['available', 'unavailable', 'deleted']),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

export const captionSchema = text(MAX_CAPTION_LENGTH);

export const newReelSchema = z.object({
  id,
  videoUrl: videoUrlSchema,
  thumbUrl: photoUrlSchema.describe('The cover frame'),
  caption: captionSchema,
  link: catalogueRefSchema.nullable(),
});
export type NewReel = z.infer<typeof newReelSchema>;

const reelStatusSchema = z.enum(['processing', 'live', 'rejected', 'removed']);
export type ReelStatus = z.infer<typeof reelStatusSchema>;

export const reelSchema = z.object({
  id,
  branchId: id,
  videoUrl: z.string(),
  thumbUrl: z.string(),
  caption: z.string(),
  linkedItem: catalogueItemSchema.nullable(),
  status: reelStatusSchema,
  rejectReason: z.string().nullable(),
  views: z.int(),
  createdAt: instant,
});
export type Reel = z.input<typeof reelSchema>;
