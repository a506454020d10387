import { deleteMessage, getRoom, listMessages, updateMessage } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import {
  chooseMessageAction,
  createTestGroup,
  getBubble,
  getComposer,
  postNumberedLines,
  postText,
  sendText,
} from './support/chat';

test('a mention notifies the member and opens the message, which then counts as read', async ({
  organization,
  openApp,
}) => {
  const { jun, mina, route } = await createTestGroup(organization);
  const { page: junPage } = await openApp(jun, { route });
  const { page: minaPage } = await openApp(mina);

  await sendText(junPage, '@Kim check this');
  await minaPage.getByRole('button', { name: /Jun Park mentioned you/ }).click();

  await expect(minaPage.getByTestId('highlighted-message')).toContainText('@Kim check this');
  await expect(junPage.getByRole('button', { name: /^Read by 1/ })).toBeVisible();
  await getComposer(minaPage).fill('Looking');
  await expect(junPage.getByText('Mina is typing…')).toBeVisible();
});

test('a message sent offline fails, survives a restart and is sent by Retry', async ({ organization, openApp }) => {
  const { jun, mina, route } = await createTestGroup(organization);
  const { page: minaPage } = await openApp(mina, { route });
  const app = await openApp(jun, { route });
  await expect(app.page.getByText('No messages yet')).toBeVisible();

  await app.goOffline();
  await sendText(app.page, 'Truck 2 is late');
  await expect(app.page.getByText('Failed', { exact: true })).toBeVisible();
  await app.goOnline();
  await app.restart();
  await app.navigate(route);
  await expect(app.page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(minaPage.getByText('No messages yet')).toBeVisible();
  await app.page.getByRole('button', { name: 'Retry' }).click();

  await expect(getBubble(minaPage, 'Truck 2 is late')).toBeVisible();
  await expect(app.page.getByText('Failed', { exact: true })).toBeHidden();
});

test('a refused microphone is explained and text still works', async ({ organization, openApp }) => {
  const { jun, mina, route } = await createTestGroup(organization);
  const { page: minaPage } = await openApp(mina, { route: 'chat' });
  const { page } = await openApp(jun, { route, permissions: [] });

  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('dialog')).toContainText(/microphone/i);
  await page.getByRole('button', { name: 'Not now' }).click();
  await sendText(page, 'Typing instead');

  await expect(
    minaPage.getByRole('button', { name: /Shift leads · 1 unread message · Jun: Typing instead/ }),
  ).toBeVisible();
});

test('sliding cancels a recording, and releasing sends one that plays', async ({ organization, openApp }) => {
  const { jun, roomId, route } = await createTestGroup(organization);
  const { page } = await openApp(jun, { route });
  async function holdRecordButton() {
    await page.getByRole('button', { name: 'Record a voice message' }).hover();
    await page.mouse.down();
    await expect(page.getByRole('timer')).toHaveText(/^0:(0[3-9]|[1-5]\d)/);
  }

  await holdRecordButton();
  await page.mouse.move(100, 700, { steps: 3 });
  await page.mouse.up();
  await holdRecordButton();
  await page.mouse.up();

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  const { data } = await listMessages({ client: jun.client, path: { id: roomId } });
  expect(data.items.map(({ kind }) => kind)).toEqual(['voice']);
  await page.getByRole('button', { name: /^Play voice message/ }).click();
  await expect(page.getByRole('button', { name: 'Pause voice message' })).toBeVisible();
});

test('a room catches up on new, edited and deleted messages after a reconnect', async ({ organization, openApp }) => {
  const { jun, mina, roomId, route } = await createTestGroup(organization);
  const edited = await postText(mina, roomId, 'Dock 3');
  const deleted = await postText(mina, roomId, 'Wrong room');
  const app = await openApp(jun, { route });
  await expect(getBubble(app.page, 'Wrong room')).toBeVisible();

  await app.goOffline();
  await updateMessage({ client: mina.client, path: { id: roomId, messageId: edited.id }, body: { text: 'Dock 4' } });
  await deleteMessage({ client: mina.client, path: { id: roomId, messageId: deleted.id } });
  await postText(mina, roomId, 'Bring the scanner');
  await app.goOnline();

  for (const text of ['Dock 4', 'This message was deleted', 'Bring the scanner']) {
    await expect(getBubble(app.page, text)).toBeInViewport();
  }
});

test('an old mention opens in its history, which pages without moving', async ({ organization, openApp }) => {
  const { jun, mina, roomId } = await createTestGroup(organization);
  await postNumberedLines(mina, roomId, 1, 30);
  await postText(mina, roomId, '@Jun Park the gate code changed');
  await postNumberedLines(mina, roomId, 31, 100);
  const { page } = await openApp(jun);

  await page.getByRole('button', { name: /Mina Kim mentioned you/ }).click();
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, 'Line 100')).toBeInViewport();
  // FlashList repeats its initial scroll for 100 ms. A message is marked as read only after that.
  const getUnreadCount = async () => (await getRoom({ client: jun.client, path: { id: roomId } })).data.unreadCount;
  await expect.poll(getUnreadCount).toBe(0);

  const olderPage = page.waitForResponse(/messages\?cursor=/);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  await olderPage;
  await expect(getBubble(page, 'Line 50')).toBeAttached();
  await expect(getBubble(page, 'Line 54')).toBeInViewport();
});

test('a member starts a direct chat, then replies to, edits and deletes a message', async ({
  organization,
  openApp,
}) => {
  const { jun } = await createTestGroup(organization);
  const { page } = await openApp(jun, { route: 'chat' });
  await pressButton(page, 'New');
  await page.getByRole('button', { name: /Message a colleague/ }).click();
  await page.getByRole('dialog').getByText('Mina Kim').click();
  await sendText(page, 'Dock 3');
  await expect(page.getByText(/^Sent · /)).toBeVisible();

  await chooseMessageAction(page, 'Dock 3', 'Edit');
  await getComposer(page).fill('Dock 4');
  await page.getByRole('button', { name: 'Save' }).click();
  await chooseMessageAction(page, 'Dock 4', 'Reply');
  await sendText(page, 'The one by the gate');
  await expect(page.getByRole('button', { name: 'Reply to Jun Park: Dock 4' })).toBeVisible();
  await expect(page.getByText('Sending…')).toBeHidden();
  await chooseMessageAction(page, 'The one by the gate', 'Delete');
  await page.getByRole('dialog', { name: 'Delete this message?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(getBubble(page, 'This message was deleted')).toBeVisible();

  await getComposer(page).fill('See you at');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Draft: See you at')).toBeVisible();
});
