import { idTaken } from '@rumfa/contract/core/refusal';
import { reelUpdated } from '@rumfa/contract/reels/events';
import type { NewReel } from '@rumfa/contract/reels/schemas';

import { tellBranch } from '../../platform/announce';
import type { BranchMember } from '../../platform/callers';
import { startJob } from '../../platform/jobs';
import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { setMediaUses } from '../media/media-uses';
import { assertInCatalogue } from './catalogue-items';
import { processReelJob } from './process-reel';
import type { ReelRow } from './tables';

export async function createReel(
  tx: Tx,
  caller: BranchMember,
  { link, ...fields }: NewReel,
): Promise<ReelRow> {
  const { branchId } = caller;
  await lockRequestId(tx, fields.id);
  const existingReel = await tx.db
    .selectFrom('reels')
    .selectAll()
    .where('id', '=', fields.id)
    .executeTakeFirst();
  if (existingReel && existingReel.branchId !== branchId) throw idTaken();
  if (existingReel) return existingReel;

  if (link) await assertInCatalogue(tx, branchId, link);
  const reel = await tx.db
    .insertInto('reels')
    .values({
      ...fields,
      branchId,
      linkedType: link?.type,
      linkedId: link?.id,
      status: 'processing',
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await setMediaUses(tx, caller, 'reel', [{ id: reel.id, urls: [reel.videoUrl, reel.thumbUrl] }]);
  await startJob(tx, processReelJob, reel.id);
  tellBranch(tx, reelUpdated, { branchId, reelId: reel.id });
  return reel;
}
