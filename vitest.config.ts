import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: [
      '{contract,server,mobile,dev,bench}/**/*.test.ts',
      'test/{server,simulation}/**/*.test.ts',
    ],
    globalSetup: 'test/support/check-database.ts',
    // Each file holds its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Far from Lagos, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
