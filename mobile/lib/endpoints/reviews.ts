import { reviewEndpoints } from '@rumfa/contract/reviews/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useRatingSummary = defineQuery(reviewEndpoints.ratingSummary, ['review']);
export const useReviewList = definePagedQuery(reviewEndpoints.reviewList, ['review']);
export const useReviewDetail = defineQuery(reviewEndpoints.reviewDetail, ['review']);
export const useReviewReplySave = defineMutation(reviewEndpoints.reviewReplySave, ['review']);
