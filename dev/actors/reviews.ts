import { randomUUID } from 'node:crypto';

import type { AnswerOf } from '@rumfa/contract/core/endpoint';
import { reviewEndpoints } from '@rumfa/contract/reviews/endpoints';
import { customerReviewEndpoints } from '@rumfa/contract/reviews/marketplace-endpoints';
import type { NewReview, Review, ReviewReply } from '@rumfa/contract/reviews/schemas';

import type { Call } from '../api-client';
import { REGULAR_CUSTOMER } from './customer';
import type { Merchant } from './merchant';

const { customerReviewCreate } = customerReviewEndpoints;

export function postReview(
  marketplace: Call,
  fields: Pick<NewReview, 'purchase'> & Partial<NewReview>,
): Promise<AnswerOf<typeof customerReviewCreate>> {
  const body = { id: randomUUID(), customerId: REGULAR_CUSTOMER.id, rating: 5, ...fields };
  return marketplace(customerReviewCreate, { body });
}

export function replyToReview(
  { call, branchId }: Merchant,
  reviewId: string,
  body: ReviewReply,
): Promise<Review> {
  return call(reviewEndpoints.reviewReplySave, { branchId, reviewId, body });
}
