import { expect, test } from './fixtures';
import { requestDevice } from './support/devices';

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
