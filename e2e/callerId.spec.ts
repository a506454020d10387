import type { Page } from '@playwright/test';

import { setProfilePhones } from '@/api/generated';

import { expect, test } from './fixtures';

/** Reads what the browser's stand-in for the native module has stored. */
async function readStoredCallers(page: Page) {
  const json = await page.evaluate(() => localStorage.getItem('callerId.directory'));
  return json && JSON.parse(json).callers;
}

test("a colleague's new number reaches the pop-up's directory", async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim', { title: 'Team lead' });
  const { page } = await openApp(await organization.createMember('Jun Park'), { route: 'more' });
  await page.getByRole('button', { name: 'Incoming-call pop-up' }).click();
  await page.getByRole('switch', { name: 'Show who is calling' }).click();
  await expect.poll(() => readStoredCallers(page)).toEqual([]);

  await setProfilePhones({ client: mina.client, body: { phones: ['(202) 555-0143'] } });

  await expect
    .poll(() => readStoredCallers(page))
    .toMatchObject([
      { name: 'Mina Kim', title: 'Team lead', matchKeys: ['+12025550143', '2025550143', '12025550143'] },
    ]);
});
