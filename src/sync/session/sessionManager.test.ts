import AsyncStorage from '@react-native-async-storage/async-storage';

import { listNotifications } from '@/api/generated';
import { listNotificationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useSessionStore } from '@/stores/session';
import { advanceTime, createDeferred } from '@tests/async';
import { buildCreateWrite } from '@tests/commentWrites';
import {
  acceptSignIn,
  CREDENTIALS,
  requireAccount,
  restartEngine,
  setOnline,
  type SignedInApp,
  startEngine,
  startSignedInEngine,
} from '@tests/engine';
import { NO_RESPONSE, refuse } from '@tests/fakeServer';
import { buildProfile } from '@tests/profile';
import { readStoredText } from '@tests/storage';

const getSession = () => useSessionStore.getState();

beforeEach(() => {
  jest.useFakeTimers();
});

/** Queues a comment whose request ends the session with `code`. */
async function endSessionDuringWrite({ server, account }: SignedInApp, code: string) {
  server.on('POST /comments', () => refuse(401, code));
  await account.writeQueue.enqueueWrite(buildCreateWrite('a', 'Private text'));
  await advanceTime();
  server.on('POST /comments', () => ({}));
}

describe('sign-in', () => {
  test('sends the device identity', async () => {
    const { server } = await startSignedInEngine();

    expect(server.getRequests('POST /auth/sign-in')[0]?.body).toMatchObject({
      deviceId: 'device-1',
      platform: 'ios',
      deviceName: 'iPhone 16',
    });
  });

  test('adds the token and the language to generated calls', async () => {
    const { server } = await startSignedInEngine();
    server.on('GET /notifications', () => ({ items: [] }));

    await listNotifications();

    expect(server.getRequests('GET /notifications').at(-1)?.headers).toMatchObject({
      Authorization: 'Bearer token-1',
      'Accept-Language': 'en',
    });
  });

  test('keeps the token and the password out of AsyncStorage', async () => {
    await startSignedInEngine();
    await advanceTime(1_000);

    expect(await readStoredText()).not.toMatch(/token-1|password-1/);
  });

  test('opens no socket until a required password change is done', async () => {
    const { server } = await startSignedInEngine({ profile: { ...buildProfile(), mustChangePassword: true } });

    expect(getSession().status).toBe('passwordChangeRequired');
    expect(server.sockets).toEqual([]);
  });
});

describe('launch', () => {
  test('restores the session without a connection', async () => {
    const app = await startSignedInEngine();
    setOnline(false);

    await restartEngine(app);

    expect(getSession()).toMatchObject({ status: 'signedIn', profile: buildProfile() });
  });

  test('deletes a token that outlived a reinstall', async () => {
    const app = await startSignedInEngine();
    await AsyncStorage.clear();

    await startEngine(app);

    expect(getSession().status).toBe('signedOut');
    expect(await app.platform.secureStorage.getItem('crewday.sessionToken')).toBeNull();
  });

  test('finishes an erase that was interrupted', async () => {
    const app = await startSignedInEngine();
    await app.account.values.setValue('search', 'Private text');
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Interrupted'));
    await expect(app.engine.signOut()).rejects.toThrow('Interrupted');

    await startEngine(app);

    expect(getSession().status).toBe('signedOut');
    expect(await readStoredText()).not.toContain('Private text');
  });

  test('the background task sends a write that is waiting to be retried', async () => {
    const { server, account, platform } = await startSignedInEngine();
    server.on('POST /comments', jest.fn().mockReturnValueOnce(NO_RESPONSE).mockReturnValue({}));
    await advanceTime();
    await account.writeQueue.enqueueWrite(buildCreateWrite('a'));
    await advanceTime();
    expect(account.countUnsent()).toBe(1);

    const [runTask] = jest.mocked(platform.backgroundTask.registerTask).mock.calls[0]!;
    await runTask();

    expect(account.countUnsent()).toBe(0);
  });
});

