import type { Page } from '@playwright/test';

import { createFolder, getAccount } from '@/api/generated';

import { defineScreens, type RouteLookup } from '../screenshots/defineScreens';
import { getDemoClient } from '../screenshots/demoApps';
import type { AppDriver } from '../support/AppDriver';
import { getButton, getSheetButton, pressButton } from '../support/buttons';
import {
  createEventInForm,
  createFolderInPrompt,
  editMessage,
  refuseNextRequest,
  reopenRefusedWrite,
} from '../support/offlineWrites';

const routeToOwnFolder: RouteLookup = async (client) => `folders/${(await getAccount({ client })).data.member.id}`;

async function goOfflineWhenLoaded(app: AppDriver, buttonName: string | RegExp): Promise<void> {
  await getButton(app.page, buttonName).first().waitFor();
  await app.page.waitForFunction(() => !automation.isFetching());
  await app.goOffline();
}

async function queueEvent(page: Page, app: AppDriver): Promise<void> {
  await goOfflineWhenLoaded(app, 'New event');
  await createEventInForm(page, 'Forklift inspection');
}

async function queueMessageEdit(page: Page, app: AppDriver): Promise<void> {
  await pressButton(page, /^Warehouse move/);
  await goOfflineWhenLoaded(app, /^Read by/);
  await editMessage(page, 'On it. The leveler lip is bent.', 'On it. The leveler hinge is bent.');
}

async function queueFolderChanges(page: Page, app: AppDriver): Promise<void> {
  await goOfflineWhenLoaded(app, /^Options for Handover/);
  await pressButton(page, /^Options for Handover/);
  await getSheetButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Handover notes, night shift');
  await getSheetButton(page, 'Save').click();
  await createFolderInPrompt(page, 'Inspection sheets');
  await getButton(page, /^Inspection sheets/).waitFor();
}

defineScreens('offlineWrites', [
  { name: 'calendar', route: 'calendar?date=2036-03-01', prepare: queueEvent },
  {
    name: 'week',
    route: 'calendar?date=2036-03-01',
    async prepare(page, app) {
      await queueEvent(page, app);
      await page.getByRole('tab', { name: 'Week' }).click();
    },
  },
  {
    name: 'event',
    route: 'calendar?date=2036-03-01',
    async prepare(page, app) {
      await queueEvent(page, app);
      await pressButton(page, /^Forklift inspection/);
    },
  },
  {
    name: 'deleted-event',
    route: 'calendar?date=2036-06-01',
    async prepare(page, app) {
      await createEventInForm(page, 'Pallet count');
      await pressButton(page, /^Pallet count/);
      await goOfflineWhenLoaded(app, 'Delete event');
      await pressButton(page, 'Delete event');
      await getSheetButton(page, 'Delete').click();
      await getButton(page, 'New event').waitFor();
    },
  },
  {
    name: 'refused-event',
    route: 'calendar?date=2036-03-01',
    async prepare(page, app) {
      await refuseNextRequest(page, 'POST', '/events');
      await queueEvent(page, app);
      await getButton(page, /^Forklift inspection/).waitFor();
      await reopenRefusedWrite(app, 'New event: Forklift inspection');
      await getButton(page, 'Create').waitFor();
    },
  },
  { name: 'message', route: 'chat', prepare: queueMessageEdit },
  {
    name: 'rooms',
    route: 'chat',
    async prepare(page, app) {
      await queueMessageEdit(page, app);
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'projects',
    route: 'projects',
    async prepare(page, app) {
      await goOfflineWhenLoaded(app, /^Warehouse move/);
      await pressButton(page, 'New project');
      await page.getByRole('textbox', { name: 'Project name' }).fill('Dock repairs');
      await pressButton(page, 'Create');
    },
  },
  { name: 'folder', route: routeToOwnFolder, prepare: queueFolderChanges },
  {
    name: 'waiting',
    route: routeToOwnFolder,
    async prepare(page, app) {
      await queueFolderChanges(page, app);
      await app.navigate('waiting-to-send');
    },
  },
  {
    name: 'refused',
    route: routeToOwnFolder,
    async prepare(page, app) {
      await goOfflineWhenLoaded(app, /^Options for Handover/);
      await createFolderInPrompt(page, 'Receipts 2026');
      await createFolder({ client: await getDemoClient('member'), body: { name: 'Receipts 2026', scope: 'personal' } });
      await app.navigate('waiting-to-send');
      await app.goOnline();
      await getButton(page, /^Retry/).waitFor();
    },
    buttons: [/^New folder/],
  },
]);
