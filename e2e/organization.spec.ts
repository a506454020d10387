import { createDepartment } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';

test('the chart leads to a member card after an offline restart', async ({ organization, openApp }) => {
  const { data: department } = await createDepartment({ client: organization.admin.client, body: { name: 'Sales' } });
  await organization.createMember('Mina Kim', { deptId: department.id, phones: ['2025550142'] });
  const app = await openApp(organization.admin, { route: 'organization' });
  await expect(app.page.getByRole('button', { name: 'Sales, 1 member' })).toBeVisible();
  await app.goOffline();
  await app.restart();

  await app.page.getByRole('tab', { name: 'Organization' }).click();
  await app.page.getByRole('button', { name: 'Sales, 1 member' }).click();
  await pressButton(app.page, 'Mina Kim');

  await expect(app.page.getByText('+1 202-555-0142')).toBeVisible();
});

test('a member finds a colleague by phone number and starts a chat', async ({ organization, openApp }) => {
  await organization.createMember('Mina Kim', { phones: ['+12025550142'] });
  const { page } = await openApp(organization.admin, { route: 'organization' });

  await page.getByRole('searchbox').fill('(202) 555 0142');
  await expect(page.getByRole('button', { name: 'Ada Admin' })).toBeHidden();
  await pressButton(page, 'Mina Kim');
  await page.getByRole('button', { name: 'Chat' }).click();

  await expect(page.getByPlaceholder('Message')).toBeVisible();
});

test('refusing the contacts permission shows an explanation with a Settings link', async ({
  organization,
  openApp,
}) => {
  await organization.createMember('Mina Kim');
  const { page } = await openApp(organization.admin, { route: 'organization' });
  await page.getByRole('searchbox').fill('Mina');
  await pressButton(page, 'Mina Kim');
  page.once('dialog', (dialog) => dialog.dismiss());

  await pressButton(page, 'Save to contacts');

  const explanation = page.getByRole('dialog', { name: 'Contacts access is off' });
  await expect(explanation.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
