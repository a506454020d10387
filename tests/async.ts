/** Advances Jest's fake clock, and runs the promises that are ready before and after each timer. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
