import { focusManager, QueryObserver } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getCallerDirectoryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { i18n, subscribeToLanguage } from '@/i18n';
import type { CallerIdAdapter, StoredCallerDirectory } from '@/platform/callerId';

import { type AccountContext, type AccountModule, manageSubscriptions } from './accountModule';
import type { MemberValues } from './memberValues';
import { MEMORY_ONLY } from './queryCache';

/** The member value that is true while the incoming-call pop-up is turned on. */
export const POPUP_PREFERENCE_KEY = 'callerId.isEnabled';
/** The member value that describes the directory in the native module. It is null or absent while there is none. */
export const DIRECTORY_SUMMARY_KEY = 'callerId.directorySummary';

export type CallerDirectorySummary = { callerCount: number; fetchedAt: number };

/** The background task can run every 15 minutes, which is too often to download a large directory. */
const BACKGROUND_REFRESH_INTERVAL_MS = 6 * 60 * 60 * 1000;

export function buildCallerQueryOptions(http: AxiosInstance): ReturnType<typeof getCallerDirectoryOptions> {
  // Socket events report changes, and each reconnection invalidates every query.
  return { ...getCallerDirectoryOptions({ axios: http }), meta: MEMORY_ONLY, staleTime: Infinity };
}

function translateLabels(): StoredCallerDirectory['labels'] {
  return {
    heading: i18n.t('callerId:popup.heading'),
    sharedHeading: i18n.t('callerId:popup.sharedHeading'),
    close: i18n.t('common:actions.close'),
    channelName: i18n.t('callerId:popup.channelName'),
  };
}

/** Keeps the native module's directory current while the pop-up is turned on, and deletes it otherwise. */
export function createCallerDirectorySync(
  { platform, queryClient, http }: AccountContext,
  { callerId, values }: { callerId: CallerIdAdapter; values: MemberValues },
): AccountModule {
  const { recordError } = platform.crashReporter;
  const queryOptions = buildCallerQueryOptions(http);
  const observer = new QueryObserver(queryClient, { ...queryOptions, enabled: false });
  let isErased = false;

  const loadIsEnabled = async (): Promise<boolean> => (await values.loadValue<boolean>(POPUP_PREFERENCE_KEY)) ?? false;

  async function storeDirectory(): Promise<void> {
    const isEnabled = await loadIsEnabled();
    const { data, dataUpdatedAt } = observer.getCurrentResult();
    if (!isEnabled || !data || isErased) return;
    await callerId.writeDirectory({ ...data, labels: translateLabels() });
    const summary: CallerDirectorySummary = { callerCount: data.callers.length, fetchedAt: dataUpdatedAt };
    await values.setValue(DIRECTORY_SUMMARY_KEY, summary);
  }

  async function updateObserver(): Promise<void> {
    const enabled = (await loadIsEnabled()) && focusManager.isFocused();
    observer.setOptions({ ...queryOptions, enabled, notifyOnChangeProps: ['dataUpdatedAt'] });
  }

  async function applyPreference(): Promise<void> {
    await updateObserver();
    if (await loadIsEnabled()) return storeDirectory();
    await callerId.deleteDirectory();
    await values.setValue(DIRECTORY_SUMMARY_KEY, null);
  }

  const handleContentChange = (): void => void storeDirectory().catch(recordError);
  const handlePreferenceChange = (): void => void applyPreference().catch(recordError);

  return {
    ...manageSubscriptions(() => {
      handlePreferenceChange();
      return [
        subscribeToLanguage(handleContentChange),
        observer.subscribe(handleContentChange),
        focusManager.subscribe(() => void updateObserver().catch(recordError)),
        values.store.subscribe((current, previous) => {
          if (current[POPUP_PREFERENCE_KEY] !== previous[POPUP_PREFERENCE_KEY]) handlePreferenceChange();
        }),
      ];
    }),
    async flush() {
      if (focusManager.isFocused() || !(await loadIsEnabled())) return;
      const summary = await values.loadValue<CallerDirectorySummary | null>(DIRECTORY_SUMMARY_KEY);
      if (summary && Date.now() - summary.fetchedAt < BACKGROUND_REFRESH_INTERVAL_MS) return;
      await queryClient.prefetchQuery({ ...queryOptions, retry: false, staleTime: 0 });
      await storeDirectory();
    },
    erase() {
      isErased = true;
      return callerId.deleteDirectory();
    },
  };
}
