import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectView, TaskStatus, TaskView } from '@/api/generated/types.gen';
import type { StateViewProps } from '@/components/StateView';
import { QueryList } from '@/layout/QueryList';
import { joinDetails } from '@/lib/formatText';
import { isFilterSet, type TaskFilter } from '@/lib/projects/taskRules';
import { groupIntoSections } from '@/lib/sections';
import type { RecordList } from '@/services/projects/recordChanges';

import { TaskFilterChips } from './TaskFilterChips';
import { TaskRow } from './TaskRow';

type Props = {
  project: ProjectView;
  tasks: RecordList<TaskView>;
  filter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
  listHeader: ReactNode;
};

export function ProjectTaskList({ project, tasks, filter, onFilterChange, listHeader }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const hasFilter = isFilterSet(filter);

  function getSectionTitle(status: TaskStatus, loadedTasks: TaskView[]): string {
    const statusName = t(`common:status.${status}`);
    if (!tasks.query.hasNextPage) return joinDetails(statusName, String(loadedTasks.length));
    return joinDetails(statusName, !hasFilter && String(project.taskCounts[status]));
  }

  function getEmptyState(): StateViewProps {
    if (hasFilter) {
      const action = { label: t('filter.clear'), onPress: () => onFilterChange({}) };
      return { icon: ListFilter, tone: 'gray', title: t('filter.emptyTitle'), action };
    }
    const state = { icon: SquareCheckBig, tone: 'green', title: t('project.noTasks') } as const;
    if (project.status === 'closed') return state;
    const action = {
      label: t('task.addFirst'),
      onPress: () => navigation.navigate('TaskNew', { projectId: project.id }),
    };
    return { ...state, message: t('task.emptyMessage'), action };
  }

  return (
    <QueryList
      query={tasks.query}
      sections={groupIntoSections(tasks.items, (task) => task.status, getSectionTitle)}
      getKey={(task) => task.id}
      renderItem={(task) => <TaskRow task={task} detail="assignee" />}
      listHeader={
        <>
          {listHeader}
          {(hasFilter || tasks.items.length > 0) && (
            <TaskFilterChips memberIds={project.memberIds} filter={filter} onChange={onFilterChange} />
          )}
        </>
      }
      empty={getEmptyState()}
      errorTitle={t('task.listError')}
    />
  );
}
