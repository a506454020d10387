import { ProjectEditScreen } from '@/screens/projects/ProjectEditScreen';
import { ProjectListScreen } from '@/screens/projects/ProjectListScreen';
import { ProjectMembersScreen } from '@/screens/projects/ProjectMembersScreen';
import { ProjectNewScreen } from '@/screens/projects/ProjectNewScreen';
import { ProjectOwnersScreen } from '@/screens/projects/ProjectOwnersScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { TaskEditScreen } from '@/screens/projects/TaskEditScreen';
import { TaskNewScreen } from '@/screens/projects/TaskNewScreen';
import { TaskScreen } from '@/screens/projects/TaskScreen';
import { WorkOverviewScreen } from '@/screens/projects/WorkOverviewScreen';
import { WorkScreen } from '@/screens/projects/WorkScreen';

import type { ProjectsParams } from '../params/projects';
import type { RouteTable, TabDefinition } from '../types';

export const projectsRoutes: RouteTable<ProjectsParams> = {
  Projects: { component: ProjectListScreen, path: 'projects' },
  ProjectNew: { component: ProjectNewScreen, path: 'projects/new', isModal: true },
  ProjectOwners: { component: ProjectOwnersScreen, path: 'projects/owners' },
  ProjectDetail: { component: ProjectScreen, path: 'projects/:projectId' },
  ProjectEdit: { component: ProjectEditScreen, path: 'projects/:projectId/edit', isModal: true },
  ProjectMembers: { component: ProjectMembersScreen, path: 'projects/:projectId/members' },
  TaskNew: { component: TaskNewScreen, path: 'projects/:projectId/tasks/new', isModal: true },
  TaskDetail: { component: TaskScreen, path: 'tasks/:taskId' },
  TaskEdit: { component: TaskEditScreen, path: 'tasks/:taskId/edit', isModal: true },
  WorkOverview: { component: WorkOverviewScreen, path: 'my-work' },
};

export const workTab: TabDefinition = { component: WorkScreen };
