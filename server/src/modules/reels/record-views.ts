import { notFound } from '@rumfa/contract/core/refusal';
import { reelUpdated } from '@rumfa/contract/reels/events';

import { tellBranch } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';

/** Returns how many of `viewIds` were new. A reel that is not live records none. */
export async function recordReelViews(tx: Tx, reelId: string, viewIds: string[]): Promise<number> {
  // The lock serializes overlapping batches, whose inserts could otherwise deadlock.
  const { branchId, status } = await tx.db
    .selectFrom('reels')
    .select(['branchId', 'status'])
    .where('id', '=', reelId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('reel'));
  if (status !== 'live') return 0;

  const newViews = await tx.db
    .insertInto('reelViews')
    .values(viewIds.map((id) => ({ reelId, id })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  await tx.db
    .updateTable('reels')
    .set((eb) => ({ views: eb('views', '+', newViews.length) }))
    .where('id', '=', reelId)
    .execute();
  tellBranch(tx, reelUpdated, { branchId, reelId });
  return newViews.length;
}
