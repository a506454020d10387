import { execa, ExecaError } from 'execa';

import { ROOT_DIRECTORY } from './paths';

/** A failure whose message is all that the developer needs, so it is printed without a stack trace. */
export class ScriptError extends Error {}

const shutdownController = new AbortController();
const cleanups: (() => Promise<unknown>)[] = [];

/** Aborted on Ctrl-C, when a service exits, and when the script ends. */
export const shutdownSignal = shutdownController.signal;

/** Runs a command in the project root, attached to the terminal. Shutdown terminates it. */
export const runCommand = execa({
  cwd: ROOT_DIRECTORY,
  preferLocal: true,
  stdio: 'inherit',
  cancelSignal: shutdownSignal,
});

/** Cleanups run at shutdown, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.unshift(cleanup);
}

export function failScript(error: unknown): void {
  // After shutdown has begun, errors are the cancellations that it caused.
  if (shutdownSignal.aborted) return;
  // An attached command that exited with an error code has already printed the cause.
  const isReported = error instanceof ExecaError && error.exitCode !== undefined;
  if (!isReported) console.error(error instanceof ScriptError ? error.message : error);
  process.exitCode = 1;
  shutdownController.abort();
}

/** Runs `main`, then stops every process that it started and runs its cleanups, also after an error or Ctrl-C. */
export async function runScript(main: () => Promise<unknown>): Promise<void> {
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => {
      process.exitCode = 130;
      shutdownController.abort();
    });
  }
  await main().catch(failScript);
  shutdownController.abort();
  for (const cleanup of cleanups) await cleanup();
}
