import { focusManager } from '@tanstack/react-query';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the start of the current local hour, so that a screen that stays open follows midnight. */
export function useCurrentHour(): Date {
  const time = useSyncExternalStore(subscribeToClock, () => startOfHour(Date.now()).getTime());
  return useMemo(() => new Date(time), [time]);
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
}
