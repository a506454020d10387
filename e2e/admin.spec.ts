import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createDepartment, getAccount, getDirectory } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { createApiSession } from './support/members';
import { chooseMemberFile } from './support/organization';
import { submitSignInForm } from './support/signInForm';

const TEMPORARY_PASSWORD_PATTERN = /\b[a-z2-9]{4}(-[a-z2-9]{4}){2,}\b/;
const PYTHON_PATH = path.join(__dirname, '../server/.venv/bin/python');
const PRINT_WORKBOOK = 'import sys, openpyxl; print(*openpyxl.load_workbook(open(sys.argv[1], "rb")).active.values)';

async function downloadFirstPassword(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save password list' }).click();
  const cells = execFileSync(PYTHON_PATH, ['-c', PRINT_WORKBOOK, await (await download).path()]);
  return TEMPORARY_PASSWORD_PATTERN.exec(cells.toString())?.[0] ?? '';
}

test('a new admin sets up the company, and an imported member signs in', async ({
  organization,
  openApp,
  openSignedOutApp,
}) => {
  test.slow();
  const { page } = await openApp(organization.admin, { route: 'more' });
  await page.getByRole('button', { name: 'Company settings' }).click();
  await page.getByRole('button', { name: 'Phone region' }).click();
  await page.getByRole('searchbox').fill('south k');
  await page.getByRole('radio', { name: 'South Korea' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Organization' }).click();
  await page.getByRole('button', { name: 'Import members' }).click();
  await chooseMemberFile(page, [
    '\ufeffStaff list',
    '',
    'LOGIN ID;Name;Department;Mobile',
    'mina;Mina Kim;Operations / Logistics;010-1234-5678',
    'leo;;Sales;',
  ]);
  await expect(page.getByText('Row 5 · leo')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 member' }).click();
  const password = await downloadFirstPassword(page);

  const { page: memberPage } = await openSignedOutApp();
  await submitSignInForm(memberPage, { companyCode: organization.companyCode, loginId: 'mina', password });
  await memberPage.getByLabel('Temporary password').fill(password);
  await memberPage.getByLabel('New password', { exact: true }).fill('my own password');
  await memberPage.getByLabel('Repeat new password').fill('my own password');
  await memberPage.keyboard.press('Enter');
  await memberPage.getByRole('tab', { name: 'Organization' }).click();

  await expect(memberPage.getByRole('button', { name: 'Logistics, 1 member' })).toBeVisible();
});

test('the passwords of an import outlast a lost response', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'admin/import' });
  await chooseMemberFile(page, ['Login ID,Name', 'mina,Mina Kim']);
  await page.route(
    '**/member-import',
    async (route) => {
      // Chromium does not expose a file body to the route.
      await route.fetch({ postData: 'Login ID,Name\r\nmina,Mina Kim' });
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Import 1 member' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('button', { name: 'Import 1 member' }).click();
  await expect(page.getByText('1 unchanged')).toBeVisible();

  const login = { ...organization.admin, loginId: 'mina', password: await downloadFirstPassword(page) };
  await expect(createApiSession(login)).resolves.toHaveProperty('id');
});

test('an added member signs in with the temporary password that the admin is shown', async ({
  organization,
  openApp,
}) => {
  const { page } = await openApp(organization.admin, { route: 'admin/members' });

  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mina Kim');
  await page.getByLabel('Login ID').fill('mina');
  await pressButton(page, 'Add');

  const password = await page.getByRole('dialog').getByText(TEMPORARY_PASSWORD_PATTERN).innerText();
  await expect(createApiSession({ ...organization.admin, loginId: 'mina', password })).resolves.toHaveProperty('id');
});

test('a login ID that is taken is refused beside its field', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const { page } = await openApp(organization.admin, { route: `admin/members/${mina.id}/edit` });

  await page.getByLabel('Login ID').fill('admin');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toHaveText('Another member already has this ID.');
});

test('an admin disables a member after confirming', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const { page } = await openApp(organization.admin, { route: `admin/members/${mina.id}` });

  await page.getByRole('button', { name: 'Disable account' }).click();
  await pressButton(page, 'Disable');

  await expect(page.getByRole('button', { name: 'Enable account' })).toBeVisible();
  await expect(getAccount({ client: mina.client })).rejects.toThrow('member_disabled');
});

test.describe('departments', () => {
  test.beforeEach(async ({ organization }) => {
    for (const name of ['Sales', 'Finance'])
      await createDepartment({ client: organization.admin.client, body: { name } });
  });

  test('an admin moves a department below another', async ({ organization, openApp }) => {
    const { page } = await openApp(organization.admin, { route: 'admin/departments' });

    await page.getByRole('button', { name: 'Finance' }).click();
    await page.getByRole('button', { name: 'Move to' }).click();
    await page.getByRole('radio', { name: 'Sales' }).click();

    await expect(page.getByText('Department moved')).toBeVisible();
    const { departments } = (await getDirectory({ client: organization.admin.client })).data;
    expect(departments.filter(({ parentId }) => parentId).map(({ name }) => name)).toEqual(['Finance']);
  });

  test('an admin reorders departments', async ({ organization, openApp }) => {
    const { page } = await openApp(organization.admin, { route: 'admin/departments' });

    await page.getByRole('button', { name: 'Reorder' }).click();
    await page.getByRole('button', { name: 'Move Finance up' }).click();

    await expect(page.getByRole('button', { name: 'Move Sales up' })).toBeEnabled();
  });
});
