import {
  createProject,
  createTask,
  createTodo,
  getProject,
  getTask,
  listTodos,
  sendMessage,
  type TaskCreate,
} from '@/api/generated';

import { expect, test, type TestMember } from './fixtures';
import { getEditorBody } from './support/editor';

async function startProject(owner: TestMember, ...members: TestMember[]) {
  const body = { name: 'Warehouse move', memberIds: members.map(({ id }) => id) };
  return (await createProject({ client: owner.client, body })).data;
}

async function addOwnTask(member: TestMember, fields: Partial<TaskCreate> = {}) {
  const project = await startProject(member);
  const body = { projectId: project.id, title: 'Order labels', assigneeId: member.id, ...fields };
  return (await createTask({ client: member.client, body })).data;
}

test('a task assigned in a new project opens from the assignee’s notification', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const { page } = await openApp(organization.admin, { route: 'work' });

  await page.getByRole('button', { name: /^Projects/ }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByLabel('Project name').fill('Warehouse move');
  await page.getByRole('button', { name: /^Members,/ }).click();
  await page.getByRole('checkbox', { name: /Jun Park/ }).click();
  await page.getByRole('button', { name: 'Done (1)' }).click();
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByLabel('Title').fill('Order labels');
  await page.getByRole('button', { name: /^Assignee,/ }).click();
  await page.getByRole('dialog').getByText('Jun Park').click();
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByRole('heading', { name: 'To do · 1' })).toBeVisible();

  const { page: assigneePage } = await openApp(jun);
  await assigneePage.getByRole('button', { name: /Task assigned to you/ }).click();
  await expect(assigneePage.getByRole('heading', { name: 'Order labels' })).toBeVisible();
});

test('a task finished offline survives a restart and reaches the server', async ({ organization, openApp }) => {
  const { admin } = organization;
  const task = await addOwnTask(admin, { status: 'doing' });
  const app = await openApp(admin, { route: `projects/${task.projectId}` });
  const finishButton = app.page.getByRole('button', { name: 'Mark as done: Order labels' });
  await expect(finishButton).toBeVisible();

  await app.goOffline();
  await finishButton.click();
  await expect(app.page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await app.restart();
  await app.navigate(`projects/${task.projectId}`);
  await expect(app.page.getByText('1 of 1 task done')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(async () => (await getTask({ client: admin.client, path: { id: task.id } })).data.status)
    .toBe('done');
});

test('a to-do added and checked off offline reaches the server', async ({ organization, openApp }) => {
  const { admin } = organization;
  const app = await openApp(admin, { route: 'work' });
  await app.page.getByRole('button', { name: 'See all' }).click();

  await app.goOffline();
  await app.page.getByRole('textbox', { name: 'Add a to-do' }).fill('Call the supplier');
  await app.page.keyboard.press('Enter');
  await app.page.getByRole('checkbox', { name: 'Call the supplier' }).click();
  await expect(app.page.getByRole('checkbox', { name: 'Call the supplier' })).toBeChecked();
  await app.goOnline();

  await expect
    .poll(async () => (await listTodos({ client: admin.client })).data.items)
    .toMatchObject([{ text: 'Call the supplier', done: true }]);
});

test('Undo restores a deleted to-do', async ({ organization, openApp }) => {
  await createTodo({ client: organization.admin.client, body: { text: 'Call the supplier' } });
  const { page } = await openApp(organization.admin, { route: 'work' });
  const row = page.getByText('Call the supplier');

  await row.click();
  await page.getByRole('button', { name: 'Delete to-do' }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});

test('the Home card counts an overdue task and opens the overview', async ({ organization, openApp }) => {
  await addOwnTask(organization.admin, { due: '2024-01-08' });
  const { page } = await openApp(organization.admin);

  await page.getByRole('button', { name: 'Tasks due, 1' }).click();

  await expect(page.getByRole('heading', { name: 'Overdue · 1' })).toBeVisible();
});

test('a finished task is inserted into the daily report as text', async ({ organization, openApp }) => {
  const title = 'Label <b> racks & bins';
  await addOwnTask(organization.admin, { title, status: 'done', completedAt: '2024-01-08T10:00:00Z' });
  const { page } = await openApp(organization.admin, { route: 'reports/write?type=daily&date=2024-01-08' });

  await page.getByRole('button', { name: '1 finished task' }).click();

  await expect(getEditorBody(page)).toContainText(title);
});

test('an admin transfers a project without belonging to it', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const project = await startProject(await organization.createMember('Mina Kim'), jun);
  const { page } = await openApp(organization.admin, { route: 'projects' });

  await page.getByRole('button', { name: 'Project owners' }).click();
  await page.getByRole('button', { name: /Warehouse move/ }).click();
  await page.getByRole('dialog').getByText('Jun Park').click();
  await page.getByRole('button', { name: 'Transfer ownership' }).click();

  await expect
    .poll(async () => (await getProject({ client: jun.client, path: { id: project.id } })).data.ownerId)
    .toBe(jun.id);
});

test('the Chat tab counts and shows a new message of the project’s room', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const project = await startProject(mina, organization.admin);
  const { page } = await openApp(organization.admin, { route: `projects/${project.id}` });
  await expect(page.getByRole('heading', { name: project.name })).toBeVisible();

  await sendMessage({ client: mina.client, path: { id: project.id }, body: { kind: 'text', text: 'Dock 3 is free' } });
  await page.getByRole('tab', { name: 'Chat 1', exact: true }).click();

  await expect(page.getByText('Dock 3 is free').last()).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true, selected: true })).toBeVisible();
});
