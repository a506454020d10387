import { CREWDAY_PATH, PYTHON_PATH } from './paths';
import { runCommand } from './script';
import type { ServerSettings } from './settings';

/** Creates the database unless it exists, then migrates it. */
export async function prepareDatabase(settings: ServerSettings): Promise<void> {
  await runCommand({ env: settings })`${PYTHON_PATH} -m dev.server.database create`;
  await runCommand({ env: settings })`${CREWDAY_PATH} migrate`;
}

/** Does nothing when the database already has an organization. */
export async function loadDemo(settings: ServerSettings): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await runCommand({ env: settings })`${PYTHON_PATH} -m dev.demo ${timeZone}`;
}

export async function dropDatabase(settings: ServerSettings): Promise<void> {
  // This also runs as a cleanup, so shutdown must not cancel it.
  await runCommand({ env: settings, cancelSignal: undefined })`${PYTHON_PATH} -m dev.server.database drop`;
}
