import { rm } from 'node:fs/promises';

import { getThumbnailUrl } from '@rumfa/contract/media/schemas';

import type { Job } from '../../platform/jobs';
import { type Runtime, transact } from '../../platform/runtime';
import { getMediaPath } from './media-files';

function deleteMediaIfUnused(runtime: Runtime, url: string): Promise<void> {
  return transact(runtime, async ({ db }) => {
    // The update locks the row, so a concurrent setMediaUses commits before the check or fails after it.
    await db.updateTable('media').set({ checkAt: null }).where('url', '=', url).execute();
    const use = await db
      .selectFrom('mediaUses')
      .select('recordId')
      .where('url', '=', url)
      .limit(1)
      .executeTakeFirst();
    if (use) return;
    await db.deleteFrom('media').where('url', '=', url).execute();
    await Promise.all(
      [url, getThumbnailUrl(url)].map((fileUrl) =>
        rm(getMediaPath(runtime, fileUrl), { force: true }),
      ),
    );
  });
}

export const deleteUnusedMediaJob: Job = {
  name: 'delete-unused-media',
  due: (db, now) => db.selectFrom('media').select('url as id').where('checkAt', '<=', now),
  run: deleteMediaIfUnused,
};
