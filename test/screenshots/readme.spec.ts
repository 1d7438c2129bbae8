import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { expect } from '@playwright/test';
import colors from '@rumfa/contract/core/colors.json' with { type: 'json' };
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { DELIVERY_TO_IKATE, placePaidOrder } from '@rumfa/dev/actors/orders';
import { usualLine } from '@rumfa/dev/actors/products';
import { SAMPLE_CUSTOMERS, type World } from '@rumfa/dev/sample/world';
import sharp from 'sharp';

import type { Login } from '../routes/catalogue';
import { test } from '../routes/fixtures';

const OUTPUT_PATH = 'docs/images/rumfa.png';
const MAX_FILE_BYTES = 300_000;
const WAITING_ORDERS = [
  { productNames: ['Party jollof', 'Dodo'], delivery: DELIVERY_TO_IKATE },
  { productNames: ['Ofada rice', 'Chapman'] },
  { productNames: ['Beef suya', 'Moi moi'] },
];

// In image pixels, at twice the viewport's size.
const SCREEN_WIDTH = 780;
const SCREEN_HEIGHT = 1688;
const CORNER_RADIUS = 56;
const GAP = 48;

function drawScreenShape(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes}/></svg>`,
  );
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  const outline = drawScreenShape(`fill="none" stroke="${colors.edge}" stroke-width="6"`);
  return sharp(screenshot)
    .composite([{ input: outline }, { input: drawScreenShape(''), blend: 'dest-in' }])
    .toBuffer();
}

/** Places them minutes apart, so that their countdowns differ. */
async function placeWaitingOrders({ stack, marketplace, restaurant: { branchId } }: World) {
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: {},
  });
  for (const [index, { productNames, delivery }] of WAITING_ORDERS.entries()) {
    const lines = items
      .filter(({ name }) => productNames.includes(name))
      .map((product) => usualLine(product, 2));
    await placePaidOrder(marketplace, {
      branchId,
      customer: SAMPLE_CUSTOMERS[index],
      lines,
      delivery,
    });
    stack.clock.advance(2.4);
  }
}

test('picture for the README', async ({ page, app, sample }) => {
  async function captureScreen(login: Login, path: string): Promise<Buffer> {
    await app.launchApp(sample.sessions[login]);
    await app.openPath(path);
    return roundCorners(await page.screenshot());
  }

  const home = await captureScreen('restaurant', '/');
  const revenue = await captureScreen('restaurant', '/revenue');
  const bookings = await captureScreen('salon', '/bookings');
  // Last, because a waiting order puts a banner on every page.
  await placeWaitingOrders(sample.world);
  const images = [home, await captureScreen('restaurant', '/orders'), bookings, revenue];

  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  const { size } = await sharp(images, {
    join: { across: images.length, shim: GAP, background: 'transparent' },
  })
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
