import type { OverviewScope } from '@/services/projects/workOverview';

import type { ItemRoutes } from '../types';

export type ProjectsParams = {
  Projects: undefined;
  ProjectNew: undefined;
  ProjectOwners: undefined;
  ProjectDetail: { projectId: string; tab?: 'tasks' | 'todos' | 'chat' };
  ProjectEdit: { projectId: string };
  ProjectMembers: { projectId: string };
  TaskNew: { projectId: string };
  TaskDetail: { taskId: string };
  TaskEdit: { taskId: string };
  WorkOverview: { scope?: OverviewScope } | undefined;
};

export const projectsItemRoutes: ItemRoutes = {
  project: ({ sourceId }) => ({ name: 'ProjectDetail', params: { projectId: sourceId } }),
  task: ({ sourceId }) => ({ name: 'TaskDetail', params: { taskId: sourceId } }),
};
