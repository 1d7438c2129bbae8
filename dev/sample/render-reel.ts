import sharp, { type Sharp } from 'sharp';

import type { ReelUpload } from '../actors/reels';
import { encodeKeyFrame, muxVideo } from '../encode-video';
import type { Scene } from './reel-scenes';

const FRAMES_PER_LOOP = 24;
const LOOP_SECONDS = 2;
const LOOP_COUNT = 4;

export async function renderReel(drawScene: Scene): Promise<ReelUpload> {
  const renderFrame = (phase: number): Sharp => sharp(Buffer.from(drawScene(phase)));
  const loopFrames = await Promise.all(
    Array.from({ length: FRAMES_PER_LOOP }, (_, index) =>
      encodeKeyFrame(renderFrame(index / FRAMES_PER_LOOP)),
    ),
  );
  const frames = Array.from({ length: LOOP_COUNT }, () => loopFrames).flat();
  return {
    video: await muxVideo(frames, LOOP_COUNT * LOOP_SECONDS),
    cover: await renderFrame(0.2).png().toBuffer(),
  };
}
