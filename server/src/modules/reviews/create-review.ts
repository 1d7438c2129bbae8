import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import { reviewNew } from '@rumfa/contract/reviews/events';
import { type NewReview, reviewRefusal } from '@rumfa/contract/reviews/schemas';

import { tellBranch } from '../../platform/announce';
import { json } from '../../platform/database';
import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';
import { notify } from '../notifications/notify';
import { readPurchase } from '../purchases/queries';
import type { ReviewRow } from './tables';

async function findRepeatedReview(tx: Tx, request: NewReview): Promise<ReviewRow | undefined> {
  await lockRequestId(tx, request.id);
  const review = await tx.db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', request.id)
    .executeTakeFirst();
  if (review && review.purchaseId !== request.purchase.id) throw idTaken();
  return review;
}

async function incrementRatingCounts(tx: Tx, { branchId, rating }: ReviewRow): Promise<void> {
  await tx.db
    .insertInto('ratingCounts')
    .values({ branchId, rating, reviewCount: 1, unansweredCount: 1 })
    .onConflict((conflict) =>
      conflict.columns(['branchId', 'rating']).doUpdateSet((eb) => ({
        reviewCount: eb('ratingCounts.reviewCount', '+', 1),
        unansweredCount: eb('ratingCounts.unansweredCount', '+', 1),
      })),
    )
    .execute();
}

export async function createReview(tx: Tx, request: NewReview): Promise<ReviewRow> {
  const { id, customerId, rating, text } = request;
  const { link, branchId, customerName, status } = await readPurchase(tx, request.purchase, {
    customerId,
  });
  const repeatedReview = await findRepeatedReview(tx, request);
  if (repeatedReview) return repeatedReview;

  const { businessId, archived } = await holdBranch(tx, branchId);
  if (archived) throw notFound('branch');
  if (status !== 'completed')
    throw reviewRefusal('purchase_not_completed', `Only a completed ${link.type} can be reviewed.`);

  const review = await tx.db
    .insertInto('reviews')
    .values({
      id,
      branchId,
      customerId,
      customerName,
      purchase: json(link),
      rating,
      text,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('purchaseId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      reviewRefusal('already_reviewed', `This ${link.type} already has a review.`),
    );
  await incrementRatingCounts(tx, review);
  tellBranch(tx, reviewNew, { branchId, reviewId: id, customerId });
  notify(tx, {
    type: 'review',
    businessId,
    branchId,
    targetId: id,
    title: `${customerName} left a ${rating}-star review`,
  });
  return review;
}
