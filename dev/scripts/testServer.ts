/** `npm run test:server`: pytest, with the PostgreSQL and Redis addresses of the environment or `.env`. */
import { PYTHON_PATH, SERVER_DIRECTORY } from './lib/paths';
import { checkPrerequisites } from './lib/prerequisites';
import { runCommand, runScript } from './lib/script';
import { getDevSettings } from './lib/settings';

await runScript(async () => {
  await checkPrerequisites();
  const pytestArguments = process.argv.length > 2 ? process.argv.slice(2) : ['--numprocesses=auto', '--maxprocesses=4'];
  await runCommand({ cwd: SERVER_DIRECTORY, env: getDevSettings() })`${PYTHON_PATH} -m pytest ${pytestArguments}`;
});
