import { focusManager } from '@tanstack/react-query';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';

import { type CalendarDate, getToday } from '@/lib/calendarDate';

const MINUTE_MS = 60_000;

/** Calls `onChange` at each full minute and on return from the background, where timers are suspended. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleTick(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  handleTick();
  const unsubscribeFromFocus = focusManager.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Like `getToday`, and renders again when the date changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** Returns the start of the current local hour. */
export function useCurrentHour(): Date {
  const time = useSyncExternalStore(subscribeToClock, () => startOfHour(Date.now()).getTime());
  return useMemo(() => new Date(time), [time]);
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
}
