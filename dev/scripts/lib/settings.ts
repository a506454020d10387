import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** The environment variables of the server's processes. */
export type ServerSettings = { CREWDAY_DATABASE_URL: string } & Record<string, string>;

export const DEV_DIRECTORY = path.join(DATA_DIRECTORY, 'dev');

const environmentFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);

function getStorageUrl(dataDirectory: string): string {
  return pathToFileURL(path.join(dataDirectory, 'files')).href;
}

export function getDevSettings(): ServerSettings {
  return {
    CREWDAY_DATABASE_URL: process.env.CREWDAY_DATABASE_URL ?? 'postgresql:///crewday_dev',
    CREWDAY_REDIS_URL: process.env.CREWDAY_REDIS_URL ?? 'redis://localhost:6379/0',
    CREWDAY_SECRET_KEY: process.env.CREWDAY_SECRET_KEY ?? 'development-secret-key-not-for-production',
    CREWDAY_STORAGE_URL: process.env.CREWDAY_STORAGE_URL ?? getStorageUrl(DEV_DIRECTORY),
    CREWDAY_PASSWORD_HASH_ROUNDS: '4',
  };
}

/** Names a new database. The server names its Celery queue and Redis channels after it, which isolates the run. */
export function createTestSettings(dataDirectory: string): ServerSettings {
  const devSettings = getDevSettings();
  const nameSuffix = `_e2e_${randomBytes(4).toString('hex')}`;
  return {
    ...devSettings,
    // The database name ends where the query string starts.
    CREWDAY_DATABASE_URL: devSettings.CREWDAY_DATABASE_URL.replace(/^[^?]*/, (address) => address + nameSuffix),
    CREWDAY_STORAGE_URL: getStorageUrl(dataDirectory),
  };
}
