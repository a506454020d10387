/**
 * Playwright's web server: the app and the real server on a temporary database, storage directory and free ports.
 * It prints their addresses and runs until it is terminated. `--demo` loads the demo company, for screenshots.
 */
import getPort from 'get-port';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Backend, getMailDirectory, startApi, startSmtpSink, startWorker } from './lib/backend';
import { dropDatabase, loadDemo, prepareDatabase } from './lib/database';
import { DATA_DIRECTORY, PYTHON_PATH } from './lib/paths';
import { checkPrerequisites } from './lib/prerequisites';
import { addCleanup, runCommand, runScript, shutdownSignal } from './lib/script';
import { startService, waitForUrl } from './lib/services';
import { createTestSettings } from './lib/settings';

const HOST = '127.0.0.1';

async function serveWebExport({ dataDirectory, logDirectory }: Backend): Promise<string> {
  const exportDirectory = path.join(dataDirectory, 'web');
  // A release bundle refuses the test server's http address, hence `--dev`.
  await runCommand({
    env: { EXPO_OFFLINE: '1' },
  })`expo export --platform web --dev --no-minify --output-dir ${exportDirectory} dev`;
  const port = await getPort();
  startService({
    name: 'web',
    command: [PYTHON_PATH, '-m', 'http.server', '--bind', HOST, '--directory', exportDirectory, String(port)],
    logDirectory,
  });
  await waitForUrl(`http://${HOST}:${port}`);
  return `http://${HOST}:${port}`;
}

async function startFixtureApi(backend: Backend): Promise<string> {
  const port = await getPort();
  startService({
    name: 'fixture-api',
    command: [PYTHON_PATH, '-m', 'uvicorn', 'dev.server.fixture_api:app', '--host', HOST, '--port', String(port)],
    environment: { ...backend.settings, MAIL_DIRECTORY: getMailDirectory(backend) },
    logDirectory: backend.logDirectory,
  });
  await waitForUrl(`http://${HOST}:${port}/openapi.json`);
  return `http://${HOST}:${port}`;
}

await runScript(async () => {
  await checkPrerequisites();
  const isDemo = process.argv.includes('--demo');
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'crewday-e2e-'));
  addCleanup(() => rm(dataDirectory, { recursive: true }));
  const settings = createTestSettings(dataDirectory);
  addCleanup(() => dropDatabase(settings));
  await prepareDatabase(settings);
  if (isDemo) await loadDemo(settings);

  const backend = await startSmtpSink({ settings, dataDirectory, logDirectory: path.join(DATA_DIRECTORY, 'logs/e2e') });
  const appUrl = process.env.E2E_APP_URL ?? (await serveWebExport(backend));
  const apiPort = await getPort();
  // Screenshots need neither periodic jobs nor new organizations.
  if (!isDemo) startWorker(backend);
  const [fixturesUrl] = await Promise.all([
    isDemo ? '' : startFixtureApi(backend),
    startApi(backend, { host: HOST, port: apiPort, corsOrigins: [appUrl] }),
  ]);

  console.log(`Ready: app=${appUrl} api=http://${HOST}:${apiPort} fixtures=${fixturesUrl}`);
  await once(shutdownSignal, 'abort');
});
