import { notFound } from '@rumfa/contract/core/refusal';
import { reelUpdated } from '@rumfa/contract/reels/events';

import { tellBranch } from '../../platform/announce';
import type { BranchMember } from '../../platform/callers';
import type { Tx } from '../../platform/runtime';
import { setMediaUses } from '../media/media-uses';

/** The row stays, because a campaign may refer to it. */
export async function removeReel(tx: Tx, caller: BranchMember, reelId: string): Promise<void> {
  const { branchId } = caller;
  await tx.db
    .updateTable('reels')
    .set({ status: 'removed' })
    .where('id', '=', reelId)
    .where('branchId', '=', branchId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('reel'));
  await setMediaUses(tx, caller, 'reel', [{ id: reelId, urls: [] }]);
  tellBranch(tx, reelUpdated, { branchId, reelId });
}

/** Removes every reel of a deleted business and erases the captions. The caller releases the files. */
export async function deleteBusinessReels({ db }: Tx, businessId: string): Promise<void> {
  const branchIds = db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await db
    .updateTable('reels')
    .set({ status: 'removed', caption: '' })
    .where('branchId', 'in', branchIds)
    .execute();
}
