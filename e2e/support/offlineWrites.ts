import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getButton, getSheetButton, pressButton } from './buttons';
import { chooseMessageAction, getComposer } from './chat';
import { getServiceUrl } from './serviceUrls';

export async function createEventInForm(page: Page, title: string): Promise<void> {
  await pressButton(page, 'New event');
  await page.getByLabel('Title').fill(title);
  await pressButton(page, 'Create');
}

export async function editEventField(page: Page, label: string, text: string): Promise<void> {
  await pressButton(page, 'Edit event');
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Save');
}

export async function createFolderInPrompt(page: Page, name: string): Promise<void> {
  await pressButton(page, 'More options');
  await getSheetButton(page, 'New folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Create');
}

export async function editMessage(page: Page, text: string, newText: string): Promise<void> {
  await chooseMessageAction(page, text, 'Edit');
  await getComposer(page).fill(newText);
  await pressButton(page, 'Save');
}

/** Reconnects, waits until the server has refused the write with `label`, and opens its form again. */
export async function reopenRefusedWrite(app: AppDriver, label: string): Promise<void> {
  await app.navigate('waiting-to-send');
  await app.goOnline();
  await getButton(app.page, `Retry ${label}`).waitFor();
  await pressButton(app.page, new RegExp(`^${label}`));
  await getSheetButton(app.page, 'Edit and send again').click();
}

export async function refuseNextRequest(page: Page, method: string, path: string): Promise<void> {
  let isRefused = false;
  await page.route(`${getServiceUrl('api')}${path}`, (route) => {
    if (isRefused || route.request().method() !== method) return route.fallback();
    isRefused = true;
    return route.fulfill({ status: 409, json: { code: 'project_closed', message: 'This project is closed.' } });
  });
}
