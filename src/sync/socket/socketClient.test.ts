import { focusManager, onlineManager } from '@tanstack/react-query';

import { advanceTime } from '@tests/async';
import { installFakeServer } from '@tests/fakeServer';
import { startSyncModules } from '@tests/syncModules';

import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './connection';

const FIRST_RETRY_DELAY_MS = 1_000;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

async function startSocketClient() {
  const server = installFakeServer();
  const { socket, context } = await startSyncModules();
  await advanceTime();
  return { server, socket, context, getServerSocket: () => server.sockets.at(-1)! };
}

test('passes an event to the subscribers of its type only', async () => {
  const { server, socket } = await startSocketClient();
  const handleChange = jest.fn();
  socket.subscribe('records.changed', handleChange);

  server.emit('notification.new', { type: 'report' });
  server.emit('records.changed', { resource: 'reports' });

  expect(handleChange.mock.calls).toEqual([[{ resource: 'reports' }]]);
});

test('a subscriber that throws does not keep the event from the next one', async () => {
  const { server, socket } = await startSocketClient();
  const handleResync = jest.fn();
  socket.subscribe('resync', () => {
    throw new Error('Subscriber failure');
  });
  socket.subscribe('resync', handleResync);

  server.emit('resync');

  expect(handleResync).toHaveBeenCalledTimes(1);
});

test('fires resync after a reconnect', async () => {
  const { socket, getServerSocket } = await startSocketClient();
  const handleResync = jest.fn();
  socket.subscribe('resync', handleResync);

  getServerSocket().dropConnection();
  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(handleResync).toHaveBeenCalledTimes(1);
});

test('backs off while the server refuses connections', async () => {
  const { server, getServerSocket } = await startSocketClient();
  server.acceptsSockets = false;

  getServerSocket().dropConnection();
  await advanceTime(31_000);

  // With any jitter, delays of at most 1, 2, 4, 8 and 16 seconds fit, and a sixth does not.
  expect(server.sockets).toHaveLength(1 + 5);
});

test('keeps a connection that answers pings', async () => {
  const { server } = await startSocketClient();

  await advanceTime(5 * HEARTBEAT_INTERVAL_MS);

  expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([true]);
});

test('replaces a connection that does not answer a ping', async () => {
  const { server, getServerSocket } = await startSocketClient();
  getServerSocket().answersPings = false;

  await advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test.each([
  ['in the background', (isAvailable: boolean) => focusManager.setFocused(isAvailable)],
  ['offline', (isAvailable: boolean) => onlineManager.setOnline(isAvailable)],
])('is closed while %s and reconnects without delay afterwards', async (_, setAvailable) => {
  const { server } = await startSocketClient();

  setAvailable(false);
  await advanceTime(60_000);
  setAvailable(true);
  await advanceTime();

  expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test('reports close code 4401 with its reason instead of reconnecting', async () => {
  const { server, context, getServerSocket } = await startSocketClient();

  getServerSocket().dropConnection(4401, 'session_expired');
  await advanceTime(60_000);

  expect(context.reportUnauthorized).toHaveBeenCalledWith('session_expired');
  expect(server.sockets).toHaveLength(1);
});

test('send returns false while disconnected', async () => {
  const { socket, getServerSocket } = await startSocketClient();

  getServerSocket().dropConnection();

  expect(socket.send('ping', {})).toBe(false);
});
