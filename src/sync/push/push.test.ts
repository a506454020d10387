import { waitFor } from '@testing-library/react-native';
import { restartEngine, setForeground, startSignedInEngine, type TestApp } from '@tests/engine';
import { createFakeAdapters } from '@tests/fakeAdapters';
import { createFakePermissionsAdapter } from '@tests/fakeCapture';
import { installFakeServer } from '@tests/fakeServer';

import { createScriptedPushService } from '../../../dev/platform/push';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Seoul' }],
}));

const SOURCE = { sourceType: 'report', sourceId: 'report-1', parentId: null };
const MESSAGE = { id: 'notification-1', title: 'Mina Kim sent a report', body: 'Dock 3', source: SOURCE };

const getShownTitles = ({ platform }: TestApp) =>
  jest.mocked(platform.notificationTray.showMessage).mock.calls.map(([{ title }]) => title);

afterEach(() => setForeground(true));

describe('display', () => {
  test.each([
    ['granted', [MESSAGE.title]],
    ['denied', []],
  ] as const)('with the permission %s shows %j', async (notifications, expectedTitles) => {
    const pushService = createScriptedPushService();
    const permissions = createFakePermissionsAdapter();
    permissions.states.notifications = notifications;
    const app = await startSignedInEngine({ platform: createFakeAdapters({ pushService, permissions }) });

    await pushService.emitMessages(MESSAGE);

    expect(getShownTitles(app)).toEqual(expectedTitles);
  });

  test('signing out clears the notification tray', async () => {
    const { engine, platform } = await startSignedInEngine();

    await engine.signOut();

    expect(platform.notificationTray.dismissAllMessages).toHaveBeenCalled();
  });
});

describe('server push service', () => {
  /** The fake route uses the number of `titles` that it has delivered as its cursor. */
  async function startWithAlerts(titles: string[]) {
    const server = installFakeServer();
    server.on('PATCH /notifications/settings', () => null);
    server.on('GET /notifications/alerts', ({ query }) => ({
      items: titles
        .slice(Number(query.since ?? titles.length))
        .map((title) => ({ id: title, title, preview: '', ...SOURCE })),
      until: String(titles.length),
    }));
    const permissions = createFakePermissionsAdapter();
    permissions.states.notifications = 'granted';
    const app = await startSignedInEngine({
      server,
      platform: createFakeAdapters({ pushService: undefined, permissions }),
    });
    await app.account.flush();
    return app;
  }

  test('shows an alert once when several socket events announce it', async () => {
    const titles = ['before sign-in'];
    const app = await startWithAlerts(titles);

    titles.push('new');
    app.server.emit('notification.new', SOURCE);
    app.server.emit('notification.new', SOURCE);
    await app.account.flush();

    expect(getShownTitles(app)).toEqual(['new']);
  });

  test('a background run shows what arrived while the app was closed', async () => {
    const titles: string[] = [];
    const app = await startWithAlerts(titles);
    setForeground(false);

    titles.push('missed');
    await app.account.flush();

    expect(getShownTitles(app)).toEqual(['missed']);
  });

  test('opening the app shows no banner for what Home already lists', async () => {
    const titles: string[] = [];
    const app = await startWithAlerts(titles);
    titles.push('missed');
    await app.account.flush();

    titles.push('new');
    app.server.emit('notification.new', SOURCE);

    await waitFor(() => expect(getShownTitles(app)).toEqual(['new']));
  });

  test('reports an unchanged language and time zone once', async () => {
    const { server, account } = await restartEngine(await startWithAlerts([]));

    await account.flush();

    expect(server.getRequests('PATCH /notifications/settings').map(({ body }) => body)).toEqual([
      { language: 'en', timeZone: 'Asia/Seoul' },
    ]);
  });
});
