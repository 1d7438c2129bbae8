import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { BYTES_PER_MEGABYTE } from '@rumfa/contract/media/schemas';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import { addService } from '@rumfa/dev/actors/bookings';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { addProduct } from '@rumfa/dev/actors/products';
import { postReel } from '@rumfa/dev/actors/reels';
import { MovOutputFormat, Mp4OutputFormat, WebMOutputFormat } from 'mediabunny';
import { describe, expect, test } from 'vitest';

import { newOwner } from '../support/shop';
import { createReelUpload, createVideo, postProcessedReel } from '../support/videos';
import { serverForTests } from './harness';

const stack = await serverForTests();
const owner = await newOwner(stack);
const { MEDIA_DIR } = stack.server.runtime.settings;

function uploadVideo(file) {
  return uploadMedia({ url: stack.url, token: owner.token }, file, 'video');
}

async function listReelIds({ call, branchId }) {
  const { items } = await call(reelEndpoints.reelList, { branchId, query: {} });
  return items.map(({ id }) => id);
}

async function fetchVideoStatus({ videoUrl }) {
  return (await fetch(stack.url + videoUrl, { method: 'HEAD' })).status;
}

function removeReel({ call, branchId }, { id }) {
  return call(reelEndpoints.reelRemove, { branchId, reelId: id });
}

describe('video uploads', () => {
  test.each([
    ['video/mp4', new Mp4OutputFormat()],
    ['video/quicktime', new MovOutputFormat()],
    ['video/webm', new WebMOutputFormat()],
  ])('the content type %s is detected from the content', async (contentType, format) => {
    const url = await uploadVideo(await createVideo(3, format));
    const response = await fetch(stack.url + url, { method: 'HEAD' });
    expect(response.headers.get('content-type')).toBe(contentType);
  });

  test('a range request gets only the requested bytes', async () => {
    const video = await createVideo();
    const response = await fetch(stack.url + (await uploadVideo(video)), {
      headers: { range: 'bytes=100-199' },
    });
    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(video.subarray(100, 200));
  });

  test.each([
    ['text', 'not a video'],
    ['an empty file', ''],
    ['HTML after an MP4 header', '\0\0\0\x10ftypisom\0\0\0\0<html><script></script></html>'],
  ])('%s is refused with a reason and is not stored', async (_description, file) => {
    const pathsBefore = await readdir(MEDIA_DIR, { recursive: true });
    await expect(uploadVideo(file)).rejects.toThrow('That file is not an MP4, MOV or WebM video.');
    expect(await readdir(MEDIA_DIR, { recursive: true })).toEqual(pathsBefore);
  });

  test('a file over 100 MB is refused', async () => {
    await expect(uploadVideo(Buffer.alloc(100 * BYTES_PER_MEGABYTE + 1))).rejects.toThrow(
      'Send one file of at most 100 MB.',
    );
  });

  test('an upload deletes a temporary directory that was abandoned a day ago', async () => {
    const directory = await mkdtemp(join(MEDIA_DIR, 'upload-'));
    const yesterday = addMinutes(Date.now(), -DAY_MINUTES);
    await utimes(directory, yesterday, yesterday);
    await uploadVideo(await createVideo());
    expect(existsSync(directory)).toBe(false);
  });

  test('an upload keeps the temporary directory of a concurrent upload', async () => {
    const directory = await mkdtemp(join(MEDIA_DIR, 'upload-'));
    await uploadVideo(await createVideo());
    expect(existsSync(directory)).toBe(true);
  });
});

