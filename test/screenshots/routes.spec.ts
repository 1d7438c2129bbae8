import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { refusal } from '@rumfa/contract/core/refusal';
import { groupBy, kebabCase } from 'es-toolkit';

import { fillPattern, type Route, ROUTES, SIGNED_IN_ROUTES } from '../routes/catalogue';
import { test as routeTest } from '../routes/fixtures';
import { newOwner } from '../support/shop';

const LARGE_TEXT_SCALE = 1.3;
const ROUTES_BY_LOGIN = Object.entries(groupBy(ROUTES, ({ login }) => login));

/** Saves to `screenshots/<viewport>/<test title>/<name>.png`. */
async function saveScreenshot(page: Page, name: string) {
  const { project, title } = test.info();
  await page.screenshot({
    path: `screenshots/${project.name}/${title}/${kebabCase(name) || 'home'}.png`,
    fullPage: true,
  });
}

/** Imitates the phone's font size setting, which the browser lacks. It ignores `maxFontSizeMultiplier`. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * factor}px`);
      }
    }
  }, scale);
}

const test = routeTest.extend<{
  captureRoutes(routes: Route[], getPath?: (pattern: string) => string): Promise<void>;
}>({
  captureRoutes: ({ page, app, sample }, provide) =>
    provide(async (routes, getPath = (pattern) => sample.pathsByPattern[pattern]) => {
      for (const { pattern } of routes) {
        await app.openPath(getPath(pattern));
        await saveScreenshot(page, pattern);
      }
    }),
});

test('full', async ({ app, sample, captureRoutes }) => {
  for (const [login, routes] of ROUTES_BY_LOGIN) {
    await app.launchApp(sample.sessions[login]);
    await captureRoutes(routes);
  }
});

test('large-text', async ({ page, app, sample, captureRoutes }) => {
  for (const [login, routes] of ROUTES_BY_LOGIN) {
    await app.launchApp(sample.sessions[login]);
    await scaleText(page, LARGE_TEXT_SCALE);
    await captureRoutes(routes);
  }
});

test('empty', async ({ app, stack, captureRoutes }) => {
  await app.launchApp(await newOwner(stack));
  await captureRoutes(SIGNED_IN_ROUTES, (pattern) => fillPattern(pattern, () => randomUUID()));
});

test('error', async ({ page, app, sample, captureRoutes }) => {
  const { status, body } = refusal(
    'server_fault',
    'Something went wrong on our side. Try again in a moment.',
  );
  // The account request succeeds, because no route mounts without it.
  await page.route(
    ({ pathname }) => pathname.startsWith('/api/') && pathname !== '/api/me',
    (route) => route.fulfill({ status, json: body }),
  );
  await app.launchApp(sample.sessions.restaurant);
  await captureRoutes(SIGNED_IN_ROUTES);
});

test('offline', async ({ page, app, network, sample, captureRoutes }) => {
  await app.launchApp(sample.sessions.restaurant);
  network.setSignal('offline');
  await page.getByText('Offline', { exact: true }).waitFor();
  await captureRoutes(SIGNED_IN_ROUTES);
});

test('public', async ({ page, sample }) => {
  for (const [name, url] of Object.entries(sample.publicUrlsByName)) {
    await page.goto(url);
    await saveScreenshot(page, name);
  }
});
