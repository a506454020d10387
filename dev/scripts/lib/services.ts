import { execa } from 'execa';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { addCleanup, failScript, ScriptError, shutdownSignal } from './script';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;
const REPORTED_LOG_LINE_COUNT = 20;

type Service = {
  name: string;
  command: [string, ...string[]];
  logDirectory: string;
  environment?: Record<string, string>;
};

/** Starts a process that runs until shutdown. If it exits earlier, the script fails with the end of its log. */
export function startService({ name, command: [file, ...args], logDirectory, environment }: Service): void {
  const logPath = path.join(logDirectory, `${name}.log`);
  mkdirSync(logDirectory, { recursive: true });
  writeFileSync(logPath, '');
  const exited = execa(file, args, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    stdio: ['ignore', { file: logPath, append: true }, { file: logPath, append: true }],
    buffer: false,
    cancelSignal: shutdownSignal,
    reject: false,
  }).then(({ exitCode, signal }) => {
    const lastLines = readFileSync(logPath, 'utf8').split('\n').slice(-REPORTED_LOG_LINE_COUNT);
    failScript(new ScriptError(`${lastLines.join('\n')}\n${name} exited with ${exitCode ?? signal}. See ${logPath}`));
  });
  addCleanup(() => exited);
}

export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const isReady = await fetch(url, { signal: AbortSignal.timeout(STARTUP_TIMEOUT_MS) }).then(
      (response) => response.ok,
      // The connection is refused until the service listens.
      () => false,
    );
    if (isReady) return;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: shutdownSignal });
  }
  throw new ScriptError(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}
