import type { ReactNode } from 'react';

import type { TaskCounts } from '@/api/generated/types.gen';
import { ProgressBar } from '@/components/ProgressBar';
import { formatTaskProgress, sumTaskCounts } from '@/lib/projects/taskRules';

type Props = { counts: TaskCounts };

export function TaskProgressBar({ counts }: Props): ReactNode {
  return <ProgressBar progress={counts.done / Math.max(sumTaskCounts(counts), 1)} label={formatTaskProgress(counts)} />;
}
