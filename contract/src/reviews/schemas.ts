import { z } from 'zod';

import { id, instant, requiredText, text, wholeNumber } from '../core/fields';
import { pageQuery } from '../core/paging';
import { defineRefusals } from '../core/refusal';
import { customerSchema } from '../marketplace/customer';
import { purchaseKeySchema, purchaseLinkSchema } from '../marketplace/purchase';

export const RATINGS = [5, 4, 3, 2, 1];
export const MAX_REPLY_CHARACTERS = 500;
const MAX_REVIEW_CHARACTERS = 1000;

export const reviewSchema = z.object({
  id,
  branchId: id,
  customerName: z.string(),
  purchase: purchaseLinkSchema,
  rating: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  repliedAt: instant.nullable().describe('When the reply was last saved'),
  createdAt: instant,
});
export type Review = z.input<typeof reviewSchema>;

export const newReviewSchema = z.object({
  id,
  customerId: customerSchema.shape.id,
  purchase: purchaseKeySchema,
  rating: wholeNumber(1, 5),
  text: text(MAX_REVIEW_CHARACTERS).default(''),
});
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewReplySchema = z.object({
  reply: requiredText(MAX_REPLY_CHARACTERS, 'Write your reply.'),
  previousReply: text(MAX_REPLY_CHARACTERS)
    .nullish()
    .describe('When given, the save is refused unless the stored reply still equals it'),
});
export type ReviewReply = z.infer<typeof reviewReplySchema>;

export const reviewQuery = pageQuery.extend({
  rating: z.coerce.number<number>().int().min(1).max(5).optional(),
  filter: z.enum(['all', 'unanswered']).default('all'),
});
export type ReviewQuery = z.output<typeof reviewQuery>;

const reviewCounts = { reviewCount: z.int(), unansweredCount: z.int() };

export const ratingSummarySchema = z.object({
  average: z.number().nullable().describe('Rounded to one decimal; null without reviews'),
  ...reviewCounts,
  distribution: z
    .array(z.object({ rating: z.int(), ...reviewCounts }))
    .describe('From 5 stars to 1'),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;

export const reviewRefusal = defineRefusals({ purchase_not_completed: 409, already_reviewed: 409 });
