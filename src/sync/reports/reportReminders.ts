import { focusManager, QueryObserver } from '@tanstack/react-query';
import { subMinutes } from 'date-fns/subMinutes';

import { getReportOverviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { i18n, subscribeToLanguage } from '@/i18n';
import { getToday } from '@/lib/calendarDate';
import { formatTime } from '@/lib/formatDate';
import type { ReportContent } from '@/lib/reports/reportContent';
import { type DaySources, isOutstanding, resolveDay } from '@/lib/reports/reportDays';
import type { Reminder } from '@/platform/reminders';
import { type AccountContext, type AccountModule, manageSubscriptions } from '@/sync/accountModule';
import { type Draft, isDraftNewerThan } from '@/sync/drafts/draft';
import type { DraftStore } from '@/sync/drafts/draftStore';
import { reportDraftKind } from '@/sync/drafts/reportDraftKind';
import type { MemberValues } from '@/sync/memberValues';
import { createReminderScheduler } from '@/sync/reminderScheduler';
import { isWriteNewerThan } from '@/sync/writes/write';
import type { WriteQueue } from '@/sync/writes/writeQueue';

import { getQueuedDaysOff, toLocalReport } from './localChanges';

export const REMINDER_LEAD_MINUTES = 30;
/** The member value that turns the reminder off when it is false. */
export const REMINDER_PREFERENCE_KEY = 'reports.isReminderEnabled';

function buildReminders(sources: DaySources): Reminder[] {
  return sources.serverDays.flatMap(({ date, dueAt }): Reminder[] => {
    if (!dueAt || !isOutstanding(resolveDay(date, sources))) return [];
    const firesAt = subMinutes(dueAt, REMINDER_LEAD_MINUTES);
    if (firesAt.getTime() <= Date.now()) return [];
    const body = i18n.t('reports:reminder.body', { time: formatTime(dueAt) });
    return [
      {
        id: date,
        title: i18n.t('reports:reminder.title'),
        body,
        firesAt,
        source: { sourceType: 'reportReminder', sourceId: date },
      },
    ];
  });
}

type Dependencies = { drafts: DraftStore; writeQueue: WriteQueue; values: MemberValues };

/** Keeps one reminder scheduled for each coming day whose report is outstanding. */
export function createReportReminders(
  { platform, queryClient, http }: AccountContext,
  { drafts, writeQueue, values }: Dependencies,
): AccountModule {
  const overviewOptions = getReportOverviewOptions({ axios: http });
  const scheduleReminders = createReminderScheduler(platform.reminders, 'reports');

  async function refreshReminders(): Promise<void> {
    const isEnabled = (await values.loadValue<boolean>(REMINDER_PREFERENCE_KEY)) ?? true;
    if (!isEnabled) return scheduleReminders([]);
    const { data: overview, dataUpdatedAt = 0 } = queryClient.getQueryState(overviewOptions.queryKey) ?? {};
    if (!overview) return;
    const reportDrafts = Object.values(drafts.store.getState().draftsById).filter(
      (draft): draft is Draft<ReportContent> =>
        draft.kindName === reportDraftKind.name && isDraftNewerThan(draft, dataUpdatedAt),
    );
    const writes = writeQueue.store.getState().writes.filter((write) => isWriteNewerThan(write, dataUpdatedAt));
    const sources = {
      serverDays: overview.days,
      localReports: reportDrafts.map(toLocalReport),
      queuedDaysOff: getQueuedDaysOff(writes),
      today: getToday(),
    };
    await scheduleReminders(buildReminders(sources));
  }

  const handleChange = (): void => void refreshReminders().catch(platform.crashReporter.recordError);

  return {
    ...manageSubscriptions(() => [
      subscribeToLanguage(handleChange),
      new QueryObserver(queryClient, overviewOptions).subscribe(handleChange),
      drafts.store.subscribe(handleChange),
      writeQueue.store.subscribe(handleChange),
      values.store.subscribe(handleChange),
    ]),
    // In the background no socket reports that another device has sent the day's report.
    async flush() {
      if (focusManager.isFocused()) return;
      await queryClient.prefetchQuery({ ...overviewOptions, retry: false });
      await refreshReminders();
    },
    erase: () => scheduleReminders([]),
  };
}
