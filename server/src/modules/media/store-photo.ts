import { writeFile } from 'node:fs/promises';

import { refusal } from '@rumfa/contract/core/refusal';
import {
  getThumbnailUrl,
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  mediaRefusal,
} from '@rumfa/contract/media/schemas';
import type { FastifyRequest } from 'fastify';
import type { Sharp } from 'sharp';

import type { Runtime } from '../../platform/runtime';
import { receiveUpload } from '../../platform/uploads';
import { allocateMediaUrl, getMediaPath } from './media-files';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_EDGE_PIXELS = 216;
const MAX_THUMBNAIL_BYTES = 20_000;

function rejectUnreadablePhoto(): never {
  throw mediaRefusal('unsupported_media', 'That file is not a whole JPEG, PNG or WebP photo.');
}

/** A grainy photo exceeds `MAX_THUMBNAIL_BYTES` at the usual quality. Pure noise fits at the lower one. */
async function encodeThumbnail(photo: Sharp): Promise<Buffer> {
  const image = photo.resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS);
  const thumbnail = await image.webp({ quality: 60 }).toBuffer();
  return thumbnail.length < MAX_THUMBNAIL_BYTES
    ? thumbnail
    : image.webp({ quality: 15 }).toBuffer();
}

/** Re-encoding applies the EXIF orientation and drops all metadata, including the GPS position. */
async function encodePhoto(sourcePath: string): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  // Loaded on first use, because libvips adds tens of megabytes to the process.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  const { format, width, height } = await sharp(sourcePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadablePhoto();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw refusal('too_large', `That photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }

  const photo = await sharp(sourcePath, { autoOrient: true, failOn: 'error' })
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78, progressive: true })
    .toBuffer()
    .catch(rejectUnreadablePhoto);
  return { photo, thumbnail: await encodeThumbnail(sharp(photo)) };
}

/** Stores the photo in a multipart `request`, with its thumbnail, and returns its URL. */
export async function storePhoto(
  runtime: Runtime,
  request: FastifyRequest,
  options: { userId: string | null; isPrivate: boolean },
): Promise<string> {
  const { photo, thumbnail } = await receiveUpload(
    runtime,
    request,
    MAX_PHOTO_MEGABYTES,
    encodePhoto,
  );
  const url = await allocateMediaUrl(runtime, { ...options, extension: 'jpg' });
  await Promise.all([
    writeFile(getMediaPath(runtime, url), photo, { flush: true }),
    writeFile(getMediaPath(runtime, getThumbnailUrl(url)), thumbnail, { flush: true }),
  ]);
  return url;
}
