import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { CREWDAY_PATH } from '../lib/paths';
import { createTemporaryDirectory, runTool } from './support';

async function assertSameContent(committedPath: string, expectedPath: string): Promise<void> {
  const { exitCode, stdout } = await runTool({ reject: false })`diff -rq ${committedPath} ${expectedPath}`;
  assert.equal(exitCode, 0, `${committedPath} is stale. Run: npm run generate:api\n${stdout}`);
}

test("server/openapi.json matches the server's routes", async () => {
  const expectedPath = path.join(createTemporaryDirectory(), 'openapi.json');

  await runTool`${CREWDAY_PATH} export-openapi ${expectedPath}`;

  await assertSameContent('server/openapi.json', expectedPath);
});

test('src/api/generated matches server/openapi.json', async () => {
  const expectedDirectory = createTemporaryDirectory();

  await runTool`openapi-ts --output ${expectedDirectory}`;

  await assertSameContent('src/api/generated', expectedDirectory);
});
