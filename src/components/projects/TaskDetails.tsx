import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaskView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatDateTime, formatFullDate, formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { pickMember } from '@/modals/members/pickMembers';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import { useToday } from '@/services/clock';
import { useDirectory } from '@/services/directory';
import { useTaskWrites } from '@/services/projects/taskWrites';

import { DueBadge } from './DueBadge';
import { TaskStatusControl } from './TaskStatusControl';

type Props = { task: TaskView; memberIds: string[] };

/** A task's fields. While its project is active, status, assignee and due date are edited in place. */
export function TaskDetails({ task, memberIds }: Props): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const directory = useDirectory().data;
  const { editTask } = useTaskWrites();
  const { pickDate } = useDateTimePickers();
  const today = useToday();
  const isEditable = task.project.status === 'active';

  async function changeAssignee(): Promise<void> {
    const assigneeId = await pickMember({
      title: t('task.assignee'),
      selectedId: task.assigneeId,
      allowedIds: memberIds,
    });
    if (assigneeId) await editTask(task, { assigneeId, assignee: directory?.membersById.get(assigneeId) ?? null });
  }

  async function changeDueDate(): Promise<void> {
    const due = await pickDate({ title: t('due.label'), value: task.due });
    if (due) await editTask(task, { due });
  }

  return (
    <>
      {!isEditable && <Banner tone="gray" icon={Lock} message={t('project.readOnly')} />}
      <Card className="gap-3">
        <View className="gap-1">
          <Text role="heading" variant="title" selectable>
            {task.title}
          </Text>
          <Text variant="secondary" color="foreground-muted">
            {joinDetails(t('task.createdBy', { name: task.creator.name }), formatShortDate(task.createdAt))}
          </Text>
        </View>
        {task.description ? (
          <Text variant="reading" selectable>
            {task.description}
          </Text>
        ) : null}
        {isEditable ? (
          <TaskStatusControl value={task.status} onChange={(status) => editTask(task, { status })} />
        ) : (
          <StatusBadge status={task.status} className="self-start" />
        )}
        {task.completedAt ? (
          <Text variant="label" weight="medium" color="green">
            {t('task.finishedAt', { time: formatDateTime(task.completedAt) })}
          </Text>
        ) : null}
      </Card>
      <RowGroup>
        <ListRow
          leading={task.assignee ? <Avatar member={task.assignee} /> : <IconTile icon={User} tone="gray" />}
          title={task.assignee?.name ?? t('task.unassigned')}
          subtitle={t('task.assignee')}
          hasChevron={isEditable}
          onPress={isEditable ? changeAssignee : undefined}
        />
        <ListRow
          leading={<IconTile icon={Calendar} tone={task.due ? 'violet' : 'gray'} />}
          title={task.due ? formatFullDate(task.due) : t('due.none')}
          titleLines={2}
          subtitle={t('due.label')}
          badge={task.due && task.due <= today && task.status !== 'done' ? <DueBadge due={task.due} /> : null}
          hasChevron={isEditable}
          onPress={isEditable ? changeDueDate : undefined}
        />
        <ListRow
          leading={<IconTile icon={FolderKanban} tone="green" />}
          title={task.project.name}
          subtitle={t('project.label')}
          hasChevron
          onPress={() => navigation.navigate('ProjectDetail', { projectId: task.projectId }, { pop: true })}
        />
      </RowGroup>
    </>
  );
}
