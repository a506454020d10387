import { waitFor } from '@testing-library/react-native';
import { createDeferred } from '@tests/async';
import { CALLER_DIRECTORY, startEngineWithCallerId, STORED_DIRECTORY } from '@tests/callerId';
import { restartEngine, setForeground } from '@tests/engine';
import { refuse } from '@tests/fakeServer';

import { i18n } from '@/i18n';

import { DIRECTORY_SUMMARY_KEY, POPUP_PREFERENCE_KEY } from './callerDirectory';

const ROUTE = 'GET /caller-directory';
const EMPTY_DIRECTORY = { ...CALLER_DIRECTORY, callers: [] };

async function startWithStoredDirectory() {
  const app = await startEngineWithCallerId();
  await app.account.values.setValue(POPUP_PREFERENCE_KEY, true);
  await waitFor(() => expect(app.account.values.store.getState()[DIRECTORY_SUMMARY_KEY]).toBeTruthy());
  return app;
}

afterEach(() => i18n.changeLanguage('en'));

test('nothing is downloaded while the pop-up is off', async () => {
  const { server, account } = await startEngineWithCallerId();
  setForeground(false);

  await account.flush();

  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('turning the pop-up on stores the document that the native module parses', async () => {
  const { callerId } = await startWithStoredDirectory();

  expect(callerId.state.directory).toEqual(STORED_DIRECTORY);
});

test('a change in the organization replaces the directory', async () => {
  const { server, callerId } = await startWithStoredDirectory();
  server.on(ROUTE, () => EMPTY_DIRECTORY);

  server.emit('records.changed', { resource: 'organization' });

  await waitFor(() => expect(callerId.state.directory?.callers).toEqual([]));
});

test('a language change translates the stored labels', async () => {
  const { callerId } = await startWithStoredDirectory();

  await i18n.changeLanguage('ko');

  await waitFor(() => expect(callerId.state.directory?.labels.close).toBe('닫기'));
});

test('a failed download after a restart keeps the directory', async () => {
  const app = await startWithStoredDirectory();
  const failedRequest = createDeferred();
  app.server.on(ROUTE, () => {
    failedRequest.resolve();
    return refuse(503, 'service_unavailable');
  });

  await restartEngine(app);
  await failedRequest.promise;

  expect(app.callerId.state.directory).toEqual(STORED_DIRECTORY);
});

test.each([
  { ageHours: 5, expectedCount: CALLER_DIRECTORY.callers.length },
  { ageHours: 7, expectedCount: 0 },
])('the background task refreshes only after 6 hours: ageHours=$ageHours', async ({ ageHours, expectedCount }) => {
  const { server, account, callerId } = await startWithStoredDirectory();
  setForeground(false);
  server.on(ROUTE, () => EMPTY_DIRECTORY);
  await account.values.setValue(DIRECTORY_SUMMARY_KEY, { fetchedAt: Date.now() - ageHours * 3_600_000 });

  await account.flush();

  expect(callerId.state.directory?.callers).toHaveLength(expectedCount);
});

test('turning the pop-up off deletes the directory', async () => {
  const { account, callerId } = await startWithStoredDirectory();

  await account.values.setValue(POPUP_PREFERENCE_KEY, false);

  await waitFor(() => expect(callerId.state.directory).toBeNull());
});

test('signing out deletes the directory', async () => {
  const { engine, callerId } = await startWithStoredDirectory();

  await engine.signOut();

  expect(callerId.state.directory).toBeNull();
});

test('revoking the device deletes the directory', async () => {
  const { server, callerId } = await startWithStoredDirectory();

  server.emit('device.revoked', { code: 'device_revoked' });

  await waitFor(() => expect(callerId.state.directory).toBeNull());
});
