import type { OverviewScope } from '@/services/projects/workOverview';

import type { ItemRoutes } from '../types';

export type ProjectsParams = {
  Projects: undefined;
  ProjectNew: { refusedWriteId?: string } | undefined;
  ProjectOwners: undefined;
  ProjectDetail: { projectId: string; tab?: 'tasks' | 'todos' | 'chat' };
  ProjectEdit: { projectId: string; refusedWriteId?: string };
  ProjectMembers: { projectId: string };
  TaskNew: { projectId: string; refusedWriteId?: string };
  TaskDetail: { taskId: string };
  TaskEdit: { taskId: string; refusedWriteId?: string };
  WorkOverview: { scope?: OverviewScope } | undefined;
};

export const projectsItemRoutes: ItemRoutes = {
  project: ({ sourceId }) => ({ name: 'ProjectDetail', params: { projectId: sourceId } }),
  task: ({ sourceId }) => ({ name: 'TaskDetail', params: { taskId: sourceId } }),
};