describe('revocation', () => {
  test.each(['device_revoked', 'member_disabled'])('401 %s erases the data and gives the reason', async (code) => {
    const app = await startSignedInEngine();

    await endSessionDuringWrite(app, code);

    expect(getSession()).toMatchObject({ status: 'signedOut', signOutReason: code, profile: null });
    expect(await readStoredText()).not.toMatch(/Private text|Jun Park/);
    expect(await app.platform.secureStorage.getItem('crewday.sessionToken')).toBeNull();
  });

  test('the device.revoked event signs out', async () => {
    const { server } = await startSignedInEngine();

    server.emit('device.revoked', { code: 'device_revoked' });
    await advanceTime();

    expect(getSession()).toMatchObject({ status: 'signedOut', signOutReason: 'device_revoked' });
  });

  test('several 401s at once cause one sign-out', async () => {
    const { server } = await startSignedInEngine();
    server.on('GET /notifications', () => refuse(401, 'device_revoked'));
    const handleChange = jest.fn();
    const unsubscribe = useSessionStore.subscribe(handleChange);

    await Promise.allSettled([listNotifications(), listNotifications(), listNotifications()]);
    await advanceTime();
    unsubscribe();

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  test('an expired session learns of its revocation at the next launch', async () => {
    const app = await startSignedInEngine();
    await endSessionDuringWrite(app, 'session_expired');
    app.server.on('GET /me', () => refuse(401, 'device_revoked'));

    await startEngine(app);
    await advanceTime();

    expect(await readStoredText()).not.toContain('Private text');
  });
});

describe('expiry', () => {
  test('stops retries and reconnection', async () => {
    const app = await startSignedInEngine();

    await endSessionDuringWrite(app, 'session_expired');
    await advanceTime(600_000);

    expect(getSession().status).toBe('expired');
    expect(app.server.getRequests('POST /comments')).toHaveLength(1);
    expect(app.server.sockets.map(({ isOpen }) => isOpen)).toEqual([false]);
  });

  test('still asks for the password after a restart without a connection', async () => {
    const app = await startSignedInEngine();
    await endSessionDuringWrite(app, 'session_expired');
    setOnline(false);

    await restartEngine(app);

    expect(getSession().status).toBe('expired');
  });

  test('sends the kept queue with the new token after the same member signs in', async () => {
    const app = await startSignedInEngine();
    await endSessionDuringWrite(app, 'session_expired');

    acceptSignIn(app.server, buildProfile(), 'token-2');
    await app.engine.signIn(CREDENTIALS);
    await advanceTime();

    expect(app.server.getRequests('POST /comments').at(-1)?.headers.Authorization).toBe('Bearer token-2');
  });

  test('a late 401 for the old token does not end the new session', async () => {
    const app = await startSignedInEngine();
    await endSessionDuringWrite(app, 'session_expired');
    await app.engine.signIn(CREDENTIALS);

    app.account.reportUnauthorized('session_expired');
    await advanceTime();

    expect(getSession().status).toBe('signedIn');
  });
});

describe('another member', () => {
  async function switchMember(app: SignedInApp) {
    await app.engine.signOut();
    acceptSignIn(app.server, buildProfile({ id: 'member-2', name: 'Mina Kim' }), 'token-2');
    await app.engine.signIn({ ...CREDENTIALS, loginId: 'mina' });
    return requireAccount(app);
  }

  test("the previous member's late response reaches neither state nor storage", async () => {
    const app = await startSignedInEngine();
    const response = createDeferred<object>();
    app.server.on('GET /notifications', ({ headers }) =>
      headers.Authorization === 'Bearer token-1' ? response.promise : { items: [] },
    );
    void app.account.queryClient.prefetchQuery(listNotificationsOptions());
    await advanceTime();

    const { account } = await switchMember(app);
    response.resolve({ items: [{ title: 'Private text' }] });
    await advanceTime(1_000);

    expect(account.queryClient.getQueryData(listNotificationsOptions().queryKey)).toBeUndefined();
    expect(await readStoredText()).not.toContain('Private text');
  });

  test("the previous member's queue never uses the new token", async () => {
    const app = await startSignedInEngine();
    app.server.on('POST /comments', () => NO_RESPONSE);
    await app.account.writeQueue.enqueueWrite(buildCreateWrite('a'));

    await switchMember(app);
    await advanceTime(600_000);

    const tokens = app.server.getRequests('POST /comments').map(({ headers }) => headers.Authorization);
    expect(new Set(tokens)).toEqual(new Set(['Bearer token-1']));
  });
});

test('signing out without a connection erases the data', async () => {
  const { engine, account } = await startSignedInEngine();
  setOnline(false);
  await account.writeQueue.enqueueWrite(buildCreateWrite('a', 'Private text'));

  await engine.signOut();

  expect(await readStoredText()).not.toContain('Private text');
});

test('the profile follows the server', async () => {
  const { server } = await startSignedInEngine();
  await advanceTime();
  server.on('GET /me', () => buildProfile({ role: 'admin' }));

  server.emit('records.changed', { resource: 'organization' });
  await advanceTime(1_000);

  expect(getSession().profile?.member.role).toBe('admin');
});
