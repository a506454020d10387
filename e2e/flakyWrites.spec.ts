import type { Page } from '@playwright/test';

import { createEvent, listEvents, listFolderEntries, listNotifications } from '@/api/generated';

import { expect, test } from './fixtures';
import { getButton, getSheetButton, pressButton } from './support/buttons';
import { LONG_PRESS_MS } from './support/chat';
import { createFolderInPrompt } from './support/offlineWrites';
import { getServiceUrl } from './support/serviceUrls';

const DATE = '2036-03-03';
const EVENT = {
  title: 'Safety walk',
  layer: 'personal',
  start: `${DATE}T09:00:00Z`,
  end: `${DATE}T09:30:00Z`,
} as const;

/** The server applies each write, and the app does not get the first response to it. */
async function dropFirstResponses(page: Page) {
  const seenRequests = new Set<string>();
  await page.route(`${getServiceUrl('api')}/**`, async (route) => {
    const request = route.request();
    const key = [request.method(), request.url(), request.postData()].join(' ');
    if (request.method() === 'GET' || seenRequests.has(key)) return route.fallback();
    seenRequests.add(key);
    await route.fetch();
    await route.abort();
  });
}

test('two edits of one occurrence change only that one when responses are lost', async ({ organization, openApp }) => {
  const { client } = organization.admin;
  await createEvent({ client, body: { ...EVENT, repeat: 'daily' } });
  const app = await openApp(organization.admin, { route: 'calendar?date=2036-03-04' });
  const { page } = app;
  await pressButton(page, /^Safety walk/);
  await dropFirstResponses(page);

  for (const [name, text] of Object.entries({ Location: 'Dock 3', Title: 'Fire drill' })) {
    await pressButton(page, 'Edit event');
    await getSheetButton(page, /Mar 4/).click();
    await page.getByRole('textbox', { name }).fill(text);
    await pressButton(page, 'Save');
  }
  await expect(page.getByRole('heading', { name: 'Fire drill' })).toBeVisible();
  await app.restart();
  await app.navigate('waiting-to-send');

  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { data } = await listEvents({ client, query: { start: DATE, end: '2036-03-05' } });
  expect(data.items).toMatchObject([
    { title: 'Safety walk', location: '' },
    { title: 'Fire drill', location: 'Dock 3' },
    { title: 'Safety walk', location: '' },
  ]);
});

test('an answer that a restart interrupts notifies the organizer once', async ({ organization, openApp }) => {
  const { client } = organization.admin;
  const mina = await organization.createMember('Mina Kim');
  const { data: event } = await createEvent({ client, body: { ...EVENT, attendeeIds: [mina.id] } });
  const countNotices = async () =>
    (await listNotifications({ client })).data.items.filter(({ sourceId }) => sourceId === event.id).length;
  const app = await openApp(mina, { route: `events/${event.id}` });
  await app.page.route(`${getServiceUrl('api')}/events/*/response`, (route) => route.fetch(), { times: 1 });

  await pressButton(app.page, 'Accept');
  await expect.poll(countNotices).toBe(1);
  await app.restart();
  await app.navigate('waiting-to-send');

  await expect(app.page.getByText('Everything is sent')).toBeVisible();
  expect(await countNotices()).toBe(1);
});

test('a folder is created and renamed once when responses are lost', async ({ organization, openApp }) => {
  const { admin } = organization;
  const { page } = await openApp(admin, { route: `folders/${admin.id}` });
  await expect(getButton(page, 'New folder')).toBeVisible();
  await dropFirstResponses(page);

  await createFolderInPrompt(page, 'Finance');
  await getButton(page, /^Finance/).click({ delay: LONG_PRESS_MS });
  await getSheetButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Receipts');
  await getSheetButton(page, 'Save').click();

  await expect(getButton(page, /^Receipts/)).not.toContainText('Waiting');
  const { data } = await listFolderEntries({ client: admin.client, path: { id: admin.id } });
  expect(data.items).toMatchObject([{ name: 'Receipts' }]);
});
