import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';

import type { Runtime } from '../../platform/runtime';

/** Longer than the slowest upload, because another process may be writing to a newer directory. */
const MAX_UPLOAD_AGE_MS = 6 * 60 * MINUTE_MS;

async function deleteDirectoryIfStale(path: string): Promise<void> {
  // The directory disappears when its upload finishes.
  const stats = await stat(path).catch(() => null);
  // mtime comes from the system clock, so it is not compared with runtime.now().
  if (stats && Date.now() - stats.mtimeMs > MAX_UPLOAD_AGE_MS)
    await rm(path, { recursive: true, force: true });
}

/** Deletes the temporary directories of `receiveUpload` that a killed process left behind. */
export async function deleteStaleUploads({ settings }: Runtime): Promise<void> {
  const entryNames = await readdir(settings.MEDIA_DIR);
  await Promise.all(
    entryNames
      .filter((name) => name.startsWith('upload-'))
      .map((name) => deleteDirectoryIfStale(join(settings.MEDIA_DIR, name))),
  );
}
