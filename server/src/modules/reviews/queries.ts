import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { RATINGS, type RatingSummary, type ReviewQuery } from '@rumfa/contract/reviews/schemas';
import { sumBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../platform/database';
import { paginate } from '../../platform/paging';
import type { Reader, Tx } from '../../platform/runtime';
import type { ReviewRow } from './tables';

export interface ReviewKey {
  branchId: string;
  reviewId: string;
}

function selectReviews(
  { db }: Reader,
  branchId: string,
): SelectQueryBuilder<Tables, 'reviews', ReviewRow> {
  return db.selectFrom('reviews').selectAll().where('branchId', '=', branchId);
}

export function readReview(reader: Reader, { branchId, reviewId }: ReviewKey): Promise<ReviewRow> {
  return selectReviews(reader, branchId)
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(() => notFound('review'));
}

export function lockReview(tx: Tx, { branchId, reviewId }: ReviewKey): Promise<ReviewRow> {
  return selectReviews(tx, branchId)
    .where('id', '=', reviewId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('review'));
}

export function listReviews(
  reader: Reader,
  branchId: string,
  query: ReviewQuery,
): Promise<Paged<ReviewRow>> {
  let reviews = selectReviews(reader, branchId);
  if (query.rating) reviews = reviews.where('rating', '=', query.rating);
  if (query.filter === 'unanswered') reviews = reviews.where('reply', 'is', null);
  return paginate(reviews, query, { by: { createdAt: instant, id }, direction: 'desc' });
}

export async function readRatingSummary({ db }: Reader, branchId: string): Promise<RatingSummary> {
  const rows = await db
    .selectFrom('ratingCounts')
    .select(['rating', 'reviewCount', 'unansweredCount'])
    .where('branchId', '=', branchId)
    .execute();
  const reviewCount = sumBy(rows, (row) => row.reviewCount);
  const starCount = sumBy(rows, (row) => row.rating * row.reviewCount);
  return {
    average: reviewCount === 0 ? null : Math.round((10 * starCount) / reviewCount) / 10,
    reviewCount,
    unansweredCount: sumBy(rows, (row) => row.unansweredCount),
    distribution: RATINGS.map(
      (rating) =>
        rows.find((row) => row.rating === rating) ?? { rating, reviewCount: 0, unansweredCount: 0 },
    ),
  };
}
