import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';

import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';

import type { Runtime } from '../../platform/runtime';

export const PUBLIC_URL_PREFIX = '/media/';
export const PRIVATE_URL_PREFIX = '/media/private/';

/** A draft on a phone may refer to an upload for this long before its first save. */
const UNUSED_UPLOAD_RETENTION_MINUTES = 30 * DAY_MINUTES;

/** Files are sharded by the first two characters of their name, which keeps directories small. */
export function getMediaPath({ settings }: Runtime, url: string): string {
  const fileName = basename(url);
  const visibility = url.startsWith(PRIVATE_URL_PREFIX) ? 'private' : 'public';
  return resolve(settings.MEDIA_DIR, visibility, fileName.slice(0, 2), fileName);
}

interface NewMedia {
  userId: string | null;
  isPrivate: boolean;
  extension: string;
}

/** Returns the URL for a new file. Call it before writing, so that cleanup finds a partial file. */
export async function allocateMediaUrl(
  runtime: Runtime,
  { userId, isPrivate, extension }: NewMedia,
): Promise<string> {
  const url = `${isPrivate ? PRIVATE_URL_PREFIX : PUBLIC_URL_PREFIX}${randomUUID()}.${extension}`;
  const checkAt = addMinutes(runtime.now(), UNUSED_UPLOAD_RETENTION_MINUTES);
  await runtime.db.insertInto('media').values({ url, userId, checkAt }).execute();
  await mkdir(dirname(getMediaPath(runtime, url)), { recursive: true });
  return url;
}
