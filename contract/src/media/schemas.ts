import { z } from 'zod';

import { defineRefusals } from '../core/refusal';

export const MAX_PHOTO_EDGE_PIXELS = 1280;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_VIDEO_MEGABYTES = 100;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A URL that `POST /media` returned for a public photo. It is relative to the server's address. */
export const photoUrlSchema = z
  .string()
  .regex(/^\/media\/[\da-f-]{36}\.jpg$/, 'A photo has not finished uploading.');

/** A URL that `POST /media` returned for a video. */
export const videoUrlSchema = z
  .string()
  .regex(/^\/media\/[\da-f-]{36}\.(mp4|mov|webm)$/, 'The video has not finished uploading.');

export function isMediaUrl(uri: string): boolean {
  return uri.startsWith('/media/');
}

export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.replace('.jpg', '.thumb.webp');
}

export const mediaRefusal = defineRefusals({ unsupported_media: 415, media_not_found: 400 });
