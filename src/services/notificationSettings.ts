import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationSettingsView } from '@/api/generated';
import { getNotificationSettingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePlatform } from '@/platform/PlatformContext';

import { useMemberValue } from './useMemberValue';
import { useEnqueueWrite, useQueuedWrites } from './writes';

export type SettingsChange = Partial<Omit<NotificationSettingsView, 'isEmailAvailable'>>;

type NotificationSettings = {
  query: UseQueryResult<NotificationSettingsView, unknown>;
  /** The changes that `query.data` may not reflect yet. */
  queuedChange: SettingsChange;
  changeSettings: (change: SettingsChange) => void;
};

export function useNotificationSettings(): NotificationSettings {
  const { t } = useTranslation('home');
  const enqueueWrite = useEnqueueWrite();
  const query = useQuery(getNotificationSettingsOptions());
  const writes = useQueuedWrites(['updateNotificationSettings'], query.dataUpdatedAt);
  return {
    query,
    queuedChange: Object.assign({}, ...writes.map((write) => write.input.body)),
    changeSettings: (body) =>
      void enqueueWrite({
        operation: 'updateNotificationSettings',
        input: { body },
        recordId: 'notificationSettings',
        tags: ['notifications'],
        label: t('settings.writeLabel'),
      }),
  };
}

/** Shows the system's prompt for notifications once after a sign-in. */
export function useNotificationPrompt(): void {
  const { t } = useTranslation('home');
  const { notificationTray, permissions, crashReporter } = usePlatform();
  const [hasPrompted, setHasPrompted, isLoaded] = useMemberValue('notifications.hasPrompted', false);

  useEffect(() => {
    if (!isLoaded || hasPrompted) return;
    setHasPrompted(true);
    notificationTray
      .prepareChannel(t('channelName'))
      .then(() => permissions.requestAccess('notifications'))
      .catch(crashReporter.recordError);
  }, [isLoaded, hasPrompted, setHasPrompted, notificationTray, permissions, crashReporter, t]);
}
