import { expect, test } from './fixtures';
import { requestDevice } from './support/devices';
import { createApiSession } from './support/members';

test('choosing Korean also translates the notifications that are already listed', async ({ organization, openApp }) => {
  await requestDevice(await organization.createMember('Leo Rossi'), 'Galaxy S25');
  const { page } = await openApp(organization.admin);
  await expect(page.getByText('Leo Rossi needs a device approved')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.getByRole('tab', { name: '홈' }).click();

  await expect(page.getByText('Leo Rossi 님이 기기 승인을 요청')).toBeVisible();
});

test('the dark appearance outlasts a restart', async ({ organization, openApp }) => {
  const app = await openApp(organization.admin, { route: 'more' });
  await app.page.getByRole('button', { name: 'Appearance' }).click();
  await app.page.getByRole('radio', { name: 'Dark' }).click();

  await app.restart();

  await expect(app.page.getByRole('heading', { name: 'Home' })).toHaveCSS('color', 'rgb(249, 250, 251)');
});

test('a member who is not an admin has no admin section', async ({ organization, openApp }) => {
  const { page } = await openApp(await organization.createMember('Jun Park'), { route: 'more' });

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeHidden();
});

test('a new profile photo appears on the card that a colleague has open', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const colleagueApp = await openApp(organization.admin, { route: `members/${jun.id}` });
  const { page } = await openApp(jun, { route: 'profile' });

  await page.getByRole('button', { name: 'Change profile photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Use this photo' }).click();

  const photo = colleagueApp.page.locator('img').last();
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a member corrects an invalid phone number and sees it formatted', async ({ organization, openApp }) => {
  const { page } = await openApp(await organization.createMember('Jun Park'), { route: 'profile' });
  await page.getByRole('button', { name: 'Add a phone number' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('555');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('“555” isn’t a valid phone number');

  await page.getByRole('textbox', { name: 'Phone' }).fill('2025550143');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('+1 202-555-0143')).toBeVisible();
});

test('a member changes their password', async ({ organization: { admin }, openApp }) => {
  const { page } = await openApp(admin, { route: 'profile/password' });

  await page.getByLabel('Current password').fill(admin.password);
  await page.getByLabel('New password', { exact: true }).fill('my own password');
  await page.getByLabel('Repeat new password').fill('my own password');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(createApiSession({ ...admin, password: 'my own password' })).resolves.toHaveProperty('id');
});

test('a member revokes a device that they do not recognize', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  await requestDevice(jun, 'Galaxy S25');
  const { page } = await openApp(jun, { route: 'profile/devices' });

  await page.getByRole('button', { name: 'Revoke Galaxy S25' }).click();
  await page.getByRole('button', { name: 'Revoke access' }).click();

  await expect(page.getByRole('heading', { name: 'Declined or revoked' })).toBeVisible();
});
