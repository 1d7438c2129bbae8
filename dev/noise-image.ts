import { randomBytes } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

const CHANNEL_COUNT = 3;

/** A square of random pixels, which is the worst case for an image encoder. */
export function createNoiseImage(edgePixels: number): Sharp {
  return sharp(randomBytes(edgePixels * edgePixels * CHANNEL_COUNT), {
    raw: { width: edgePixels, height: edgePixels, channels: CHANNEL_COUNT },
  });
}
