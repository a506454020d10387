import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUpdateWrite } from '@tests/commentWrites';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { renderHookWithProviders, renderWithProviders } from '@tests/render';
import { getTransfers, MEGABYTE, queueFile } from '@tests/uploads';

import { buildMessageContent } from '@/lib/chat/message';
import { useUnsentGroups } from '@/services/unsentGroups';
import { useUpload } from '@/services/uploads';

import { WaitingToSendScreen } from './WaitingToSendScreen';

const ROOM = { type: 'room', id: 'room-1', title: 'Warehouse move' } as const;

let app: SignedInApp;

const pressButton = async (name: string | RegExp) => {
  const buttons = await screen.findAllByRole('button', { name });
  // A sheet is rendered after the screen that it covers.
  await act(async () => void fireEvent.press(buttons.at(-1)!));
};

const queueComment = () => app.account.writeQueue.enqueueWrite(buildUpdateWrite('comment-1', 'Good pace'));

beforeEach(async () => {
  app = await startSignedInEngine();
  renderWithProviders(<WaitingToSendScreen />, app);
});

test('an upload shows its progress under its owner', async () => {
  await act(() => queueFile(app, { owner: ROOM, size: 6 * MEGABYTE }));

  act(() => getTransfers(app)[0]!.onProgress(1, 4));

  expect(screen.getByText('Chat · Warehouse move')).toBeOnTheScreen();
  expect(screen.getByText('1.5 of 6 MB')).toBeOnTheScreen();
});

test('Retry sends an interrupted upload at once', async () => {
  await act(() => queueFile(app, { owner: ROOM }));
  await act(async () => getTransfers(app)[0]!.dropConnection());
  expect(screen.getByText('The connection was lost')).toBeOnTheScreen();

  await pressButton('Retry Photo');

  expect(getTransfers(app)).toHaveLength(2);
});

test('"Discard stopped" keeps the uploads that are still running', async () => {
  const owner = { type: 'folder', id: 'folder-1' } as const;
  await act(() => queueFile(app, { owner, name: 'Wrong.jpg' }));
  await act(() => queueFile(app, { owner, name: 'Right.jpg' }));

  await pressButton('Cancel upload of Wrong.jpg');
  await pressButton('Discard stopped');
  await pressButton('Discard');

  expect(Object.values(app.account.uploads.state.getState()).map(({ file }) => file.name)).toEqual(['Right.jpg']);
});

test("a refused write shows the server's message", async () => {
  app.server.on('PATCH /comments/:id', () => refuse(403, 'comment_not_author'));

  await act(queueComment);

  expect(await screen.findByText('Message for comment_not_author')).toBeOnTheScreen();
});

test('Retry sends a chat message that failed offline', async () => {
  const { outbox } = app.account.chat;
  act(() => setOnline(false));
  await act(() => outbox.enqueueMessage(ROOM.id, buildMessageContent({ text: 'On it' })));
  await act(async () => setOnline(true));

  await pressButton('Retry On it');

  expect(app.server.sockets.at(-1)?.sentEvents).toContainEqual(expect.objectContaining({ type: 'message.send' }));
});

test('discarding the last queued write shows the empty state', async () => {
  act(() => setOnline(false));
  await act(queueComment);

  await pressButton(/Good pace/);
  await pressButton('Discard');
  await screen.findByText('Discard this unsent item?');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('progress renders neither the list nor another row', async () => {
  await act(() => queueFile(app));
  const otherId = await act(() => queueFile(app));
  const useListAndOtherRow = jest.fn(function useListAndOtherRow() {
    return [useUnsentGroups(), useUpload(otherId)];
  });
  renderHookWithProviders(useListAndOtherRow, app);
  useListAndOtherRow.mockClear();

  act(() => getTransfers(app)[0]!.onProgress(1, 2));

  expect(useListAndOtherRow).not.toHaveBeenCalled();
});

test('after "Send now" offline, the report no longer waits for its attachments', async () => {
  act(() => setOnline(false));
  const fileId = await act(() => queueFile(app, { owner: { type: 'report', id: 'report-1' } }));
  const base = { content: { title: 'Dock 3', attachments: [{ id: fileId }] }, revision: null, isSubmitted: false };
  await act(() => app.account.drafts.submitDraft({ kindName: 'report', id: 'report-1', base }));

  await pressButton('Options');
  await pressButton(/^Send now/);

  expect(await screen.findByText(/^The report is sent without waiting/)).toBeOnTheScreen();
});
