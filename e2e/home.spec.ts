import { countUnreadNotifications, createComment, getNotificationSettings } from '@/api/generated';

import { expect, test, type TestMember } from './fixtures';
import { requestDevice } from './support/devices';
import { storeReport } from './support/reports';

function sendReport(author: TestMember, recipient: TestMember, title: string) {
  return storeReport({ author, manager: recipient }, { type: 'adhoc', title, body: '<p>Details</p>' });
}

test('a notification appears live and opens its source', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin);
  await expect(page.getByText('Bring your team in')).toBeVisible();

  await requestDevice(await organization.createMember('Leo Rossi'), 'Galaxy S25');
  await expect(page.getByRole('tab', { name: 'Home, 1 new' })).toBeVisible();
  await page.getByRole('button', { name: 'Leo Rossi needs a device approved' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home', exact: true })).toBeVisible();
});

test('the filters narrow the list to mentions or to one type', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const report = await sendReport(mina, organization.admin, 'Carrier rates');
  await createComment({
    client: mina.client,
    body: { targetType: 'report', targetId: report.id, text: '@Ada please check' },
  });
  const { page } = await openApp(organization.admin);
  const previews = page.getByText(/^(Carrier rates|@Ada please check)$/);

  await page.getByRole('tab', { name: 'Mentions' }).click();
  await expect(previews).toHaveText(['@Ada please check']);

  await page.getByRole('button', { name: 'Type' }).click();
  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(previews).toHaveText(['Carrier rates']);
});

test('marking all as read offline shows at once and reaches the server later', async ({ organization, openApp }) => {
  const { admin } = organization;
  await sendReport(await organization.createMember('Mina Kim'), admin, 'Carrier rates');
  const app = await openApp(admin);
  const unreadDots = app.page.getByRole('img', { name: 'Unread' });
  const markAllButton = app.page.getByRole('button', { name: 'Mark all as read' });
  await expect(markAllButton).toBeVisible();
  await expect(unreadDots).toHaveCount(1);

  await app.goOffline();
  await markAllButton.click();
  await expect(unreadDots).toHaveCount(0);
  await expect(app.page.getByRole('tab', { name: 'Home', exact: true })).toBeVisible();

  await app.goOnline();
  await expect.poll(async () => (await countUnreadNotifications({ client: admin.client })).data.count).toBe(0);
});

test('tapping a system notification opens its source', async ({ organization, openApp }) => {
  const app = await openApp(organization.admin);
  // Playwright cannot click a system notification, so this stand-in clicks itself.
  await app.page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor() { setTimeout(() => this.onclick()); }
  }`);
  const firstPoll = app.page.waitForResponse('**/notifications/alerts');
  await app.restart();
  await firstPoll;
  await expect(app.page.getByText('Bring your team in')).toBeVisible();

  await requestDevice(await organization.createMember('Leo Rossi'), 'Galaxy S25');

  await expect(app.page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
});

test('notification settings are saved on the server', async ({ organization: { admin }, openApp }) => {
  const { page } = await openApp(admin, { route: 'settings/notifications', timezoneId: 'Asia/Seoul' });

  await page.getByRole('switch', { name: 'Chat' }).click();
  await page.getByRole('switch', { name: 'Email me what I miss' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'From' }).click();
  await page.getByLabel('Time', { exact: true }).fill('21:30');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await getNotificationSettings({ client: admin.client })).data)
    .toMatchObject({
      mutedTypes: ['chat'],
      emailEnabled: false,
      quietHoursEnabled: true,
      quietStart: '21:30',
      timeZone: 'Asia/Seoul',
    });
});
