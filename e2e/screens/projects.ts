import type { Page } from '@playwright/test';

import { listAssignedTasks, listProjects } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';

type RouteLookup = (client: Client) => Promise<string>;

function routeToProject(suffix = ''): RouteLookup {
  return async (client) => {
    const { items } = (await listProjects({ client })).data;
    return `projects/${items.find(({ name }) => name === 'Warehouse move')?.id}${suffix}`;
  };
}

function routeToTask(suffix = ''): RouteLookup {
  return async (client) => {
    const { items } = (await listAssignedTasks({ client })).data;
    return `tasks/${items.find(({ commentCount }) => commentCount > 0)?.id}${suffix}`;
  };
}

function pressButton(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).click();
}

defineScreens('projects', [
  { name: 'work', route: 'work' },
  { name: 'overview', route: 'my-work' },
  { name: 'todos', route: 'my-work?scope=todos', states: [] },
  { name: 'todo-sheet', route: 'my-work?scope=todos', prepare: pressButton('Call the label supplier') },
  { name: 'list', route: 'projects' },
  { name: 'project-form', route: 'projects/new', states: [] },
  { name: 'tasks', route: routeToProject() },
  { name: 'project-todos', route: routeToProject('?tab=todos'), states: [] },
  { name: 'chat', route: routeToProject('?tab=chat'), states: [] },
  { name: 'menu', login: 'admin', route: routeToProject(), prepare: pressButton('More options') },
  { name: 'members', login: 'admin', route: routeToProject('/members') },
  {
    name: 'closed',
    route: async (client) =>
      `projects/${(await listProjects({ client, query: { status: 'closed' } })).data.items[0]?.id}`,
    states: [],
  },
  { name: 'owners', login: 'admin', route: 'projects/owners' },
  { name: 'task', route: routeToTask() },
  { name: 'task-form', route: routeToTask('/edit'), states: [] },
]);
