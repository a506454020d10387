import getPort from 'get-port';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { CREWDAY_PATH, PYTHON_PATH } from './paths';
import { startService, waitForUrl } from './services';
import type { ServerSettings } from './settings';

export type Backend = { settings: ServerSettings; dataDirectory: string; logDirectory: string };

type ApiOptions = { host: string; port: number; corsOrigins: string[] };

export function getMailDirectory({ dataDirectory }: Backend): string {
  return path.join(dataDirectory, 'mail');
}

export async function startApi(
  { settings, logDirectory }: Backend,
  { host, port, corsOrigins }: ApiOptions,
): Promise<void> {
  startService({
    name: 'api',
    command: [CREWDAY_PATH, 'serve', '--host', host, '--port', String(port)],
    environment: { ...settings, CREWDAY_CORS_ORIGINS: JSON.stringify(corsOrigins) },
    logDirectory,
  });
  await waitForUrl(`http://127.0.0.1:${port}/health`);
}

export function startWorker({ settings, logDirectory }: Backend): void {
  startService({ name: 'worker', command: [CREWDAY_PATH, 'worker'], environment: settings, logDirectory });
}

/** Starts an SMTP server that stores every message in a Maildir, and returns `backend` configured to send to it. */
export async function startSmtpSink(backend: Backend): Promise<Backend> {
  const address = `127.0.0.1:${await getPort()}`;
  mkdirSync(backend.dataDirectory, { recursive: true });
  const handlerArguments = ['--class', 'aiosmtpd.handlers.Mailbox', getMailDirectory(backend)];
  startService({
    name: 'smtp',
    command: [PYTHON_PATH, '-m', 'aiosmtpd', '--nosetuid', '--listen', address, ...handlerArguments],
    logDirectory: backend.logDirectory,
  });
  const mailSettings = { CREWDAY_SMTP_URL: `smtp://${address}`, CREWDAY_MAIL_FROM: 'crewday@example.com' };
  return { ...backend, settings: { ...backend.settings, ...mailSettings } };
}
