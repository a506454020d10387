import type { Page } from '@playwright/test';

import { createRoom, getDirectory, listRooms } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import type { AppDriver } from '../support/AppDriver';
import { getButton, getSheetButton, pressButton } from '../support/buttons';
import { chooseMessageAction, getComposer, LONG_PRESS_MS, openMessageMenu, sendText } from '../support/chat';
import { chooseRefusedFile } from '../support/uploads';

const OWN_MESSAGE = 'On it. The leveler lip is bent.';
const UNSENT_MESSAGE = 'I’ll send a report with video.';

function buildRoomRoute(name: string, suffix = '') {
  return async (client: Client): Promise<string> => {
    const { data } = await listRooms({ client });
    return `rooms/${data.items.find((room) => (room.name || room.titleMembers[0]?.name) === name)?.id}${suffix}`;
  };
}

async function routeToNewRoom(client: Client): Promise<string> {
  const { members } = (await getDirectory({ client })).data;
  const memberIds = members.filter(({ name }) => name.startsWith('Maria Fernanda')).map(({ id }) => id);
  return `rooms/${(await createRoom({ client, body: { kind: 'direct', memberIds } })).data.id}`;
}

async function sendWhileOffline(page: Page, app: AppDriver): Promise<void> {
  await getButton(page, /^Read by/)
    .last()
    .waitFor();
  await app.goOffline();
  await sendText(page, UNSENT_MESSAGE);
}

async function attachRefusedFile(page: Page): Promise<void> {
  await pressButton(page, 'Attach');
  await chooseRefusedFile(page);
}

const route = buildRoomRoute('Warehouse move');

defineScreens('chat', [
  { name: 'list', route: 'chat' },
  { name: 'new', route: 'chat', buttons: ['New'] },
  { name: 'project-picker', route: 'chat', buttons: ['New', /^Open a project/], states: ['empty'] },
  { name: 'colleague-picker', route: 'chat', buttons: ['New', /^Message a colleague/], states: ['empty'] },
  { name: 'group-picker', route: 'chat', buttons: ['New', /^Start a group/] },
  { name: 'room', route },
  { name: 'direct-room', route: buildRoomRoute('Mina Kim'), states: [] },
  { name: 'long-names', route: buildRoomRoute('North route launch'), states: [] },
  { name: 'file-menu', route: buildRoomRoute('North route launch'), buttons: [/^Save or share/] },
  { name: 'unread-room', route: buildRoomRoute('Shift leads'), states: [] },
  { name: 'new-room', login: 'approver', route: routeToNewRoom, states: [] },
  { name: 'changed-messages', route: buildRoomRoute('Ana Silva'), states: [] },
  { name: 'closed-room', route: buildRoomRoute('Year-end stocktake'), states: [] },
  { name: 'message-menu', route, prepare: (page) => openMessageMenu(page, OWN_MESSAGE) },
  { name: 'readers', route, buttons: [/^Read by/] },
  { name: 'edit', route, prepare: (page) => chooseMessageAction(page, OWN_MESSAGE, 'Edit'), submit: 'Save' },
  {
    name: 'reply',
    route,
    async prepare(page) {
      await chooseMessageAction(page, OWN_MESSAGE, 'Reply');
      await getComposer(page).fill('Can you bring the lift, @');
    },
  },
  {
    name: 'recording',
    route,
    async prepare(page) {
      await pressButton(page, 'Record a voice message');
      await page.getByRole('timer').waitFor();
    },
  },
  {
    name: 'microphone-refused',
    route,
    prepare: (page) => page.context().clearPermissions(),
    buttons: ['Record a voice message'],
  },
  { name: 'failed-message', route, prepare: sendWhileOffline },
  {
    name: 'failed-message-menu',
    route,
    async prepare(page, app) {
      await sendWhileOffline(page, app);
      await openMessageMenu(page, UNSENT_MESSAGE);
    },
  },
  { name: 'delete-unsent-message', route, prepare: sendWhileOffline, buttons: ['Delete'] },
  { name: 'attach-menu', route, buttons: ['Attach'] },
  { name: 'failed-upload', route, prepare: attachRefusedFile },
  {
    name: 'failed-upload-menu',
    route,
    async prepare(page) {
      await attachRefusedFile(page);
      // The retry button covers the center of the tile.
      await getButton(page, 'Fuel invoices.pdf').click({ position: { x: 8, y: 8 } });
    },
  },
  { name: 'details', route: buildRoomRoute('Shift leads', '/details') },
  { name: 'files', route: buildRoomRoute('Warehouse move', '/files') },
  { name: 'shared-documents', route: buildRoomRoute('North route launch', '/files?filter=documents'), states: [] },
  { name: 'no-shared-files', route: buildRoomRoute('Shift leads', '/files'), states: [] },
  { name: 'project-details', route: buildRoomRoute('North route launch', '/details'), states: [] },
  { name: 'leave', route: buildRoomRoute('Shift leads', '/details'), buttons: [/^Leave/] },
  { name: 'rename-group', route: buildRoomRoute('Shift leads', '/details'), buttons: [/^Rename group/] },
  { name: 'add-members', route: buildRoomRoute('Shift leads', '/details'), buttons: [/^Add members/] },
  { name: 'delete-message', route, prepare: (page) => chooseMessageAction(page, OWN_MESSAGE, 'Delete') },
  {
    name: 'room-menu',
    route: 'chat',
    prepare: (page) => getButton(page, /^Shift leads/).click({ delay: LONG_PRESS_MS }),
  },
  {
    name: 'group-name',
    route: 'chat',
    async prepare(page) {
      await pressButton(page, 'New');
      await pressButton(page, /^Start a group/);
      await page.getByRole('dialog').getByRole('searchbox').fill('Helen');
      await page.getByRole('checkbox', { name: /Helen Vasquez/ }).click();
      await getSheetButton(page, /^Next/).click();
    },
    submit: 'Create',
  },
]);
