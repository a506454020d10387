import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler for memoized rows: its identity never changes, and it calls the latest `callback`. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
