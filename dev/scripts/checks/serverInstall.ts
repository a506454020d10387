/** Runs an installed server in a directory outside the checkout, as an operator does. */
import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { dropDatabase } from '../lib/database';
import { PYTHON_PATH } from '../lib/paths';
import { waitForUrl } from '../lib/services';
import { createTestSettings } from '../lib/settings';
import { createTemporaryDirectory, runTool } from './support';

const ADMIN_LOGIN = { companyCode: 'EXAMPLE', loginId: 'admin', password: randomUUID() };
const ORGANIZATION_OPTIONS = [
  '--name=Example',
  `--company-code=${ADMIN_LOGIN.companyCode}`,
  `--admin-login-id=${ADMIN_LOGIN.loginId}`,
  '--admin-name=Admin',
  '--admin-email=admin@example.com',
];

async function signInAsAdmin(serverUrl: string): Promise<unknown> {
  await waitForUrl(`${serverUrl}/ready`);
  const response = await fetch(`${serverUrl}/auth/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...ADMIN_LOGIN, deviceId: randomUUID(), platform: 'ios' }),
  });
  return ((await response.json()) as { state?: unknown }).state;
}

/** Migrates a new database, creates an organization and serves it. Returns the `state` of its admin's sign-in. */
export async function runInstalledServer(virtualenvDirectory: string): Promise<unknown> {
  const crewdayPath = path.join(virtualenvDirectory, 'bin/crewday');
  const dataDirectory = createTemporaryDirectory();
  const settings = createTestSettings(dataDirectory);
  const runInstalled = runTool({
    cwd: dataDirectory,
    env: { ...settings, CREWDAY_ADMIN_PASSWORD: ADMIN_LOGIN.password },
  });
  await runTool({ env: settings })`${PYTHON_PATH} -m dev.server.database create`;
  try {
    await runInstalled`${crewdayPath} migrate`;
    await runInstalled`${crewdayPath} create-organization ${ORGANIZATION_OPTIONS}`;
    const port = await getPort();
    const server = runInstalled({ reject: false, stderr: 'inherit' })`${crewdayPath} serve --port ${port}`;
    return await signInAsAdmin(`http://127.0.0.1:${port}`).finally(async () => {
      server.kill();
      await server;
    });
  } finally {
    await dropDatabase(settings);
  }
}
