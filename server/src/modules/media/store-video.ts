import { open, rename } from 'node:fs/promises';

import { MAX_VIDEO_MEGABYTES, mediaRefusal } from '@rumfa/contract/media/schemas';
import type { FastifyRequest } from 'fastify';

import type { Runtime } from '../../platform/runtime';
import { receiveUpload } from '../../platform/uploads';
import { detectVideoExtension } from './inspect-video';
import { allocateMediaUrl, getMediaPath } from './media-files';

async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Stores the video in a multipart `request` and returns its URL. The content decides the extension. */
export function storeVideo(
  runtime: Runtime,
  request: FastifyRequest,
  userId: string,
): Promise<string> {
  return receiveUpload(runtime, request, MAX_VIDEO_MEGABYTES, async (temporaryPath) => {
    const extension = await detectVideoExtension(temporaryPath);
    if (!extension)
      throw mediaRefusal('unsupported_media', 'That file is not an MP4, MOV or WebM video.');
    const url = await allocateMediaUrl(runtime, { userId, isPrivate: false, extension });
    await flushFile(temporaryPath);
    await rename(temporaryPath, getMediaPath(runtime, url));
    return url;
  });
}
