import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { chunk, groupBy } from 'es-toolkit';

import { ROUTES } from '../routes/catalogue';
import { findHorizontalOverflow } from '../routes/find-overflow';
import { test } from '../routes/fixtures';

const ROUTES_PER_TEST = 12;

test.use({ viewport: { width: 360, height: 640 } });

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error')
      consoleErrors.push(`${page.url()}: ${message.text()} (${message.location().url})`);
  });
  return consoleErrors;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode runs the same rules without opening a second page. It only omits cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

async function expectAccessiblePage(page: Page, name: string) {
  expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), `Overflow on ${name}`).toEqual([]);
}

for (const [login, loginRoutes] of Object.entries(groupBy(ROUTES, (route) => route.login))) {
  for (const routes of chunk(loginRoutes, ROUTES_PER_TEST)) {
    test(`accessibility: ${login} routes from ${routes[0].pattern}`, async ({
      page,
      app,
      sample,
    }) => {
      const consoleErrors = collectConsoleErrors(page);
      await app.launchApp(sample.sessions[login]);
      for (const { pattern } of routes) {
        await app.openPath(sample.pathsByPattern[pattern]);
        await expectAccessiblePage(page, pattern);
      }
      expect(consoleErrors).toEqual([]);
    });
  }
}

test('accessibility: public pages', async ({ page, sample }) => {
  const consoleErrors = collectConsoleErrors(page);
  for (const [name, url] of Object.entries(sample.publicUrlsByName)) {
    await page.goto(url);
    await expectAccessiblePage(page, name);
  }
  expect(consoleErrors).toEqual([]);
});
