import type { Page } from '@playwright/test';

import { defineScreens } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';

async function filterByAccount(page: Page): Promise<void> {
  await pressButton(page, /^(Type|유형)$/);
  await page.getByRole('radio', { name: /Account|계정/ }).click();
}

async function enableQuietHours(page: Page): Promise<void> {
  const quietHours = page.getByRole('switch', { name: 'Quiet hours' });
  if (!(await quietHours.isChecked())) await quietHours.click();
}

const route = 'settings/notifications';

defineScreens('home', [
  { name: 'home' },
  { name: 'type-filter', buttons: ['Type'] },
  { name: 'type-empty', prepare: filterByAccount, repeatsPrepare: true },
  { name: 'settings', route, states: ['offline', 'loading', 'error'] },
  { name: 'quiet-hours', route, prepare: enableQuietHours, buttons: [/^From/] },
]);
