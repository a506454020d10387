import { createComment, createFile, listBoards } from '@/api/generated';

import { expect, test } from './fixtures';
import { createTestBoard, publishPost } from './support/boards';
import { pressButton } from './support/buttons';
import { getEditorBody } from './support/editor';

test('an admin creates the first board, posts a notice and sees who has read it', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  await organization.createMember('Mina Kim');
  const { page } = await openApp(organization.admin, { route: 'work' });

  await pressButton(page, /^Boards/);
  await pressButton(page, 'Create a board');
  await page.getByLabel('Name').fill('Announcements');
  await page.getByRole('radio', { name: /^Notice/ }).click();
  await pressButton(page, 'Create');
  await pressButton(page, /^Announcements/);
  await pressButton(page, 'New notice');
  await page.getByLabel('Title').fill('Dock 3 is closed');
  await getEditorBody(page).fill('Use dock 1.');
  await pressButton(page, 'Post');
  await pressButton(page, /Dock 3 is closed.*Use dock 1/);

  const { page: junPage } = await openApp(jun);
  await pressButton(junPage, /posted in Announcements/);
  await expect(junPage.getByText('Use dock 1.')).toBeVisible();

  await pressButton(page, 'Read by 1 of 2');
  await expect(page.getByRole('button', { name: /Jun Park/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Not read' }).click();
  await expect(page.getByRole('button', { name: /Mina Kim/ })).toBeVisible();
});

test('an accepted answer moves to the top and its question leaves the open ones', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const boardId = await createTestBoard(organization, 'qa');
  const targetId = await publishPost(jun, boardId, { title: 'Where are the spare scanners?' });
  for (const text of ['Ask reception', 'In locker 4']) {
    await createComment({ client: organization.admin.client, body: { targetType: 'post', targetId, text } });
  }
  const { page } = await openApp(jun, { route: `boards/${boardId}` });

  await page.getByRole('tab', { name: 'Open' }).click();
  await pressButton(page, /spare scanners/);
  await page.getByRole('button', { name: 'Accept answer' }).nth(1).click();

  await expect(page.getByTestId('answer')).toHaveText([/Accepted answer.*In locker 4/, /Ask reception/]);
  await pressButton(page, 'Back');
  await expect(page.getByText('No open questions')).toBeVisible();
});

test('a post written offline is published after a restart', async ({ organization, openApp }) => {
  const route = `boards/${await createTestBoard(organization, 'general')}`;
  const app = await openApp(await organization.createMember('Jun Park'), { route });
  await expect(app.page.getByText('No posts yet')).toBeVisible();

  await app.goOffline();
  await pressButton(app.page, 'New post');
  await app.page.getByLabel('Title').fill('Running group');
  await pressButton(app.page, 'Post');
  await expect(app.page.getByRole('button', { name: /Running group.*Waiting/ })).toBeVisible();
  await app.restart();
  await app.goOnline();
  await app.navigate(route);

  await expect(app.page.getByRole('button', { name: /Jun Park.*Running group/ })).toBeVisible();
});

test('an author edits and then deletes a post', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const boardId = await createTestBoard(organization, 'general');
  await publishPost(jun, boardId, { title: 'Running group' });
  const { page } = await openApp(jun, { route: `boards/${boardId}` });

  await pressButton(page, /Running group/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit post');
  await page.getByLabel('Title').fill('Walking group');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Walking group' })).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete post');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a gallery photo opens the viewer and marks its post read', async ({ organization, openApp }) => {
  const { admin } = organization;
  const boardId = await createTestBoard(organization, 'gallery', 'Photos');
  const { page } = await openApp(await organization.createMember('Jun Park'), { route: 'boards' });
  const file = new File([new Uint8Array(await page.screenshot())], 'lake.png');
  const { data: photo } = await createFile({ client: admin.client, body: { file } });
  await publishPost(admin, boardId, { title: 'Team day', fileIds: [photo.id], captions: { [photo.id]: 'The lake' } });

  await pressButton(page, /Photos · 1 new post/);
  await pressButton(page, /The lake/);
  await expect(page.getByText('The lake')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Photos · Team day' })).toBeVisible();
});

test('an admin reorders and archives boards', async ({ organization, openApp }) => {
  for (const name of ['Lounge', 'Canteen']) await createTestBoard(organization, 'general', name);
  const { page } = await openApp(organization.admin, { route: 'more' });

  await pressButton(page, 'Boards');
  await pressButton(page, 'Reorder');
  await pressButton(page, 'Move Canteen up');
  await pressButton(page, 'Done');
  await pressButton(page, 'Options for Lounge');
  await pressButton(page, 'Archive');
  await page
    .getByRole('dialog')
    .filter({ hasText: 'Archive Lounge?' })
    .getByRole('button', { name: 'Archive' })
    .click();

  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  expect((await listBoards({ client: organization.admin.client })).data.items).toMatchObject([
    { name: 'Canteen', isArchived: false },
    { name: 'Lounge', isArchived: true },
  ]);
});
