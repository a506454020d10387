/** `npm run demo:reset`: replaces the development database and its files with a new demo company. */
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { dropDatabase, loadDemo, prepareDatabase } from './lib/database';
import { checkPrerequisites } from './lib/prerequisites';
import { runScript } from './lib/script';
import { DEV_DIRECTORY, getDevSettings } from './lib/settings';

await runScript(async () => {
  await checkPrerequisites();
  const settings = getDevSettings();
  await dropDatabase(settings);
  await rm(path.join(DEV_DIRECTORY, 'files'), { recursive: true, force: true });
  await prepareDatabase(settings);
  await loadDemo(settings);
});
