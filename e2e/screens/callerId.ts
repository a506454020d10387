import type { Page } from '@playwright/test';

import { defineScreens } from '../screenshots/defineScreens';

async function enablePopup(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Show who is calling' }).click();
  await page.getByText('One more step').waitFor();
}

async function finishSetup(page: Page): Promise<void> {
  await enablePopup(page);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByText('Ready for calls').waitFor();
}

defineScreens('callerId', [
  { name: 'off', route: 'caller-id', states: ['offline'] },
  { name: 'overlay-missing', route: 'caller-id', states: [], prepare: enablePopup },
  { name: 'ready', route: 'caller-id', states: [], prepare: finishSetup },
  { name: 'permissions', route: 'caller-id', states: [], scrollsToEnd: true },
]);
