import type { Page } from '@playwright/test';

import { changePassword, createMember, listDevices, revokeDevice } from '@/api/generated';

import { expect, test, type TestMember, type TestOrganization } from './fixtures';
import { getSheetButton, pressButton } from './support/buttons';
import { submitSignInForm } from './support/signInForm';

async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function revokeMemberDevice({ admin }: TestOrganization, member: TestMember, state: 'pending' | 'approved') {
  const { data } = await listDevices({ client: admin.client });
  const device = data.items.find((item) => item.memberId === member.id && item.state === state);
  await revokeDevice({ client: admin.client, path: { id: device!.id } });
}

test('a member corrects a wrong password and stays signed in after an offline restart', async ({
  organization: { admin },
  openSignedOutApp,
}) => {
  const app = await openSignedOutApp({ deviceId: admin.deviceId });

  await submitSignInForm(app.page, { ...admin, password: 'mistyped' });
  await expect(app.page.getByText('The company code, ID or password is incorrect.')).toBeVisible();
  await submitSignInForm(app.page, admin);
  await expectHome(app.page);
  await app.goOffline();
  await app.restart();

  await expectHome(app.page);
});

test('signing in after signing out from More opens Home', async ({ organization: { admin }, openApp }) => {
  const { page } = await openApp(admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Sign out');
  await getSheetButton(page, 'Sign out').click();

  await submitSignInForm(page, admin);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an unknown device waits until an admin approves it, then reaches Home', async ({
  organization,
  openSignedOutApp,
  openApp,
}) => {
  const member = await organization.createMember('Leo Rossi');
  const { page } = await openSignedOutApp();
  await submitSignInForm(page, member);
  await expect(page.getByRole('heading', { name: 'Pending device approval' })).toBeVisible();

  const adminApp = await openApp(organization.admin);
  await adminApp.page.getByText('Leo Rossi needs a device approved').click();
  await adminApp.page.getByRole('button', { name: /^Approve/ }).click();

  await expectHome(page);
});

test('a declined device says so and can ask again', async ({ organization, openSignedOutApp }) => {
  const member = await organization.createMember('Leo Rossi');
  const { page } = await openSignedOutApp();
  await submitSignInForm(page, member);
  const pendingHeading = page.getByRole('heading', { name: 'Pending device approval' });
  await expect(pendingHeading).toBeVisible();

  await revokeMemberDevice(organization, member, 'pending');
  await expect(page.getByRole('heading', { name: 'This device wasn’t approved' })).toBeVisible();
  await page.getByRole('button', { name: 'Ask again' }).click();

  await expect(pendingHeading).toBeVisible();
});

test('revoking a device with the app open signs out and erases its data', async ({ organization, openApp }) => {
  const member = await organization.createMember('Leo Rossi');
  const { page } = await openApp(member);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(`member/${member.id}/`);

  await revokeMemberDevice(organization, member, 'approved');

  await expect(page.getByText('This phone’s access was removed')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${member.id}|Leo Rossi|sessionToken`));
});

test('a session that a password change ended continues with the new password', async ({
  organization: { admin },
  openApp,
}) => {
  const { page } = await openApp(admin);

  await changePassword({
    client: admin.client,
    body: { currentPassword: admin.password, newPassword: 'changed-elsewhere' },
  });
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill('changed-elsewhere');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expectHome(page);
});

test('a new member replaces the temporary password before reaching Home', async ({
  organization,
  openSignedOutApp,
}) => {
  const login = { loginId: 'ana', password: 'temporary-password' };
  await createMember({ client: organization.admin.client, body: { ...login, name: 'Ana Silva' } });
  const { page } = await openSignedOutApp();
  await submitSignInForm(page, { ...login, companyCode: organization.companyCode });

  await page.getByLabel('Temporary password').fill(login.password);
  await page.getByLabel('New password', { exact: true }).fill('chosen-by-ana');
  await page.getByLabel('Repeat new password').fill('chosen-by-ana');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expectHome(page);
});
