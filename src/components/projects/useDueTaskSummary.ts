import { useTranslation } from 'react-i18next';

import { useDueTaskCount } from '@/services/projects/tasks';

/** Returns a line such as "4 tasks due this week", or `undefined` while it loads. */
export function useDueTaskSummary(): string | undefined {
  const { t } = useTranslation('projects');
  const dueTasks = useDueTaskCount();
  if (dueTasks.state !== 'ready') return dueTasks.state === 'loading' ? undefined : t('summary.unavailable');
  return dueTasks.count === 0
    ? t('summary.nothingDue')
    : t('summary.due', { count: dueTasks.count, text: dueTasks.text });
}
