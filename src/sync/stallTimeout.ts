export const STALL_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 5_000;

/**
 * Runs a transfer that is aborted with `signal`, or after STALL_TIMEOUT_MS without a call to `markProgress`.
 *
 * It counts timer ticks, not clock time. A suspended app gets no ticks, so a transfer that the system continued in the
 * background is not aborted on return.
 */
export async function runWithStallTimeout<Result>(
  signal: AbortSignal,
  runTransfer: (signal: AbortSignal, markProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (signal.aborted) abortTransfer();
  signal.addEventListener('abort', abortTransfer);

  let idleMs = 0;
  const timer = setInterval(() => {
    idleMs += CHECK_INTERVAL_MS;
    if (idleMs >= STALL_TIMEOUT_MS) abortTransfer();
  }, CHECK_INTERVAL_MS);

  try {
    return await runTransfer(controller.signal, () => {
      idleMs = 0;
    });
  } finally {
    clearInterval(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
