import { defineConfig } from '@playwright/test';

import { createWebServerConfig, LAUNCH_OPTIONS } from './e2e/support/config';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
  webServer: createWebServerConfig(),
});
