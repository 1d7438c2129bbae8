import { defineEndpoints } from '../core/endpoint';
import { pageOf } from '../core/paging';
import { newReviewSchema, ratingSummarySchema, reviewQuery, reviewSchema } from './schemas';

// Reviews are shown to every customer, so they do not identify the purchase.
const publicReviewSchema = reviewSchema.omit({ purchase: true });

export const customerReviewEndpoints = defineEndpoints({
  customerReviewCreate: {
    method: 'POST',
    path: '/marketplace/reviews',
    access: 'marketplace',
    summary: 'Review a completed order or booking, once',
    body: newReviewSchema,
    response: publicReviewSchema,
  },
  listingReviews: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/reviews',
    access: 'marketplace',
    summary: "List a branch's reviews with their replies, newest first",
    query: reviewQuery,
    response: pageOf(publicReviewSchema),
  },
  listingRating: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/rating',
    access: 'marketplace',
    summary: "Read a branch's average rating and its distribution",
    response: ratingSummarySchema,
  },
});
