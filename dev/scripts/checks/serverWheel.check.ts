import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import testLogins from '../../testLogins.json';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../lib/paths';
import { createTemporaryDirectory, runTool } from './support';

const outputDirectory = createTemporaryDirectory();
const contentDirectory = createTemporaryDirectory();
await runTool({ cwd: SERVER_DIRECTORY })`poetry build --format wheel --output ${outputDirectory}`;
const wheelNames = readdirSync(outputDirectory);
await runTool({ cwd: outputDirectory })`${PYTHON_PATH} -m zipfile --extract ${wheelNames} ${contentDirectory}`;

test('the wheel contains only the crewday package', () => {
  const packageNames = readdirSync(contentDirectory).filter((name) => !name.endsWith('.dist-info'));

  assert.deepEqual(packageNames, ['crewday']);
});

test('no file in the wheel refers to dev/, the demo company or the test password', async () => {
  const pattern = ['^ *(from|import) dev[. ]', testLogins.companyName, testLogins.password].join('|');

  const { stdout, stderr } = await runTool({ reject: false })`grep -rlE ${pattern} ${contentDirectory}`;

  assert.deepEqual({ stdout, stderr }, { stdout: '', stderr: '' });
});
