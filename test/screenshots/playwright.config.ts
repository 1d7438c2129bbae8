import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

export default defineConfig(browserConfig, {
  globalSetup: ['../support/check-database.ts', '../browser/global-setup.ts'],
  timeout: 600_000,
  // Two weeks, so that Revenue has an earlier week to compare with.
  use: { historyDays: 12 },
  projects: [
    ...VIEWPORTS.map((viewport) => ({
      name: `${viewport.width}x${viewport.height}`,
      testMatch: 'routes.spec.ts',
      use: { viewport },
    })),
    { name: 'readme', testMatch: 'readme.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
