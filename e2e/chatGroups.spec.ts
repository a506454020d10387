import type { Page } from '@playwright/test';

import { getRoom, listMessages, listRooms } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { waitForCameraFrame } from './support/capture';
import { createTestGroup, getBubble } from './support/chat';

const pickMember = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

test('a member starts a named group with two colleagues', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const mina = await organization.createMember('Mina Kim');
  const { page } = await openApp(jun, { route: 'chat' });

  await pressButton(page, 'New');
  await pressButton(page, /Start a group/);
  await pickMember(page, 'Mina Kim');
  await pickMember(page, 'Ada Admin');
  await pressButton(page, 'Next (2)');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Night shift');
  await pressButton(page, 'Create');

  await expect(page.getByRole('heading', { name: 'Night shift' })).toBeVisible();
  const [room] = (await listRooms({ client: mina.client })).data.items;
  expect(new Set(room?.memberIds)).toEqual(new Set([jun.id, mina.id, organization.admin.id]));
});

test('a member without a project can start one from the project chat picker', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'chat' });

  await pressButton(page, 'New');
  await pressButton(page, /Open a project’s chat/);
  await pressButton(page, 'Start a project');

  await expect(page.getByRole('heading', { name: 'New project' })).toBeVisible();
});

test('a group announces its new name and its new member', async ({ organization, openApp }) => {
  const { jun, route } = await createTestGroup(organization);
  const { page } = await openApp(jun, { route });

  await pressButton(page, 'Chat details');
  await pressButton(page, 'Rename group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Dock crew');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add members');
  await pickMember(page, 'Ada Admin');
  await pressButton(page, 'Add (1)');
  await pressButton(page, 'Back');

  await expect(getBubble(page, 'Jun Park renamed the group to “Dock crew”')).toBeVisible();
  await expect(getBubble(page, 'Jun Park added Ada Admin')).toBeVisible();
});

test('a member leaves a group, which stays for the others', async ({ organization, openApp }) => {
  const { jun, mina, roomId } = await createTestGroup(organization);
  const { page } = await openApp(jun, { route: 'chat' });

  await pressButton(page, /^Shift leads/);
  await pressButton(page, 'Chat details');
  await pressButton(page, 'Leave group');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave group' }).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  expect((await getRoom({ client: mina.client, path: { id: roomId } })).data.memberIds).toEqual([mina.id]);
});

test('two photos reach the group as one message', async ({ organization, openApp }) => {
  const { jun, mina, roomId, route } = await createTestGroup(organization);
  const { page: minaPage } = await openApp(mina, { route });
  const { page } = await openApp(jun, { route });

  await pressButton(page, 'Camera');
  await waitForCameraFrame(page);
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Next (1)' })).toBeVisible();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Next (2)');
  await pressButton(page, 'Attach 2 items');
  await pressButton(page, 'Send');

  await expect(minaPage.getByTestId('message-list').getByRole('button', { name: 'Photo', exact: true })).toHaveCount(2);
  const { data } = await listMessages({ client: mina.client, path: { id: roomId } });
  expect(data.items).toMatchObject([{ attachments: [{ kind: 'image' }, { kind: 'image' }] }]);
});
