import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/projects/TaskForm';
import { FormFallback } from '@/layout/FormFallback';
import { type TaskFormValues, toTaskFormValues } from '@/lib/projects/formSchemas';
import type { ScreenProps } from '@/navigation/types';
import { useProjectMemberIds } from '@/services/projects/projects';
import { useTask } from '@/services/projects/tasks';
import { useTaskWrites } from '@/services/projects/taskWrites';
import { useRefusedInput } from '@/services/useRefusedInput';

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>): ReactNode {
  const { t } = useTranslation('projects');
  const query = useTask(route.params.taskId);
  const memberIds = useProjectMemberIds(query);
  const { editTask } = useTaskWrites();
  const { refusedInput, discardRefusedInput } = useRefusedInput<TaskFormValues>(route.params.refusedWriteId);
  const task = query.data;

  if (!task) return <FormFallback title={t('task.edit')} query={query} />;
  return (
    <TaskForm
      title={t('task.edit')}
      memberIds={memberIds}
      defaultValues={toTaskFormValues(task)}
      refusal={refusedInput && { values: refusedInput.sentValues, failure: refusedInput.failure }}
      onSave={(_fields, changedFields) => editTask(task, changedFields)}
      onSaved={discardRefusedInput}
    />
  );
}
