import type { ReactNode } from 'react';

import type { TaskCounts } from '@/api/generated/types.gen';
import { ProgressBar } from '@/components/ProgressBar';
import { i18n } from '@/i18n';
import { sumTaskCounts } from '@/lib/projects/taskRules';

/** "12 of 20 tasks done" */
export function formatTaskProgress(counts: TaskCounts): string {
  const count = sumTaskCounts(counts);
  return count === 0
    ? i18n.t('projects:project.noTasks')
    : i18n.t('projects:project.progress', { count, done: counts.done });
}

type Props = { counts: TaskCounts };

export function TaskProgressBar({ counts }: Props): ReactNode {
  return <ProgressBar progress={counts.done / Math.max(sumTaskCounts(counts), 1)} label={formatTaskProgress(counts)} />;
}
