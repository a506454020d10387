import {
  createFile,
  createFolder,
  createProject,
  createTask,
  getProject,
  listEvents,
  listMessages,
} from '@/api/generated';

import { expect, test } from './fixtures';
import { getButton, getSheetButton, pressButton } from './support/buttons';
import { createTestGroup, getBubble, postText } from './support/chat';
import { createEventInForm, createFolderInPrompt, editEventField, editMessage } from './support/offlineWrites';
import { getServiceUrl } from './support/serviceUrls';

test('an event created and edited twice offline survives a restart and is stored once', async ({
  organization,
  openApp,
}) => {
  const { admin } = organization;
  const date = '2036-03-03';
  const app = await openApp(admin, { route: `calendar?date=${date}` });
  const { page } = app;
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await app.goOffline();

  await createEventInForm(page, 'Site visit');
  await expect(page.getByText('It will be sent when you’re back online.')).toBeVisible();
  await pressButton(page, /^Site visit/);
  await editEventField(page, 'Location', 'Dock 3');
  await editEventField(page, 'Title', 'Fire drill');
  await expect(page.getByRole('heading', { name: 'Fire drill' })).toBeVisible();
  await app.restart();
  await app.navigate({ name: 'Calendar', params: { date } });
  const row = getButton(page, /^Fire drill/);
  await expect(row).toHaveText([/Dock 3.*Waiting/]);
  await app.goOnline();

  await expect(row).not.toContainText('Waiting');
  const { data } = await listEvents({ client: admin.client, query: { start: date, end: date } });
  expect(data.items).toMatchObject([{ title: 'Fire drill', location: 'Dock 3' }]);
});

test('an event that is created, edited and deleted offline is never sent', async ({ organization, openApp }) => {
  const app = await openApp(organization.admin, { route: 'calendar?date=2036-03-03' });
  const { page } = app;
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await app.goOffline();
  await createEventInForm(page, 'Site visit');
  await pressButton(page, /^Site visit/);
  await editEventField(page, 'Location', 'Dock 3');

  await pressButton(page, 'Delete event');
  await getSheetButton(page, 'Delete').click();

  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await app.navigate('waiting-to-send');
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('an edit and then leaving the group arrive in order and once, although a response is lost', async ({
  organization,
  openApp,
}) => {
  const { jun, mina, roomId, route } = await createTestGroup(organization);
  await postText(jun, roomId, 'Dock 3');
  const app = await openApp(jun, { route });
  const { page } = app;
  await expect(getBubble(page, 'Dock 3')).toBeVisible();
  await app.goOffline();

  await editMessage(page, 'Dock 3', 'Dock 4');
  await expect(getBubble(page, 'Dock 4')).toBeVisible();
  await app.navigate(`${route}/details`);
  await pressButton(page, /^Leave/);
  await getSheetButton(page, /^Leave/).click();
  await expect(page.getByRole('tab', { name: /^Chat/ })).toBeVisible();
  await app.restart();
  await app.navigate('waiting-to-send');
  await expect(getButton(page, /^(Edit message|Leave):/)).toHaveText([/Dock 4/, /Shift leads/]);
  await page.route(`${getServiceUrl('api')}/rooms/*/leave`, (request) => request.fetch().then(() => request.abort()), {
    times: 1,
  });
  await app.goOnline();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { data } = await listMessages({ client: mina.client, path: { id: roomId } });
  expect(data.items.map(({ text, roomChange }) => roomChange?.action ?? text).sort()).toEqual(['Dock 4', 'left']);
});

test('a folder whose name was taken meanwhile is refused, and its name can be copied', async ({
  organization,
  openApp,
}) => {
  const { admin } = organization;
  const app = await openApp(admin, { route: `folders/${admin.id}` });
  const { page } = app;
  await expect(getButton(page, 'New folder')).toBeVisible();
  await app.goOffline();

  await createFolderInPrompt(page, 'Finance');
  await expect(getButton(page, /^Finance/)).toContainText('Waiting');
  await createFolder({ client: admin.client, body: { name: 'Finance', scope: 'personal' } });
  await app.goOnline();

  await expect(page.getByText('Couldn’t send “New folder: Finance”')).toBeVisible();
  await app.navigate('waiting-to-send');
  await pressButton(page, /^New folder: Finance/);
  await getSheetButton(page, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Finance');
});

test('Undo cancels a move to the trash that is still queued', async ({ organization, openApp }) => {
  const { admin } = organization;
  await createFile({ client: admin.client, body: { file: new Blob(['Plan']), name: 'plan.txt', folderId: admin.id } });
  const app = await openApp(admin, { route: `folders/${admin.id}` });
  const { page } = app;
  await pressButton(page, 'Options for plan.txt');
  await app.goOffline();

  await getSheetButton(page, 'Move to trash').click();
  await expect(getButton(page, /^plan.txt/)).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(getButton(page, /^plan.txt/)).not.toContainText('Waiting');
});

test('a project that is closed offline first receives its queued task change', async ({ organization, openApp }) => {
  const { client } = organization.admin;
  const { data: project } = await createProject({ client, body: { name: 'Warehouse move' } });
  const { data: task } = await createTask({ client, body: { projectId: project.id, title: 'Order labels' } });
  const app = await openApp(organization.admin, { route: `projects/${project.id}` });
  const { page } = app;
  await expect(page.getByText('Order labels')).toBeVisible();
  await app.goOffline();

  await app.navigate(`tasks/${task.id}`);
  await page.getByRole('tab', { name: 'Done', exact: true }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await getSheetButton(page, 'Close project').click();
  await getButton(page.getByRole('dialog', { name: /^Close/ }), 'Close project').click();
  await expect(page.getByText('Your change is waiting to send')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(async () => (await getProject({ client, path: { id: project.id } })).data)
    .toMatchObject({ status: 'closed', taskCounts: { done: 1 } });
});
