import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { TaskView } from '@/api/generated/types.gen';
import { canDeleteTask, TASK_STATUSES } from '@/lib/projects/taskRules';
import { showActionSheet } from '@/modals/showActionSheet';
import { useTaskWrites } from '@/services/projects/taskWrites';
import { useCurrentMember } from '@/stores/session';

import { TASK_STATUS_ICONS } from './taskStatusIcons';

export function useTaskMenu(onDelete?: () => void): (task: TaskView) => void {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;
  const { moveTaskWithUndo, deleteTaskWithUndo } = useTaskWrites();

  return (task) =>
    showActionSheet({
      title: task.title,
      subtitle: task.project.name,
      actions: [
        ...TASK_STATUSES.filter((status) => status !== task.status).map((status) => ({
          label: t(`task.moveTo.${status}`),
          icon: TASK_STATUS_ICONS[status].icon,
          onPress: () => moveTaskWithUndo(task, status),
        })),
        { label: t('task.edit'), icon: Pencil, onPress: () => navigation.navigate('TaskEdit', { taskId: task.id }) },
        canDeleteTask(task, memberId) && {
          label: t('task.delete'),
          icon: Trash,
          isDestructive: true,
          onPress() {
            onDelete?.();
            void deleteTaskWithUndo(task);
          },
        },
      ],
    });
}
