import { mediaEndpoints } from '@rumfa/contract/media/endpoints';

import type { Module } from '../../platform/module';
import type { RateLimit } from '../../platform/rate-limit';
import { route } from '../../platform/routes';
import { acceptUploads } from '../../platform/uploads';
import { deleteStaleUploads } from './delete-stale-uploads';
import { deleteUnusedMediaJob } from './delete-unused-media';
import { serveMedia } from './serve-media';
import { storePhoto } from './store-photo';
import { storeVideo } from './store-video';

const PHOTOS_PER_USER: RateLimit = { name: 'photo-upload', times: 500, perMinutes: 60 };
const VIDEOS_PER_USER: RateLimit = { name: 'video-upload', times: 30, perMinutes: 60 };

const uploadRoute = route(
  mediaEndpoints.mediaUpload,
  async ({ caller: { userId }, query: { kind }, request }, runtime) => {
    await runtime.limiter.spend(kind === 'video' ? VIDEOS_PER_USER : PHOTOS_PER_USER, userId);
    await deleteStaleUploads(runtime);
    if (kind === 'video') return { url: await storeVideo(runtime, request, userId) };
    return {
      url: await storePhoto(runtime, request, { userId, isPrivate: kind === 'private_photo' }),
    };
  },
);

export const media: Module = {
  routes: [serveMedia, acceptUploads(uploadRoute)],
  jobs: [deleteUnusedMediaJob],
};
