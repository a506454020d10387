import type { Page } from '@playwright/test';

import { type DocumentView, getDocument, listRootFolders, searchRecords } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens, type RouteLookup } from '../screenshots/defineScreens';
import type { AppDriver } from '../support/AppDriver';
import { getButton, pressButton } from '../support/buttons';
import { LONG_PRESS_MS } from '../support/chat';
import { chooseInvoiceFile, chooseRefusedFile } from '../support/uploads';

async function findDocument(client: Client, name: string): Promise<DocumentView> {
  const { data } = await searchRecords({ client, query: { q: name, scope: 'document' } });
  return (await getDocument({ client, path: { id: data.items[0]?.sourceId ?? '' } })).data;
}

function routeToDocument(name: string): RouteLookup {
  return async (client) => `documents/${(await findDocument(client, name)).id}`;
}

function routeToFolderOf(documentName: string): RouteLookup {
  return async (client) => `folders/${(await findDocument(client, documentName)).parentId}`;
}

function routeToRoot(name: string): RouteLookup {
  return async (client) =>
    `folders/${(await listRootFolders({ client })).data.items.find((root) => root.name === name)?.id}`;
}

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

async function queueUpload(page: Page, app: AppDriver): Promise<void> {
  await pressButton(page, 'Upload');
  await app.goOffline();
  await chooseInvoiceFile(page);
  await page.getByText('1 file to upload').waitFor();
}

async function browseToFinance(page: Page): Promise<void> {
  for (const name of [/^Company/, /^Finance/]) await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function chooseDestination(page: Page): Promise<void> {
  await pressButtons(/^Options for Handover/, 'Move')(page);
  await browseToFinance(page);
}

async function chooseStoredDocument(page: Page): Promise<void> {
  await pressButtons('Attach a file', /^Stored document/)(page);
  await browseToFinance(page);
  await page.getByRole('checkbox', { name: /^Travel policy/ }).click();
}

const financeRoute = routeToFolderOf('Travel policy');
const personalRoute = routeToFolderOf('Handover notes');
const budgetRoute = routeToDocument('logistics budget');

defineScreens('documents', [
  { name: 'roots', route: 'documents' },
  { name: 'folder', route: financeRoute },
  { name: 'photos', route: routeToFolderOf('Aisle racks'), states: [] },
  { name: 'empty-folder', route: routeToRoot('Operations'), states: [] },
  { name: 'closed-project', route: routeToRoot('Year-end stocktake'), states: [] },
  { name: 'upload-menu', route: financeRoute, buttons: ['Upload'] },
  {
    name: 'failed-upload',
    route: financeRoute,
    async prepare(page) {
      await pressButton(page, 'Upload');
      await chooseRefusedFile(page);
    },
  },
  { name: 'uploading', route: financeRoute, prepare: queueUpload },
  { name: 'folder-menu', login: 'admin', route: financeRoute, buttons: ['More options'] },
  { name: 'file-menu', route: financeRoute, buttons: [/^Options for logistics/] },
  { name: 'rename', route: personalRoute, buttons: [/^Options for Handover/, 'Rename'] },
  { name: 'move-roots', route: personalRoute, buttons: [/^Options for Handover/, 'Move'] },
  { name: 'move', route: personalRoute, prepare: chooseDestination, submit: 'Move here' },
  { name: 'attach', route: { name: 'MailCompose', params: undefined }, prepare: chooseStoredDocument },
  { name: 'document', route: budgetRoute },
  { name: 'photo-document', route: routeToDocument('Aisle racks'), states: [] },
  { name: 'long-name', route: routeToDocument('Lease agreement'), states: [] },
  { name: 'long-name-menu', route: routeToFolderOf('Lease agreement'), buttons: [/^Options for Lease/] },
  { name: 'version-menu', route: budgetRoute, buttons: ['Options for Version 2'] },
  { name: 'trash', route: 'documents/trash' },
  { name: 'delete', route: 'documents/trash', buttons: [/^Options for Old/, 'Delete forever'] },
  { name: 'delete-folder', route: 'documents/trash', buttons: [/^Options for Last year/, 'Delete forever'] },
  { name: 'trash-menu', route: 'documents/trash', buttons: [/^Options for Old/] },
  { name: 'document-menu', route: budgetRoute, buttons: ['More options'] },
  { name: 'sort-picker', route: financeRoute, buttons: ['More options', /^Sort by/] },
  { name: 'new-folder', route: financeRoute, buttons: ['More options', 'New folder'] },
  {
    name: 'folder-row-menu',
    login: 'admin',
    route: financeRoute,
    prepare: (page) => getButton(page, /^Contracts/).click({ delay: LONG_PRESS_MS }),
  },
  {
    name: 'discard-upload',
    route: financeRoute,
    async prepare(page, app) {
      await queueUpload(page, app);
      await app.navigate('waiting-to-send');
    },
    buttons: [/^Discard/],
  },
]);
