import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '@/components/chat/Conversation';
import { ProjectFolderButton } from '@/components/documents/ProjectFolderButton';
import { ProjectMenuButton } from '@/components/projects/ProjectMenuButton';
import { ProjectSummary } from '@/components/projects/ProjectSummary';
import { ProjectTaskList } from '@/components/projects/ProjectTaskList';
import { ProjectTodoList } from '@/components/projects/ProjectTodoList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SummarySkeleton } from '@/components/Skeleton';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { getAvailableData } from '@/layout/queryState';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { TaskFilter } from '@/lib/projects/taskRules';
import type { ScreenProps } from '@/navigation/types';
import { useRoom } from '@/services/chat/rooms';
import { useProject } from '@/services/projects/projects';
import { useProjectTasks } from '@/services/projects/tasks';

export function ProjectScreen({ route, navigation }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId, tab = 'tasks' } = route.params;
  const { t } = useTranslation(['projects', 'common']);
  const [filter, setFilter] = useState<TaskFilter>({});
  const query = useProject(projectId);
  // Called here, so that the tasks load together with the project.
  const tasks = useProjectTasks(projectId, filter);
  // A project's room has the project's id.
  const unreadCount = useRoom(projectId).data?.unreadCount;
  const project = getAvailableData(query);

  if (!project) {
    return (
      <DetailScaffold
        title={t('project.label')}
        query={query}
        skeleton={<SummarySkeleton leading="avatar" />}
        errorTitle={t('project.loadError')}
        unavailableTitle={t('project.unavailable')}
      >
        {() => null}
      </DetailScaffold>
    );
  }

  const tabs = (
    <SegmentedControl
      options={[
        { value: 'tasks', label: t('tabs.tasks') },
        { value: 'todos', label: t('tabs.todos') },
        { value: 'chat', label: t('tabs.chat'), count: unreadCount },
      ]}
      value={tab}
      onChange={(newTab) => navigation.setParams({ tab: newTab })}
    />
  );
  const listHeader = (
    <>
      <ProjectSummary project={project} />
      {tabs}
    </>
  );
  const actions = (
    <>
      <ProjectFolderButton projectId={projectId} />
      <ProjectMenuButton project={project} />
    </>
  );
  const addButton = { label: t('task.new'), onPress: () => navigation.navigate('TaskNew', { projectId }) };

  return (
    <ScreenFrame
      header={<ScreenHeader title={project.name} actions={actions} />}
      toolbar={tab === 'chat' && tabs}
      floatingButton={tab === 'tasks' && project.status === 'active' ? addButton : undefined}
      offlineMessage={tab === 'chat' ? undefined : t('common:states.offlineChanges')}
    >
      {tab === 'tasks' && (
        <ProjectTaskList
          project={project}
          tasks={tasks}
          filter={filter}
          onFilterChange={setFilter}
          listHeader={listHeader}
        />
      )}
      {tab === 'todos' && <ProjectTodoList project={project} listHeader={listHeader} />}
      {tab === 'chat' && <Conversation roomId={projectId} />}
    </ScreenFrame>
  );
}
