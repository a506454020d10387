const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff in milliseconds. The jitter keeps phones from retrying together after an outage. */
export function getRetryDelay(attemptCount: number): number {
  const upperBound = Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
  return Math.round(upperBound * (0.5 + Math.random() / 2));
}
