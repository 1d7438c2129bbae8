import { reviewEndpoints as endpoints } from '@rumfa/contract/reviews/endpoints';
import { customerReviewEndpoints as customerEndpoints } from '@rumfa/contract/reviews/marketplace-endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { createReview } from './create-review';
import { listReviews, readRatingSummary, readReview } from './queries';
import { saveReply } from './save-reply';

export const reviews: Module = {
  routes: [
    route(endpoints.ratingSummary, ({ params }, runtime) =>
      readRatingSummary(runtime, params.branchId),
    ),
    route(endpoints.reviewList, ({ params, query }, runtime) =>
      listReviews(runtime, params.branchId, query),
    ),
    route(endpoints.reviewDetail, ({ params }, runtime) => readReview(runtime, params)),
    changeRoute(endpoints.reviewReplySave, ({ params, body }, tx) => saveReply(tx, params, body)),
    changeRoute(customerEndpoints.customerReviewCreate, ({ body }, tx) => createReview(tx, body)),
    route(customerEndpoints.listingReviews, ({ params, query }, runtime) =>
      listReviews(runtime, params.branchId, query),
    ),
    route(customerEndpoints.listingRating, ({ params }, runtime) =>
      readRatingSummary(runtime, params.branchId),
    ),
  ],
};
