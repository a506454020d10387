import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '@/api/generated/types.gen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TASK_STATUSES } from '@/lib/projects/taskRules';

type Props = { value: TaskStatus; onChange: (status: TaskStatus) => void };

export function TaskStatusControl({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = TASK_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) }));
  return (
    <SegmentedControl options={options} value={value} onChange={(status) => status !== value && onChange(status)} />
  );
}
