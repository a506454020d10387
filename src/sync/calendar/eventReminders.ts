import { focusManager, QueryObserver } from '@tanstack/react-query';
import { setMinutes } from 'date-fns/setMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import type { EventSummary } from '@/api/generated';
import { listUpcomingEventsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { i18n, subscribeToLanguage } from '@/i18n';
import { patchEvents } from '@/lib/calendar/eventPatches';
import { combineDateAndTime } from '@/lib/clockTime';
import { formatMediumDate, formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { Reminder } from '@/platform/reminders';
import { type AccountContext, type AccountModule, manageSubscriptions } from '@/sync/accountModule';
import { createReminderScheduler } from '@/sync/reminderScheduler';
import { listPatches, selectPatchingWrites } from '@/sync/writes/write';
import type { WriteQueue } from '@/sync/writes/writeQueue';

/** The local time that the reminder of an all-day event counts back from. */
export const ALL_DAY_REMINDER_TIME = '09:00';

function buildReminders({ id, title, start, allDay, location, reminderMinutes, response }: EventSummary): Reminder[] {
  if (reminderMinutes === null || response === 'declined') return [];
  // `setMinutes` counts on the wall clock, so "1 day before" is at the same local time across a DST change.
  const firesAt = allDay
    ? setMinutes(combineDateAndTime(start, ALL_DAY_REMINDER_TIME), -reminderMinutes)
    : subMinutes(start, reminderMinutes);
  if (firesAt.getTime() <= Date.now()) return [];
  // The text is written ahead of time, so it cannot say "Today" or "Tomorrow".
  const body = joinDetails(formatMediumDate(start), allDay ? i18n.t('calendar:allDay') : formatTime(start), location);
  const source = { sourceType: 'event', sourceId: id, ...(allDay ? { date: start } : { startsAt: start }) };
  return [{ id: `${id}/${start}`, title, body, firesAt, source }];
}

/** Keeps the reminders of the member's next events scheduled with the system. */
export function createEventReminders(
  { platform, queryClient, http }: AccountContext,
  writeQueue: WriteQueue,
): AccountModule {
  const options = listUpcomingEventsOptions({ axios: http, query: { requiresReminder: true } });
  const scheduleReminders = createReminderScheduler(platform.reminders, 'calendar');

  async function refreshReminders(): Promise<void> {
    const state = queryClient.getQueryState(options.queryKey);
    if (!state?.data) return;
    const writes = selectPatchingWrites(writeQueue.store.getState(), 'event', state.dataUpdatedAt);
    await scheduleReminders(patchEvents(state.data.items, listPatches(writes, 'event')).flatMap(buildReminders));
  }

  const handleChange = (): void => void refreshReminders().catch(platform.crashReporter.recordError);

  return {
    ...manageSubscriptions(() => [
      subscribeToLanguage(handleChange),
      writeQueue.store.subscribe((state, previousState) => {
        if ([...state.writes, ...previousState.writes].some((write) => write.patches?.event)) handleChange();
      }),
      new QueryObserver(queryClient, options).subscribe(handleChange),
    ]),
    // In the background no socket reports that an event was added, moved or cancelled.
    async flush() {
      if (focusManager.isFocused()) return;
      await queryClient.prefetchQuery({ ...options, retry: false });
      await refreshReminders();
    },
    erase: () => scheduleReminders([]),
  };
}
