import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { PageDeviceView } from '@/api/generated';

import { defineScreens } from '../screenshots/defineScreens';

/** The demo member has one device, so a second one is added to the response. */
async function addSecondDevice(page: Page): Promise<void> {
  await page.route(/\/me\/devices/, async (route) => {
    const response = await route.fetch();
    const { items }: PageDeviceView = await response.json();
    const oldPhone = { ...items[0], id: randomUUID(), deviceName: 'Galaxy S22', isCurrent: false };
    await route.fulfill({ response, json: { items: [...items, oldPhone], nextCursor: null } });
  });
  await page.evaluate(() => automation.resetQueries());
}

async function fillPasswords(page: Page): Promise<void> {
  await page.getByLabel('Current password').fill('old harbor lights');
  await page.getByLabel('New password', { exact: true }).fill('new harbor lights');
  await page.getByLabel('Repeat new password').fill('new harbor lights');
}

defineScreens('more', [
  { name: 'more', login: 'admin', route: 'more', states: [] },
  { name: 'more-end', login: 'admin', route: 'more', states: [], scrollsToEnd: true },
  { name: 'more-member', route: 'more', states: [] },
  { name: 'profile', route: 'profile', states: [] },
  { name: 'photo-menu', login: 'approver', route: 'profile', buttons: ['Change profile photo'] },
  { name: 'phones', route: 'profile/phones', states: ['offline'], submit: 'Save' },
  { name: 'password', route: 'profile/password', prepare: fillPasswords, submit: 'Change password' },
  { name: 'password-errors', route: 'profile/password', buttons: ['Change password'] },
  { name: 'own-devices', route: 'profile/devices', states: ['offline', 'loading', 'error'] },
  { name: 'permissions', route: 'permissions', states: [] },
  { name: 'clear-cache', route: 'more', buttons: [/^Clear cache/] },
  { name: 'appearance', route: 'more', buttons: [/^Appearance/] },
  { name: 'language', route: 'more', buttons: [/^Language/] },
  { name: 'revoke-own-device', route: 'profile/devices', prepare: addSecondDevice, buttons: [/^Revoke/] },
]);
