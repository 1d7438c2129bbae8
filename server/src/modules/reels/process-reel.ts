import { reelUpdated } from '@rumfa/contract/reels/events';
import { getDurationError } from '@rumfa/contract/reels/limits';
import { sql } from 'kysely';

import { tellBranch } from '../../platform/announce';
import type { Job } from '../../platform/jobs';
import { type Runtime, transact } from '../../platform/runtime';
import { readVideoDurationSeconds } from '../media/inspect-video';
import { getMediaPath } from '../media/media-files';

async function findRejectReason(runtime: Runtime, videoUrl: string): Promise<string | null> {
  const durationSeconds = await readVideoDurationSeconds(getMediaPath(runtime, videoUrl));
  if (durationSeconds === null)
    return 'This video is damaged and cannot be played. Post another one.';
  return getDurationError(durationSeconds);
}

async function processReel(runtime: Runtime, reelId: string): Promise<void> {
  const { branchId, videoUrl } = await runtime.db
    .selectFrom('reels')
    .select(['branchId', 'videoUrl'])
    .where('id', '=', reelId)
    .executeTakeFirstOrThrow();
  const rejectReason = await findRejectReason(runtime, videoUrl);
  await transact(runtime, async (tx) => {
    await tx.db
      .updateTable('reels')
      .set({ status: rejectReason ? 'rejected' : 'live', rejectReason })
      .where('id', '=', reelId)
      .where('status', '=', 'processing')
      .execute();
    tellBranch(tx, reelUpdated, { branchId, reelId });
  });
}

export const processReelJob: Job = {
  name: 'process-reel',
  due: (db) => db.selectFrom('reels').select('id').where('status', '=', sql.lit('processing')),
  run: processReel,
};
