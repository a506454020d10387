import { createApproval, createEvent, createMail, createProject, createTask } from '@/api/generated';

import { type AppDriver, expect, test, type TestOrganization } from './fixtures';
import { createTestBoard, publishPost } from './support/boards';
import { createTestGroup, postText } from './support/chat';
import { recordReads, stallReads, waitUntilLoaded } from './support/reads';
import { createReportingTeam, storeReport } from './support/reports';
import { createReportDraft } from './support/uploads';

/** Socket events cause these requests at any time. */
const SOCKET_CATCH_UP_PATTERN = /\/(changes|alerts)\b/;

type Screen = { route: string; expectedText: string };

/** Creates a record in each feature, and returns the screens that show them to `jun`. */
async function createScreens(organization: TestOrganization) {
  const { jun, mina, roomId } = await createTestGroup(organization);
  const { client } = jun;
  const boardId = await createTestBoard(organization, 'general');
  const { data: project } = await createProject({ client, body: { name: 'Warehouse move' } });
  const body = '<p>See the details.</p>';
  const times = { start: '2036-03-03T09:00:00Z', end: '2036-03-03T10:00:00Z' };
  const [postId] = await Promise.all([
    publishPost(jun, boardId, { title: 'Lunch menu', body }),
    postText(jun, roomId, 'Truck 2 is late'),
    createReportDraft(client, mina.id),
    createTask({ client, body: { projectId: project.id, title: 'Order labels' } }),
    createEvent({ client, body: { layer: 'personal', title: 'Safety walk', ...times } }),
    createMail({ client: mina.client, body: { to: [jun.email], subject: 'Lease terms', body, isDraft: false } }),
    createApproval({
      client: mina.client,
      body: { formType: 'general', title: 'Weekend access', approverIds: [jun.id], state: 'inProgress' },
    }),
  ]);
  const screens: Screen[] = [
    { route: 'chat', expectedText: 'Shift leads' },
    { route: 'organization', expectedText: 'Ada Admin' },
    { route: `rooms/${roomId}`, expectedText: 'Truck 2 is late' },
    { route: 'reports', expectedText: 'Dock 3 leveler damage' },
    { route: 'approvals', expectedText: 'Weekend access' },
    { route: 'mail', expectedText: 'Lease terms' },
    { route: `projects/${project.id}`, expectedText: 'Order labels' },
    { route: 'calendar?date=2036-03-03', expectedText: 'Safety walk' },
    { route: `boards/${boardId}`, expectedText: 'Lunch menu' },
    { route: `posts/${postId}`, expectedText: 'See the details.' },
    { route: 'documents', expectedText: 'Company' },
  ];
  return { jun, screens };
}

async function openScreen(app: AppDriver, { route, expectedText }: Screen) {
  await app.page.evaluate(() => automation.resetNavigation());
  await app.navigate(route);
  const content = app.page.getByText(expectedText, { exact: true }).filter({ visible: true });
  await expect(content.first(), `route=${route}`).toBeVisible();
}

test('after a restart, screens show their content before any request finishes', async ({ organization, openApp }) => {
  const { jun, screens } = await createScreens(organization);
  const app = await openApp(jun);
  for (const screen of screens) {
    await openScreen(app, screen);
    await waitUntilLoaded(app.page);
  }

  await stallReads(app.page);
  await app.restart();
  await app.page.waitForFunction(() => automation.isNavigationReady());

  for (const screen of screens) await openScreen(app, screen);
});

/** Opens `screens` twice, and expects an empty cache and no responses to cause the same requests as answered ones. */
async function expectOneRoundTrip(app: AppDriver, screens: Screen[]) {
  await waitUntilLoaded(app.page);
  const answeredUrls = recordReads(app.page);
  for (const screen of screens) {
    await openScreen(app, screen);
    await waitUntilLoaded(app.page);
  }
  const expectedUrls = answeredUrls.filter((url) => !SOCKET_CATCH_UP_PATTERN.test(url));

  // `resetQueries` would refetch the queries of a screen that is still mounted.
  await app.page.evaluate(() => automation.resetNavigation());
  await expect(app.page.getByRole('heading', { name: 'More' })).toBeVisible();
  await stallReads(app.page);
  const stalledUrls = recordReads(app.page);
  await app.page.evaluate(() => automation.resetQueries());
  for (const { route } of screens) {
    await app.navigate(route);
    await app.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  }

  await expect.poll(() => expectedUrls.filter((url) => !stalledUrls.includes(url))).toEqual([]);
}

test('with an empty cache, screens send all their requests before any response', async ({ organization, openApp }) => {
  const { jun, screens } = await createScreens(organization);

  await expectOneRoundTrip(await openApp(jun), screens);
});

test('a task opened without its project loads in one round trip', async ({ organization: { admin }, openApp }) => {
  const { client } = admin;
  const { data: project } = await createProject({ client, body: { name: 'Warehouse move' } });
  const { data: task } = await createTask({ client, body: { projectId: project.id, title: 'Order labels' } });

  await expectOneRoundTrip(await openApp(admin), [{ route: `tasks/${task.id}`, expectedText: 'Order labels' }]);
});

test('received reports, their bodies and the team card load in one round trip', async ({ organization, openApp }) => {
  const team = await createReportingTeam(organization);
  const { title } = await storeReport(team);

  await expectOneRoundTrip(await openApp(team.manager), [{ route: 'reports?box=received', expectedText: title }]);
});

test('a launch reads only the stored queries of Home and the tab badges', async ({ organization, openApp }) => {
  const app = await openApp(await organization.createMember('Jun Park'), { route: 'mail' });
  const { page } = app;
  await waitUntilLoaded(page);
  const readKeys: string[] = [];
  await page.exposeFunction('recordStorageRead', (key: string) => readKeys.push(key));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      void Reflect.get(window, 'recordStorageRead')(key);
      return getItem.call(this, key);
    };
  });

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await waitUntilLoaded(page);

  const operationIds = readKeys.flatMap((key) => /(?<="_id":")\w+/.exec(key) ?? []);
  expect([...new Set(operationIds)].sort()).toEqual([
    'countUnreadNotifications',
    'getApprovalOverview',
    'getReportOverview',
    'listAssignedTasks',
    'listNotifications',
    'listRooms',
    'listUpcomingEvents',
    'profile',
  ]);
});
