import { expect, type Page } from '@playwright/test';
import { addProduct } from '@rumfa/dev/actors/products';

import { newOwner } from '../support/shop';
import { createVideo } from '../support/videos';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

async function openReelEditor(page: Page) {
  await selectTab(page, 'More');
  await getButton(page, /^Reels/).click();
  await getButton(page, 'New reel').click();
}

async function chooseVideo(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a video').click();
  await (await fileChooser).setFiles({ name: 'clip.webm', mimeType: 'video/webm', buffer });
}

test('an uploaded video goes live and plays', async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  await addProduct(owner);
  await signInAs(owner);
  await openReelEditor(page);
  await chooseVideo(page, await createVideo());
  await getField(page, 'Caption').fill('Firewood jollof');
  await getButton(page, /^Link a product/).click();
  await getButton(page, /^Party jollof/).click();
  await getButton(page, 'Post reel').click();
  await getVisibleText(page, 'Processing').waitFor();
  await stack.passTime(0);
  await getButton(page, /^Live 0 views Firewood jollof/).click();
  await getButton(page, 'Play video').click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a 61-second video and a renamed text file are refused with reasons', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newOwner(stack));
  await openReelEditor(page);

  await chooseVideo(page, await createVideo(61));
  await expect(
    getVisibleText(page, 'This video is 61 seconds long. Trim it to 60 seconds or less.'),
  ).toBeVisible();

  await chooseVideo(page, Buffer.from('not a video'));
  await expect(getVisibleText(page, /^That file is not a video/)).toBeVisible();
});

test('a draft is posted after a failed upload and a restart', async ({ page, stack, signInAs }) => {
  await signInAs(await newOwner(stack));
  await openReelEditor(page);
  await chooseVideo(page, await createVideo());
  await getField(page, 'Caption').fill('Saved for later');
  await page.route('**/api/media?kind=video', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Post reel').click();
  await getButton(page, 'Try again').waitFor();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('compressedUri'));

  await page.goto('/reels');
  await getButton(page, /^Finish your reel/).click();
  await getButton(page, 'Post reel').click();

  await expect(getButton(page, /0 views Saved for later/)).toBeVisible();
});
