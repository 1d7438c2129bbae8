import { defineEndpoints } from '../core/endpoint';
import { pageOf } from '../core/paging';
import { ratingSummarySchema, reviewQuery, reviewReplySchema, reviewSchema } from './schemas';

export const reviewEndpoints = defineEndpoints({
  ratingSummary: {
    method: 'GET',
    path: '/branches/:branchId/rating',
    access: 'reviews',
    summary: 'Read the average rating and its distribution',
    response: ratingSummarySchema,
  },
  reviewList: {
    method: 'GET',
    path: '/branches/:branchId/reviews',
    access: 'reviews',
    summary: 'List reviews, newest first',
    query: reviewQuery,
    response: pageOf(reviewSchema),
  },
  reviewDetail: {
    method: 'GET',
    path: '/branches/:branchId/reviews/:reviewId',
    access: 'reviews',
    summary: 'Read a review',
    response: reviewSchema,
  },
  reviewReplySave: {
    method: 'PUT',
    path: '/branches/:branchId/reviews/:reviewId/reply',
    access: 'reviews',
    summary: "Write or replace a review's one reply",
    body: reviewReplySchema,
    response: reviewSchema,
  },
});
