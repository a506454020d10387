import { defineConfig } from '@playwright/test';

import { createWebServerConfig, LAUNCH_OPTIONS } from '../support/config';
import { selection } from './selection';

export default defineConfig({
  testDir: '../screens',
  testMatch: selection.features.map((feature: string) => `${feature}.ts`),
  outputDir: '../../test-results/screenshots',
  // Opening an item marks it as read in the shared demo company, so unread counts are repeatable only with one worker.
  workers: Number(process.env.E2E_WORKERS ?? 1),
  reporter: [['list'], ['./RouteCoverageReporter.ts']],
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    navigationTimeout: 240_000,
    screenshot: 'only-on-failure',
  },
  webServer: process.env.E2E_API_URL ? undefined : createWebServerConfig('--demo'),
});