describe('processing', () => {
  test('a new reel starts as processing', async () => {
    expect(await postReel(stack, owner, await createReelUpload())).toMatchObject({
      status: 'processing',
      views: 0,
    });
  });

  test.each([60, 60.2])('a video of %s seconds goes live', async (durationSeconds) => {
    const reel = await postProcessedReel(stack, owner, {
      video: await createVideo(durationSeconds),
    });
    expect(reel).toMatchObject({ status: 'live', rejectReason: null });
  });

  test.each([
    ['WebM', new WebMOutputFormat()],
    ['MP4', new Mp4OutputFormat()],
  ])('a 61-second %s video is rejected with a reason', async (_name, format) => {
    const reel = await postProcessedReel(stack, owner, { video: await createVideo(61, format) });
    expect(reel).toMatchObject({
      status: 'rejected',
      rejectReason: 'This video is 61 seconds long. Trim it to 60 seconds or less.',
    });
  });

  test('an MP4 video that is cut off before its first frame is rejected as damaged', async () => {
    const video = await createVideo(10, new Mp4OutputFormat({ fastStart: 'in-memory' }));
    const reel = await postProcessedReel(stack, owner, {
      video: video.subarray(0, video.indexOf('mdat')),
    });
    expect(reel).toMatchObject({
      status: 'rejected',
      rejectReason: expect.stringContaining('damaged'),
    });
  });

  test('a reel that is removed while processing does not go live', async () => {
    const reel = await postReel(stack, owner, await createReelUpload());
    await removeReel(owner, reel);
    await stack.passTime(0);
    expect(await listReelIds(owner)).not.toContain(reel.id);
  });
});

describe('posting', () => {
  test('a repeated post returns the first reel', async () => {
    const merchant = await newOwner(stack);
    const id = randomUUID();
    await postProcessedReel(stack, merchant, { id, caption: 'First' });
    expect(await postProcessedReel(stack, merchant, { id, caption: 'Second' })).toMatchObject({
      caption: 'First',
    });
    expect(await listReelIds(merchant)).toEqual([id]);
  });

  test('a caption of 300 emoji is accepted', async () => {
    const caption = '🔥'.repeat(300);
    expect(await postProcessedReel(stack, owner, { caption })).toMatchObject({ caption });
  });

  test('a caption of 301 characters is refused', async () => {
    await expect(postProcessedReel(stack, owner, { caption: 'a'.repeat(301) })).rejects.toThrow(
      'Use 300 characters or fewer.',
    );
  });

  test('a reel shows its linked service', async () => {
    const salon = await newOwner(stack);
    const { id } = await addService(salon, { name: 'Knotless braids' });
    const reel = await postProcessedReel(stack, salon, { link: { type: 'service', id } });
    expect(reel.linkedItem).toMatchObject({
      id,
      name: 'Knotless braids',
      availability: 'available',
    });
  });

  test("a reel cannot link to another business's product", async () => {
    const { id } = await addProduct(owner);
    await expect(
      postProcessedReel(stack, await newOwner(stack), { link: { type: 'product', id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a reel keeps its video when another business's product has the same id", async () => {
    const reel = await postProcessedReel(stack, await newOwner(stack));
    await addProduct(owner, { id: reel.id });
    await stack.passTime(DAY_MINUTES);
    expect(await fetchVideoStatus(reel)).toBe(200);
  });
});

describe('removal', () => {
  test("a removed reel's video is deleted a day later", async () => {
    const merchant = await newOwner(stack);
    const reel = await postProcessedReel(stack, merchant);
    await removeReel(merchant, reel);
    await stack.passTime(DAY_MINUTES);
    expect(await fetchVideoStatus(reel)).toBe(404);
  });

  test("a deleted business's video is deleted", async () => {
    const merchant = await newOwner(stack);
    const reel = await postProcessedReel(stack, merchant);
    await merchant.call(accountDeletionEndpoints.accountDelete, { body: { forfeitKobo: 0 } });
    await stack.passTime(0);
    expect(await fetchVideoStatus(reel)).toBe(404);
  });

  test("another business's reel cannot be removed", async () => {
    const reel = await postProcessedReel(stack, await newOwner(stack));
    await expect(removeReel(owner, reel)).rejects.toMatchObject({ code: 'not_found' });
  });
});
