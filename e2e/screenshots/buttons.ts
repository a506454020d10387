import type { Locator, Page } from '@playwright/test';

import { waitUntilSettled } from './capture';

export type ButtonName = string | RegExp;

/** Returns the open sheet, or the page when no sheet is open. */
async function getButtonScope(page: Page): Promise<Locator | Page> {
  await waitUntilSettled(page, 'loaded');
  const sheet = page.getByRole('dialog').last();
  return (await sheet.isVisible()) ? sheet : page;
}

/** Presses the buttons in order and returns their indexes, which identify them in any language. */
export async function pressButtonsByName(page: Page, names: ButtonName[]): Promise<number[]> {
  const indexes: number[] = [];
  for (const name of names) {
    const scope = await getButtonScope(page);
    const button = scope.getByRole('button', { name, exact: true }).first();
    const element = await button.elementHandle();
    const buttons = scope.getByRole('button');
    indexes.push(await buttons.evaluateAll((all, target) => all.findIndex((one) => one === target), element));
    await button.click();
  }
  return indexes;
}

export async function pressButtonsByIndex(page: Page, indexes: number[]): Promise<void> {
  for (const index of indexes) await (await getButtonScope(page)).getByRole('button').nth(index).click();
}

/** Taps the backdrop of each open sheet. */
export async function dismissSheet(page: Page): Promise<void> {
  for (const sheet of (await page.getByRole('dialog').all()).reverse()) {
    await page.mouse.click(1, 1);
    await sheet.waitFor({ state: 'hidden' });
  }
}
