/** `npm run dev`: the API, the worker, an SMTP sink and Expo, on a database with the demo company. */
import getPort from 'get-port';
import path from 'node:path';

import testLogins from '../testLogins.json';
import { type Backend, getMailDirectory, startApi, startSmtpSink, startWorker } from './lib/backend';
import { loadDemo, prepareDatabase } from './lib/database';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './lib/paths';
import { checkPrerequisites } from './lib/prerequisites';
import { runCommand, runScript } from './lib/script';
import { DEV_DIRECTORY, getDevSettings } from './lib/settings';

function printSummary(backend: Backend, appUrl: string, apiPort: number): void {
  const { member, admin, approver, pendingDevice, emptyCompany, password } = testLogins;
  const loginRows = [member, admin, approver, pendingDevice, emptyCompany].map(
    (login) => `  ${login.companyCode.padEnd(14)}${login.loginId.padEnd(6)}${password}  ${login.description}`,
  );
  console.log(`
Crewday is running. Ctrl-C stops everything.

  App           ${appUrl} (on a phone, scan the QR code below)
  API           http://localhost:${apiPort}
  Sent mail     ${path.relative(ROOT_DIRECTORY, getMailDirectory(backend))}
  Logs          ${path.relative(ROOT_DIRECTORY, backend.logDirectory)}

  Company code  ID    Password
${loginRows.join('\n')}
`);
}

await runScript(async () => {
  await checkPrerequisites();
  const settings = getDevSettings();
  await prepareDatabase(settings);
  await loadDemo(settings);

  const apiPort = await getPort({ port: Number(process.env.DEV_API_PORT ?? 8000) });
  const appPort = await getPort({ port: Number(process.env.DEV_APP_PORT ?? 8081) });
  const appUrl = `http://localhost:${appPort}`;
  const logDirectory = path.join(DATA_DIRECTORY, 'logs/dev');
  const backend = await startSmtpSink({ settings, dataDirectory: DEV_DIRECTORY, logDirectory });
  startWorker(backend);
  // The API listens on every interface, so that a phone on the same network reaches it.
  await startApi(backend, { host: '0.0.0.0', port: apiPort, corsOrigins: [appUrl, `http://127.0.0.1:${appPort}`] });
  printSummary(backend, appUrl, apiPort);

  // Expo's dependency validation needs the internet and stops the command when it fails.
  const env = { EXPO_PUBLIC_DEV_API_PORT: String(apiPort), EXPO_NO_DEPENDENCY_VALIDATION: '1' };
  await runCommand({ env })`expo start dev --port ${appPort} ${process.argv.slice(2)}`;
});
