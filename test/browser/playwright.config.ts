import { defineConfig } from '@playwright/test';

import { findChromium } from './find-chromium';

export default defineConfig({
  globalSetup: ['../support/check-database.ts', './global-setup.ts'],
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  // The reporter lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker holds its own pools, and PostgreSQL allows 100 connections by default.
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    permissions: ['notifications'],
    // Far from Lagos, so that code which depends on the device's time zone fails.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
