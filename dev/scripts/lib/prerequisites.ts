import { existsSync } from 'node:fs';

import { CREWDAY_PATH, PYTHON_PATH } from './paths';
import { runCommand, ScriptError } from './script';
import { getDevSettings } from './settings';

/** Fails with one line that says what to fix, unless the server's packages, PostgreSQL and Redis are all usable. */
export async function checkPrerequisites(): Promise<void> {
  if (!existsSync(CREWDAY_PATH)) {
    throw new ScriptError(
      "The server's packages are not installed. With Poetry 2.2 or later, run: poetry -P server install",
    );
  }
  await runCommand({ env: getDevSettings() })`${PYTHON_PATH} -m dev.server.prerequisites`;
}
