import { getAccount } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { requestDevice } from './support/devices';

test('an admin follows the badge to a pending device and approves it', async ({ organization, openApp }) => {
  await requestDevice(await organization.createMember('Leo Rossi'), 'Galaxy S25');
  const { page } = await openApp(organization.admin);

  await page.getByRole('tab', { name: 'More, 1 new' }).click();
  await page.getByRole('button', { name: /^Devices/ }).click();
  await pressButton(page, 'Approve');

  await expect(page.getByRole('heading', { name: 'Approved · 3' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeHidden();
});

test('an admin declines a pending device after confirming', async ({ organization, openApp }) => {
  await requestDevice(await organization.createMember('Leo Rossi'), 'Galaxy S25');
  const { page } = await openApp(organization.admin, { route: 'admin/devices' });

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('heading', { name: 'Declined or revoked · 1' })).toBeVisible();
});

test('an admin searches for a lost phone and revokes it', async ({ organization, openApp }) => {
  const leo = await organization.createMember('Leo Rossi');
  const { page } = await openApp(organization.admin, { route: 'admin/devices' });
  const optionButtons = page.getByRole('button', { name: 'Options for' });

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('rossi');
  await expect(optionButtons).toHaveCount(1);
  await optionButtons.click();
  await page.getByRole('button', { name: 'Revoke access' }).click();
  await pressButton(page, 'Revoke');

  await expect(page.getByText('Access revoked')).toBeVisible();
  await expect(getAccount({ client: leo.client })).rejects.toThrow('device_revoked');
});
