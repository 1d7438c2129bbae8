import { randomUUID } from 'node:crypto';

import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import type { NewReel, Reel } from '@rumfa/contract/reels/schemas';

import type { Stack } from '../stack';
import { uploadMedia } from './media';
import type { Merchant } from './merchant';

export interface ReelUpload extends Partial<Pick<NewReel, 'id' | 'caption' | 'link'>> {
  video: Uint8Array;
  cover: Uint8Array;
}

/** Uploads the files and creates the reel, which stays `processing` until jobs run. */
export async function postReel(
  { url }: Pick<Stack, 'url'>,
  { call, token, branchId }: Merchant,
  { video, cover, ...fields }: ReelUpload,
): Promise<Reel> {
  const videoUrl = await uploadMedia({ url, token }, video, 'video');
  const thumbUrl = await uploadMedia({ url, token }, cover);
  return call(reelEndpoints.reelCreate, {
    branchId,
    body: { id: randomUUID(), videoUrl, thumbUrl, caption: '', link: null, ...fields },
  });
}
