import type { Page } from '@playwright/test';

import { createProject, listAssignedTasks, listProjects } from '@/api/generated';

import { defineScreens, type RouteLookup } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';

function routeToProject(suffix = '', projectName = 'Warehouse move'): RouteLookup {
  return async (client) => {
    const { items } = (await listProjects({ client })).data;
    return `projects/${items.find(({ name }) => name === projectName)?.id}${suffix}`;
  };
}

function routeToTask(suffix = ''): RouteLookup {
  return async (client) => {
    const { items } = (await listAssignedTasks({ client })).data;
    return `tasks/${items.find(({ commentCount }) => commentCount > 0)?.id}${suffix}`;
  };
}

const routeToClosedProject: RouteLookup = async (client) =>
  `projects/${(await listProjects({ client, query: { status: 'closed' } })).data.items[0]?.id}`;

const routeToNewProject: RouteLookup = async (client) => {
  const body = { name: 'Payroll system migration for all branches' };
  return `projects/${(await createProject({ client, body })).data.id}`;
};

function fillProjectName(page: Page): Promise<void> {
  return page.getByRole('textbox', { name: 'Project name' }).fill('Dock repairs');
}

defineScreens('projects', [
  { name: 'work', route: 'work' },
  { name: 'work-end', route: 'work', scrollsToEnd: true, states: [] },
  { name: 'new-todo', route: 'work', buttons: ['Add a to-do'] },
  { name: 'overview', route: 'my-work' },
  { name: 'todos', route: 'my-work?scope=todos', states: [] },
  { name: 'todo-sheet', route: 'my-work?scope=todos', buttons: [/Call the label supplier/] },
  { name: 'todo-due-picker', route: 'my-work?scope=todos', buttons: ['Due date'] },
  { name: 'list', route: 'projects' },
  { name: 'project-form', route: 'projects/new', states: [] },
  { name: 'member-picker', route: 'projects/new', buttons: [/^Members,/] },
  {
    name: 'project-edit',
    login: 'admin',
    route: routeToProject('/edit'),
    states: ['offline', 'loading', 'error', 'missing'],
  },
  {
    name: 'filled-project',
    route: 'projects',
    async prepare(page) {
      await pressButton(page, 'New project');
      await fillProjectName(page);
    },
    submit: 'Create',
  },
  { name: 'tasks', route: routeToProject() },
  { name: 'project-todos', route: routeToProject('?tab=todos'), states: [] },
  { name: 'chat', route: routeToProject('?tab=chat'), states: [] },
  { name: 'menu', login: 'admin', route: routeToProject(), buttons: ['More options'] },
  { name: 'members', login: 'admin', route: routeToProject('/members') },
  { name: 'add-members', login: 'admin', route: routeToProject('/members'), buttons: ['Add members'] },
  { name: 'long-names', route: routeToProject('', 'North route launch'), states: [] },
  { name: 'closed-list', route: 'projects', prepare: (page) => page.getByRole('tab', { name: 'Closed' }).click() },
  {
    name: 'closed-task',
    route: routeToClosedProject,
    prepare: (page) => pressButton(page, /^Sign off the differences/),
  },
  {
    name: 'no-matching-tasks',
    route: routeToClosedProject,
    prepare: (page) => page.getByRole('checkbox', { name: 'Overdue' }).click(),
  },
  { name: 'closed', route: routeToClosedProject, states: [] },
  { name: 'closed-menu', login: 'admin', route: routeToClosedProject, buttons: ['More options'] },
  { name: 'assignee-filter', route: routeToProject('', 'North route launch'), buttons: ['Assignee'] },
  { name: 'owners', login: 'admin', route: 'projects/owners' },
  { name: 'task', route: routeToTask() },
  { name: 'task-end', route: routeToTask(), scrollsToEnd: true, states: [] },
  { name: 'task-form', route: routeToTask('/edit'), states: ['offline', 'loading', 'error', 'missing'] },
  { name: 'invalid-task', route: routeToProject('/tasks/new'), buttons: ['Create'] },
  { name: 'task-new', route: routeToProject('/tasks/new'), states: [] },
  { name: 'assignee-picker', route: routeToTask(), buttons: [/Assignee$/] },
  { name: 'due-picker', route: routeToTask(), buttons: [/Due date/] },
  { name: 'task-menu', route: routeToTask(), buttons: ['More options'] },
  { name: 'close-project', login: 'admin', route: routeToProject(), buttons: ['More options', 'Close project'] },
  { name: 'leave-project', route: routeToProject(), buttons: ['More options', 'Leave project'] },
  { name: 'owner-picker', login: 'admin', route: routeToProject(), buttons: ['More options', 'Transfer ownership'] },
  { name: 'member-menu', login: 'admin', route: routeToProject('/members'), buttons: [/^Options for/] },
  { name: 'make-owner', login: 'admin', route: routeToProject('/members'), buttons: [/^Options for/, 'Make owner'] },
  {
    name: 'remove-member',
    login: 'admin',
    route: routeToProject('/members'),
    buttons: [/^Options for/, 'Remove from project'],
  },
  { name: 'discard-changes', route: 'projects/new', prepare: fillProjectName, buttons: ['Close'] },
  { name: 'no-tasks', login: 'approver', route: routeToNewProject, states: [] },
]);
