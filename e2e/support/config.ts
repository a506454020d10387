import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './findChromium';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const environmentFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', '--disable-gpu', '--disable-quic'],
};

export function createWebServerConfig(flags = ''): PlaywrightTestConfig['webServer'] {
  return {
    command: `exec node --import tsx dev/scripts/serveTestStack.ts ${flags}`,
    cwd: ROOT_DIRECTORY,
    // Playwright stores each named group in the environment, where `getServiceUrl` reads it.
    wait: { stdout: /Ready: app=(?<E2E_APP_URL>\S+) api=(?<E2E_API_URL>\S+) fixtures=(?<E2E_FIXTURES_URL>\S*)/ },
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  };
}
