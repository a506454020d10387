import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, runTool } from './support';

const MAX_BYTECODE_SIZE = 9_000_000;

const outputDirectory = createTemporaryDirectory();
await runTool`expo export --platform android --platform ios --source-maps --output-dir ${outputDirectory}`;
const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);

  test(`the ${platform} bundle is at most 9 MB of Hermes bytecode`, (context) => {
    const { size } = statSync(bundlePath);

    context.diagnostic(`size=${size}`);
    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(size <= MAX_BYTECODE_SIZE, `size=${size} exceeds MAX_BYTECODE_SIZE=${MAX_BYTECODE_SIZE}`);
  });

  test(`the ${platform} bundle contains nothing from dev/, e2e/ or tests/`, () => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

    assert.ok(sources.includes('/src/App.tsx'), 'Expected source paths relative to the project root');
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|e2e|tests)\//.test(source)),
      [],
    );
  });
}
