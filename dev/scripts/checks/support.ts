import { execa } from 'execa';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../lib/paths';

/** Runs a build tool with captured output, which becomes part of the error when the tool fails. */
export const runTool = execa({ cwd: ROOT_DIRECTORY, preferLocal: true, env: { CI: '1', EXPO_OFFLINE: '1' } });

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'crewday-check-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
