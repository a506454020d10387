import { advanceTime } from '@tests/async';
import { buildMessage, OWN_ID, ROOM_ID } from '@tests/chat';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';

import type { AttachmentView } from '@/api/generated';
import { buildMessageContent } from '@/lib/chat/message';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './deliverMessage';

const SEND_ROUTE = 'POST /rooms/:id/messages';

let app: SignedInApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  app.server.on(SEND_ROUTE, ({ body }) => buildMessage(1, { id: body.id as string, senderId: OWN_ID }));
  await advanceTime();
});
afterEach(() => jest.useRealTimers());

const enqueueText = (text: string, attachments: AttachmentView[] = []) =>
  app.account.chat.outbox.enqueueMessage(ROOM_ID, buildMessageContent({ text, attachments }));
const getMessages = () => app.account.chat.outbox.store.getState().messages;
const getStates = () => getMessages().map(({ state }) => state);
const getSentFrames = () =>
  app.server.sockets
    .flatMap(({ sentEvents }) => sentEvents)
    .filter(({ type }) => type === 'message.send')
    .map(({ data }) => data as { id: string; text: string });
const getSentTexts = () => getSentFrames().map(({ text }) => text);

test('a message waits for the acknowledgement of the one before it', async () => {
  await enqueueText('First');
  await enqueueText('Second');
  expect(getSentTexts()).toEqual(['First']);

  app.server.emit('message.new', buildMessage(1, { id: getSentFrames()[0]?.id, senderId: OWN_ID }));
  await advanceTime();

  expect(getSentTexts()).toEqual(['First', 'Second']);
});

test('an unanswered frame is repeated through HTTP with the same id', async () => {
  await enqueueText('Hello');

  await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(app.server.getRequests(SEND_ROUTE).map(({ body }) => body.id)).toEqual([getSentFrames()[0]?.id]);
  expect(getStates()).toEqual(['acknowledged']);
});

test('a failed message stays failed after a reconnect and a restart', async () => {
  setOnline(false);
  await enqueueText('Hello');

  setOnline(true);
  app = await restartEngine(app);
  await advanceTime(60_000);

  expect(getStates()).toEqual(['failed']);
  expect(getSentFrames()).toEqual([]);
});

test('a failed message counts as unsent at sign-out', async () => {
  setOnline(false);

  await enqueueText('Hello');

  expect(app.account.countUnsent()).toBe(1);
});

test('a refused message keeps its text and the server’s reason', async () => {
  app.server.on(SEND_ROUTE, () => refuse(409, 'room_read_only'));
  await enqueueText('Hello');

  app.server.emit('error', { code: 'room_read_only', id: getSentFrames()[0]?.id });
  await advanceTime();

  expect(getMessages()).toMatchObject([{ state: 'failed', text: 'Hello', refusal: 'Message for room_read_only' }]);
});

test('a message that waits for an upload does not block text', async () => {
  jest.spyOn(app.account.uploads, 'getStatus').mockImplementation((fileIds) => (fileIds.length ? 'pending' : 'ready'));

  await enqueueText('With a video', [{ id: 'file-1', kind: 'video' } as AttachmentView]);
  await enqueueText('Text only');

  expect(getSentTexts()).toEqual(['Text only']);
});

test('a discarded message does not return after a restart', async () => {
  setOnline(false);
  await enqueueText('Hello');

  getMessages().forEach(({ id }) => app.account.chat.outbox.discardMessage(id));
  app = await restartEngine(app);

  expect(getMessages()).toEqual([]);
});

test('an unanswered frame is not repeated after the session ends', async () => {
  await enqueueText('Hello');

  app.account.stop();
  await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(app.server.getRequests(SEND_ROUTE)).toEqual([]);
  expect(getStates()).toEqual(['failed']);
});
