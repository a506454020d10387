import { expect, test } from './fixtures';

test('the session survives a restart while offline', async ({ organization, openApp }) => {
  const app = await openApp(await organization.createMember('Jun Park'));

  await app.goOffline();
  await app.restart();

  await expect(app.page.getByRole('tab', { name: 'Work' })).toBeVisible();
});

test("the app opens in the phone's language", async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { locale: 'ko-KR' });

  await expect(page.getByRole('tab', { name: '업무' })).toBeVisible();
});

test('a link selects its tab', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'work' });

  await expect(page.getByRole('tab', { name: 'Work', selected: true })).toBeVisible();
});
