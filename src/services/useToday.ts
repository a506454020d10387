import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { addCalendarDays, type CalendarDate, getToday, toLocalDate } from '@/lib/calendarDate';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkDate, toLocalDate(addCalendarDays(getToday(), 1)).getTime() - Date.now());
  }

  checkDate();
  // Timers are suspended while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Like `getToday`, and renders again when the date changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
