import {
  createEvent,
  createProject,
  deleteEvent,
  listEvents,
  listProjects,
  listProjectTasks,
  removeProjectMember,
  updateEvent,
} from '@/api/generated';

import { expect, test } from './fixtures';
import { getButton, pressButton } from './support/buttons';
import { createEventInForm, editEventField, refuseNextRequest, reopenRefusedWrite } from './support/offlineWrites';

const DATE = '2036-03-03';
const query = { start: DATE, end: DATE };
const TIMES = { start: `${DATE}T14:30:00Z`, end: `${DATE}T15:15:00Z` };

test('a refused new event reopens with its later edit and replaces both writes', async ({ organization, openApp }) => {
  const app = await openApp(organization.admin, { route: `calendar?date=${DATE}` });
  const { page } = app;
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await refuseNextRequest(page, 'POST', '/events');
  await app.goOffline();
  await createEventInForm(page, 'Site visit');
  await pressButton(page, /^Site visit/);
  await editEventField(page, 'Location', 'Dock 3');
  await expect(getButton(page, 'Edit event')).toBeVisible();
  await app.restart();

  await reopenRefusedWrite(app, 'Edit event: Site visit');
  await expect(page.getByText('This wasn’t saved. This project is closed.')).toBeVisible();
  await pressButton(page, 'Create');

  await expect(getButton(page, /^Site visit/)).toHaveText([/Dock 3/]);
  await app.navigate('waiting-to-send');
  await expect(page.getByText('Everything is sent').filter({ visible: true })).toBeVisible();
});

test('a refused edit reopens with its change and keeps a later change of another field', async ({
  organization,
  openApp,
}) => {
  const { client } = organization.admin;
  const { data: event } = await createEvent({ client, body: { title: 'Site visit', layer: 'personal', ...TIMES } });
  const app = await openApp(organization.admin, { route: `events/${event.id}` });
  await expect(getButton(app.page, 'Edit event')).toBeVisible();
  await refuseNextRequest(app.page, 'PATCH', '/events/*');
  await app.goOffline();
  await editEventField(app.page, 'Location', 'Dock 3');
  await updateEvent({ client, path: { id: event.id }, body: { title: 'Fire drill' } });

  await reopenRefusedWrite(app, 'Edit event: Site visit');
  await pressButton(app.page, 'Save');

  await expect(app.page.getByText('Everything is sent')).toBeVisible();
  expect((await listEvents({ client, query })).data.items).toMatchObject([{ title: 'Fire drill', location: 'Dock 3' }]);
});

test('an edit of a deleted event reopens as a new event with its times and attendees', async ({
  organization,
  openApp,
}) => {
  const { client } = organization.admin;
  const attendeeIds = [(await organization.createMember('Mina Kim')).id];
  const body = { title: 'Site visit', layer: 'personal' as const, attendeeIds, ...TIMES };
  const { data: event } = await createEvent({ client, body });
  const app = await openApp(organization.admin, { route: `events/${event.id}` });
  await expect(getButton(app.page, 'Edit event')).toBeVisible();
  await app.goOffline();
  await editEventField(app.page, 'Location', 'Dock 3');
  await deleteEvent({ client, path: { id: event.id } });

  await reopenRefusedWrite(app, 'Edit event: Site visit');
  await pressButton(app.page, 'Create');

  await expect(getButton(app.page, /^Site visit/)).toBeVisible();
  expect((await listEvents({ client, query })).data.items).toMatchObject([{ ...body, location: 'Dock 3' }]);
});

test('a refused new project reopens with its input', async ({ organization, openApp }) => {
  const app = await openApp(organization.admin, { route: 'projects/new' });
  const { page } = app;
  await page.getByRole('textbox', { name: 'Project name' }).fill('Dock repairs');
  await page.getByRole('textbox', { name: 'Description' }).fill('Levelers first');
  await refuseNextRequest(page, 'POST', '/projects');
  await app.goOffline();
  await pressButton(page, 'Create');
  await expect(page.getByRole('textbox', { name: 'Project name' })).toBeHidden();

  await reopenRefusedWrite(app, 'New project: Dock repairs');
  await pressButton(page, 'Create');

  await expect
    .poll(async () => (await listProjects({ client: organization.admin.client })).data.items)
    .toMatchObject([{ name: 'Dock repairs', description: 'Levelers first' }]);
});

test('a task whose assignee has left the project reopens and is saved unassigned', async ({
  organization,
  openApp,
}) => {
  const { client } = organization.admin;
  const mina = await organization.createMember('Mina Kim');
  const { data: project } = await createProject({ client, body: { name: 'Warehouse move', memberIds: [mina.id] } });
  const app = await openApp(organization.admin, { route: `projects/${project.id}/tasks/new` });
  const { page } = app;
  await page.getByLabel('Title').fill('Order labels');
  await pressButton(page, /^Assignee,/);
  await page.getByRole('dialog').getByText('Mina Kim').click();
  await app.goOffline();
  await pressButton(page, 'Create');
  await removeProjectMember({ client, path: { id: project.id, memberId: mina.id } });

  await reopenRefusedWrite(app, 'Order labels');
  await pressButton(page, /^Clear/);
  await pressButton(page, 'Create');

  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { data } = await listProjectTasks({ client, path: { id: project.id } });
  expect(data.items).toMatchObject([{ title: 'Order labels', assigneeId: null }]);
});
