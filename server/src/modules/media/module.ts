import { mediaEndpoints } from '@rumfa/contract/media/endpoints';

import type { Module } from '../../platform/module';
import type { RateLimit } from '../../platform/rate-limit';
import { route } from '../../platform/routes';
import { acceptUploads } from '../../platform/uploads';
import { deleteUnusedMediaJob } from './delete-unused-media';
import { serveMedia } from './serve-media';
import { storePhoto } from './store-photo';

const UPLOADS_PER_USER: RateLimit = { name: 'media-upload', times: 500, perMinutes: 60 };

export const media: Module = {
  routes: [
    serveMedia,
    acceptUploads(
      route(mediaEndpoints.mediaUpload, async ({ caller: { userId }, query, request }, runtime) => {
        await runtime.limiter.spend(UPLOADS_PER_USER, userId);
        return {
          url: await storePhoto(runtime, request, {
            userId,
            isPrivate: query.kind === 'private_photo',
          }),
        };
      }),
    ),
  ],
  jobs: [deleteUnusedMediaJob],
};
