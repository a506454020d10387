import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CallerIdAccess, CallerIdAdapter } from '@/platform/callerId';
import { showErrorToast, showToast } from '@/stores/toast';
import {
  buildCallerQueryOptions,
  type CallerDirectorySummary,
  DIRECTORY_SUMMARY_KEY,
  POPUP_PREFERENCE_KEY,
} from '@/sync/callerDirectory';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useAccount } from './account';
import { useMemberValue } from './useMemberValue';

export type CallerIdControls = {
  /** Undefined until the system has answered. */
  access: CallerIdAccess | undefined;
  /** Resolves to whether the app holds the role afterwards. */
  requestScreeningRole: () => Promise<boolean>;
  openRoleSettings: () => Promise<void>;
  openOverlaySettings: () => Promise<void>;
};

export function usePopupPreference(): ReturnType<typeof useMemberValue<boolean>> {
  return useMemberValue(POPUP_PREFERENCE_KEY, false);
}

/** Reads the access again on each return to the foreground, because another app can take the role at any time. */
export function useCallerIdControls(callerId: CallerIdAdapter): CallerIdControls {
  const { t } = useTranslation(['callerId', 'common']);
  const { crashReporter } = useAccount().platform;
  const { data: access, refetch } = useQuery({
    queryKey: ['callerIdAccess'],
    queryFn: () => callerId.getAccess(),
    meta: MEMORY_ONLY,
    networkMode: 'always',
    staleTime: 0,
  });

  /** Some manufacturers remove settings pages, in which case `open` rejects. */
  async function openSystemScreen<Result>(open: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await open();
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('settingsError'));
      return undefined;
    } finally {
      await refetch();
    }
  }

  const openRoleSettings = (): Promise<void> => openSystemScreen(callerId.openRoleSettings);

  async function requestScreeningRole(): Promise<boolean> {
    if (access?.hasScreeningRole) return true;
    const isGranted = await openSystemScreen(callerId.requestScreeningRole);
    // After "Don't ask again" the system refuses without a dialog, and only Settings can grant the role.
    if (isGranted === false) {
      showToast(t('roleMissing'), { label: t('common:actions.openSettings'), onPress: openRoleSettings });
    }
    return isGranted === true;
  }

  return {
    access,
    requestScreeningRole,
    openRoleSettings,
    openOverlaySettings: () => openSystemScreen(callerId.openOverlaySettings),
  };
}

type CallerDirectoryStatus = { summary: CallerDirectorySummary | null; isFetching: boolean; refresh: () => void };

/** Observes the download that the account runs. */
export function useCallerDirectoryStatus(): CallerDirectoryStatus {
  const [summary] = useMemberValue<CallerDirectorySummary | null>(DIRECTORY_SUMMARY_KEY, null);
  const { isFetching, refetch } = useQuery({ ...buildCallerQueryOptions(useAccount().http), enabled: false });
  return { summary, isFetching, refresh: () => void refetch() };
}
