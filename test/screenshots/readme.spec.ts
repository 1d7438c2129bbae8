import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { expect } from '@playwright/test';
import colors from '@rumfa/contract/core/colors.json' with { type: 'json' };
import sharp from 'sharp';

import { test } from '../routes/fixtures';

const OUTPUT_PATH = 'docs/images/rumfa.png';
const MAX_FILE_BYTES = 300_000;
const SCREENS = [
  { login: 'restaurant', path: '/' },
  { login: 'restaurant', path: '/orders?tab=preparing' },
  { login: 'salon', path: '/bookings' },
  { login: 'restaurant', path: '/revenue' },
] as const;

// In image pixels, at twice the viewport's size.
const SCREEN_WIDTH = 780;
const SCREEN_HEIGHT = 1688;
const CORNER_RADIUS = 56;
const GAP = 48;

function drawScreenShape(attributes: string): Buffer {
  return Buffer.from(`<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes}/></svg>`);
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  const outline = drawScreenShape(`fill="none" stroke="${colors.edge}" stroke-width="6"`);
  return sharp(screenshot).composite([{ input: outline }, { input: drawScreenShape(''), blend: 'dest-in' }]).toBuffer();
}

test('picture for the README', async ({ page, app, sample }) => {
  const images: Buffer[] = [];
  for (const { login, path } of SCREENS) {
    await app.launchApp(sample.sessions[login]);
    await app.openPath(path);
    images.push(await roundCorners(await page.screenshot()));
  }

  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  const { size } = await sharp(images, { join: { across: images.length, shim: GAP, background: 'transparent' } })
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
