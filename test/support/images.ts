import sharp from 'sharp';

/** A sharp pipeline for a plain image. Finish it with, for example, `.jpeg().toBuffer()`. */
export function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } });
}
