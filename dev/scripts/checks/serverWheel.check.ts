import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import testLogins from '../../testLogins.json';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../lib/paths';
import { runInstalledServer } from './serverInstall';
import { createTemporaryDirectory, runTool } from './support';

const outputDirectory = createTemporaryDirectory();
const contentDirectory = createTemporaryDirectory();
const virtualenvDirectory = createTemporaryDirectory();
await runTool`${PYTHON_PATH} -m venv ${virtualenvDirectory}`;
await runTool({ cwd: SERVER_DIRECTORY })`poetry build --format wheel --output ${outputDirectory}`;
const wheelNames = readdirSync(outputDirectory);
await runTool({ cwd: outputDirectory })`${PYTHON_PATH} -m zipfile --extract ${wheelNames} ${contentDirectory}`;

/** The installs share one virtual environment, so the dependencies are installed once. */
async function installServer(requirement: string | string[]): Promise<void> {
  const pipPath = path.join(virtualenvDirectory, 'bin/pip');
  await runTool`${pipPath} uninstall --yes crewday`;
  await runTool({ cwd: outputDirectory })`${pipPath} install --no-compile ${requirement}`;
}

test('the wheel contains only the crewday package', () => {
  const packageNames = readdirSync(contentDirectory).filter((name) => !name.endsWith('.dist-info'));

  assert.deepEqual(packageNames, ['crewday']);
});

test('no file in the wheel refers to dev/, the demo company or the test password', async () => {
  const pattern = ['^ *(from|import) dev[. ]', testLogins.companyName, testLogins.password].join('|');

  const { stdout, stderr } = await runTool({ reject: false })`grep -rlE ${pattern} ${contentDirectory}`;

  assert.deepEqual({ stdout, stderr }, { stdout: '', stderr: '' });
});

test('the installed wheel migrates, creates an organization and serves', async () => {
  await installServer(wheelNames);

  assert.equal(await runInstalledServer(virtualenvDirectory), 'approved');
});

test('an install from a git URL migrates, creates an organization and serves', async () => {
  await installServer(`git+${pathToFileURL(ROOT_DIRECTORY).href}#subdirectory=server`);

  assert.equal(await runInstalledServer(virtualenvDirectory), 'approved');
});
