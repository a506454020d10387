import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NotificationSettingsView } from '@/api/generated';
import { getNotificationSettingsOptions } from '@/api/generated/@tanstack/react-query.gen';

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
