import type { Page } from '@playwright/test';

import { getSheetButton, pressButton } from './buttons';
import { chooseMessageAction, getComposer } from './chat';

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
