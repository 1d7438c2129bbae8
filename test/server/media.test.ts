import { randomUUID } from 'node:crypto';

import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { BYTES_PER_MEGABYTE, getThumbnailUrl } from '@rumfa/contract/media/schemas';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { createNoiseImage } from '@rumfa/dev/noise-image';
import { setMediaUses } from '@rumfa/server/modules/media/media-uses';
import { signPrivateUrl } from '@rumfa/server/modules/media/signed-urls';
import { transact } from '@rumfa/server/platform/runtime';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createImage } from '../support/images';
import { newOwner } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const owner = await newOwner(stack);
const JPEG = await createImage().jpeg().toBuffer();

function uploadAsOwner(file, kind?) {
  return uploadMedia({ url: stack.url, token: owner.token }, file, kind);
}

async function fetchMetadata(url) {
  const response = await fetch(stack.url + url);
  return sharp(await response.arrayBuffer()).metadata();
}

async function fetchStatus(url) {
  return (await fetch(stack.url + url, { method: 'HEAD' })).status;
}

function attachMedia(merchant, urls, id = randomUUID(), recordType = 'product') {
  return transact(stack.server.runtime, (tx) =>
    setMediaUses(tx, merchant, recordType, [{ id, urls }]),
  );
}

test('a large photo is downscaled', async () => {
  const url = await uploadAsOwner(await createImage(4000, 2000).png().toBuffer());
  expect(await fetchMetadata(url)).toMatchObject({ format: 'jpeg', width: 1280, height: 640 });
});

test('a photo gets a square thumbnail', async () => {
  const url = await uploadAsOwner(JPEG);
  expect(await fetchMetadata(getThumbnailUrl(url))).toMatchObject({ width: 216, height: 216 });
});

test('the thumbnail of a noisy photo is under 20 KB', async () => {
  const url = await uploadAsOwner(await createNoiseImage(216).png().toBuffer());
  const thumbnail = await (await fetch(stack.url + getThumbnailUrl(url))).blob();
  expect(thumbnail.type).toBe('image/webp');
  expect(thumbnail.size).toBeLessThan(20_000);
});

test('a sideways photo is stored upright', async () => {
  const url = await uploadAsOwner(
    await createImage(640, 480).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await fetchMetadata(url)).toMatchObject({ width: 480, height: 640 });
});

test('the GPS position is stripped from a photo', async () => {
  const url = await uploadAsOwner(
    await createImage()
      .withExif({ IFD3: { GPSLatitude: '6/1 26/1 0/1' } })
      .jpeg()
      .toBuffer(),
  );
  expect((await fetchMetadata(url)).exif).toBeUndefined();
});

test.each([
  ['text', 'not a photo'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ['an empty file', ''],
])('%s is refused as a photo', async (_description, file) => {
  await expect(uploadAsOwner(file)).rejects.toMatchObject({ code: 'unsupported_media' });
});

test('a photo over 10 MB is refused', async () => {
  await expect(uploadAsOwner(Buffer.alloc(30 * BYTES_PER_MEGABYTE))).rejects.toThrow(
    'Send one file of at most 10 MB.',
  );
});

test('a photo over 50 megapixels is refused', async () => {
  const file = await createImage(8000, 6400).jpeg({ optimiseCoding: false }).toBuffer();
  await expect(uploadAsOwner(file)).rejects.toThrow('That photo has more than 50 megapixels.');
});

test('a multipart body that is cut off is refused', async () => {
  const response = await fetch(`${stack.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\npartial',
  });
  expect(response.status).toBe(400);
});

test("a business cannot use another business's upload", async () => {
  const url = await uploadAsOwner(JPEG);
  await expect(attachMedia(await newOwner(stack), [url])).rejects.toMatchObject({
    code: 'media_not_found',
  });
});

test('an upload that is never used is deleted after 30 days', async () => {
  const url = await uploadAsOwner(JPEG);
  await stack.passTime(30 * DAY_MINUTES);
  expect(await fetchStatus(url)).toBe(404);
});

test('an upload stays while one of two records still uses it', async () => {
  const url = await uploadAsOwner(JPEG);
  const recordId = randomUUID();
  await attachMedia(owner, [url]);
  await attachMedia(owner, [url], recordId);
  await attachMedia(owner, [], recordId);
  await stack.passTime(30 * DAY_MINUTES);
  expect(await fetchStatus(url)).toBe(200);
});

test("a message with a product's id does not release the product's photo", async () => {
  const url = await uploadAsOwner(JPEG);
  const sharedId = randomUUID();
  await attachMedia(owner, [url], sharedId, 'product');
  await attachMedia(owner, [await uploadAsOwner(JPEG)], sharedId, 'message');
  await stack.passTime(30 * DAY_MINUTES);
  expect(await fetchStatus(url)).toBe(200);
});

test('a private photo is served only with its signature', async () => {
  const url = await uploadAsOwner(JPEG, 'private_photo');
  expect(await fetchStatus(signPrivateUrl(stack.server.runtime, url))).toBe(200);
  expect(await fetchStatus(url)).toBe(403);
  expect(await fetchStatus(url.replace('/private', ''))).toBe(404);
});

test('a signed URL expires within two hours', async () => {
  const signedUrl = signPrivateUrl(
    stack.server.runtime,
    await uploadAsOwner(JPEG, 'private_photo'),
  );
  await stack.passTime(120);
  expect(await fetchStatus(signedUrl)).toBe(403);
});
