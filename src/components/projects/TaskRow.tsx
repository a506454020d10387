import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Span } from '@/components/Text';
import { formatRelativeTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { NEXT_STATUS } from '@/lib/projects/taskRules';
import { useTaskWrites } from '@/services/projects/taskWrites';
import { useCurrentMember } from '@/stores/session';

import { DueBadge } from './DueBadge';
import { TASK_STATUS_ICONS } from './taskStatusIcons';
import { useTaskMenu } from './useTaskMenu';

type Props = {
  task: TaskView;
  /** What the second line names. */
  detail: 'assignee' | 'project';
};

export const TaskRow = memo(function TaskRow({ task, detail }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;
  const { moveTaskWithUndo } = useTaskWrites();
  const showMenu = useTaskMenu();
  const isReadOnly = task.project.status === 'closed';
  const nextStatus = NEXT_STATUS[task.status];
  const assigneeName = task.assigneeId === memberId ? t('common:you') : (task.assignee?.name ?? t('task.unassigned'));

  return (
    <ListRow
      title={task.status === 'done' ? <Span color="foreground-muted">{task.title}</Span> : task.title}
      titleLines={2}
      subtitle={joinDetails(
        detail === 'project' ? task.project.name : assigneeName,
        task.commentCount > 0 && t('task.commentCount', { count: task.commentCount }),
        task.completedAt && formatRelativeTime(task.completedAt),
      )}
      badge={task.due && task.status !== 'done' ? <DueBadge due={task.due} /> : null}
      leadingAction={
        <IconButton
          {...TASK_STATUS_ICONS[task.status]}
          iconSize={24}
          label={`${t(`task.moveTo.${nextStatus}`)}: ${task.title}`}
          isDisabled={isReadOnly}
          onPress={() => moveTaskWithUndo(task, nextStatus)}
        />
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      onLongPress={isReadOnly ? undefined : () => showMenu(task)}
    />
  );
});
