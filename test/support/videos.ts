import { postReel, type ReelUpload } from '@rumfa/dev/actors/reels';
import type { Merchant } from '@rumfa/dev/actors/merchant';
import { encodeKeyFrame, muxVideo } from '@rumfa/dev/encode-video';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import type { Stack } from '@rumfa/dev/stack';

import { createImage } from './images';

const FRAMES_PER_SECOND = 10;

/** A playable video of one colour, in WebM unless `format` is given. */
export async function createVideo(durationSeconds = 3, format?: Parameters<typeof muxVideo>[2]) {
  const frame = await encodeKeyFrame(createImage(90, 160));
  const frames = Array(Math.round(durationSeconds * FRAMES_PER_SECOND)).fill(frame);
  return muxVideo(frames, durationSeconds, format);
}

export async function createReelUpload(fields: Partial<ReelUpload> = {}) {
  return {
    video: await createVideo(),
    cover: await createImage(90, 160).jpeg().toBuffer(),
    ...fields,
  };
}

/** Posts a reel and returns it as it is after processing. */
export async function postProcessedReel(
  stack: Stack,
  merchant: Merchant,
  fields: Partial<ReelUpload> = {},
) {
  const { id: reelId, branchId } = await postReel(stack, merchant, await createReelUpload(fields));
  await stack.passTime(0);
  return merchant.call(reelEndpoints.reelDetail, { branchId, reelId });
}
