import { refusal } from '@rumfa/contract/core/refusal';
import { reviewUpdated } from '@rumfa/contract/reviews/events';
import type { ReviewReply } from '@rumfa/contract/reviews/schemas';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import { lockReview, type ReviewKey } from './queries';
import type { ReviewRow } from './tables';

async function decrementUnansweredCount(tx: Tx, { branchId, rating }: ReviewRow): Promise<void> {
  await tx.db
    .updateTable('ratingCounts')
    .set((eb) => ({ unansweredCount: eb('unansweredCount', '-', 1) }))
    .where('branchId', '=', branchId)
    .where('rating', '=', rating)
    .execute();
}

export async function saveReply(
  tx: Tx,
  key: ReviewKey,
  { reply, previousReply }: ReviewReply,
): Promise<ReviewRow> {
  const review = await lockReview(tx, key);
  if (review.reply === reply) return review;
  if (previousReply !== undefined && previousReply !== review.reply) {
    throw refusal(
      'changed_meanwhile',
      'Someone else has just replied. Read their reply before you change it.',
    );
  }

  const changes = { reply, repliedAt: tx.now };
  await tx.db.updateTable('reviews').set(changes).where('id', '=', review.id).execute();
  if (review.reply === null) await decrementUnansweredCount(tx, review);
  const payload = { ...key, customerId: review.customerId };
  tellBranch(tx, reviewUpdated, payload);
  tellMarketplace(tx, reviewUpdated, payload);
  return { ...review, ...changes };
}
