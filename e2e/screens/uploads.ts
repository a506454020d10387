import type { Page } from '@playwright/test';

import { getAccount, listRooms } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import type { Destination } from '../../dev/automation';
import { defineScreens } from '../screenshots/defineScreens';
import { getDemoClient } from '../screenshots/demoApps';
import type { AppDriver } from '../support/AppDriver';
import { createReportDraft, submitWithFiles } from '../support/uploads';

const TODOS_ROUTE = 'my-work?scope=todos';
const SLOW_NETWORK = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 100_000 };

async function createEditorRoute(client: Client): Promise<Destination> {
  const { data: recipient } = await getAccount({ client: await getDemoClient('admin') });
  return { name: 'ReportEditor', params: { reportId: await createReportDraft(client, recipient.member.id) } };
}

async function queueItems(page: Page, app: AppDriver): Promise<void> {
  await page.getByRole('button', { name: 'Attach a file' }).waitFor();
  const { data: rooms } = await listRooms({ client: await getDemoClient('member') });
  await app.navigate({ name: 'Room', params: { roomId: rooms.items[0]?.id ?? '' } });
  await page.getByRole('textbox', { name: 'Message' }).fill('I’ll send a report with video.');
  await app.goOffline();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.goOnline();

  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', SLOW_NETWORK);
  await submitWithFiles(page, [
    { name: 'Dock 3.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(12_000_000) },
    { name: 'Bay C.jpg', mimeType: 'image/jpeg', buffer: await page.screenshot({ type: 'jpeg' }) },
    { name: 'Rack layout v3.xlsx', mimeType: 'application/zip', buffer: Buffer.alloc(5_000_000) },
  ]);
  await app.navigate('waiting-to-send');
  await page.getByRole('button', { name: 'Cancel upload of Rack layout v3.xlsx' }).click();
  await page.getByText(/about .* left/).waitFor();
}

async function queueTodoChange(page: Page, app: AppDriver): Promise<void> {
  await page.getByRole('checkbox').first().waitFor();
  await app.goOffline();
  await page.getByRole('checkbox').first().click();
  await app.navigate('waiting-to-send');
}

defineScreens('uploads', [
  { name: 'waiting', route: createEditorRoute, prepare: queueItems },
  {
    name: 'options-sheet',
    route: createEditorRoute,
    prepare: queueItems,
    buttons: ['Options'],
  },
  {
    name: 'home-banner',
    route: createEditorRoute,
    async prepare(page, app) {
      await queueItems(page, app);
      await page.evaluate(() => automation.resetNavigation());
      await page.getByRole('tab', { name: 'Home' }).click();
      await page.getByRole('button', { name: 'View', exact: true }).waitFor();
    },
  },
  { name: 'all-sent', route: 'waiting-to-send', states: [] },
  { name: 'waiting-offline', route: TODOS_ROUTE, prepare: queueTodoChange },
  { name: 'item-menu', route: TODOS_ROUTE, prepare: queueTodoChange, buttons: [/^Call the label/] },
  { name: 'discard-item', route: TODOS_ROUTE, prepare: queueTodoChange, buttons: [/^Call the label/, 'Discard'] },
]);
