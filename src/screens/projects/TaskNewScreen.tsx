import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/projects/TaskForm';
import { FormFallback } from '@/layout/FormFallback';
import type { TaskFormValues } from '@/lib/projects/formSchemas';
import type { ScreenProps } from '@/navigation/types';
import { useProject } from '@/services/projects/projects';
import { useTaskWrites } from '@/services/projects/taskWrites';
import { useRefusedInput } from '@/services/useRefusedInput';
import { useCurrentMember } from '@/stores/session';

export function TaskNewScreen({ route }: ScreenProps<'TaskNew'>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const memberId = useCurrentMember().id;
  const query = useProject(route.params.projectId);
  const { addTask } = useTaskWrites();
  const { refusedInput, discardRefusedInput } = useRefusedInput<TaskFormValues>(route.params.refusedWriteId);
  // One id for every submission makes a repeated tap a replay.
  const [taskId] = useState(() => randomUUID());
  const project = query.data;

  if (!project) return <FormFallback title={t('task.new')} query={query} />;
  return (
    <TaskForm
      title={t('task.new')}
      submitLabel={t('common:actions.create')}
      memberIds={project.memberIds}
      defaultValues={{ title: '', description: '', assigneeId: memberId, due: null, status: 'todo' }}
      refusal={refusedInput}
      onSave={(fields) => addTask(project, { ...fields, id: taskId })}
      onSaved={discardRefusedInput}
    />
  );
}
