import { WorkScreen } from '@/screens/projects/WorkScreen';

import type { ProjectsParams } from '../params/projects';
import type { RouteTable, TabDefinition } from '../types';

export const projectsRoutes: RouteTable<ProjectsParams> = {};

export const workTab: TabDefinition = { component: WorkScreen };
