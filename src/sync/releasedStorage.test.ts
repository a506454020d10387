import AsyncStorage from '@react-native-async-storage/async-storage';
import { advanceTime } from '@tests/async';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import storedValues from '@tests/releasedStorage/1.0.0.json';
import { renderHookWithProviders } from '@tests/render';
import { buildReport } from '@tests/reports';
import { getTransfers } from '@tests/uploads';

import { useTask } from '@/services/projects/tasks';
import { useUnsentItems } from '@/services/writes';

const PHOTO_PATH = 'documents/uploads/member-1/file-1/content.jpg';

let app: SignedInApp;

const getBodies = (route: string) => app.server.getRequests(route).map(({ body }) => body);

async function restoreConnection() {
  setOnline(true);
  await advanceTime(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const previousApp = await startSignedInEngine();
  setOnline(false);
  for (const [key, value] of Object.entries(storedValues)) await AsyncStorage.setItem(key, JSON.stringify(value));
  await previousApp.platform.files.moveFile('file:///camera/photo.jpg', PHOTO_PATH);
  app = await restartEngine(previousApp);
});

describe('after an update from 1.0.0', () => {
  test('a draft has its content', () => {
    const { content } = storedValues['crewday/member/member-1/draft/report-2'].value;

    expect(app.account.drafts.getDraft('report-2')?.content).toEqual(content);
  });

  test('a queued task opens', () => {
    const { result } = renderHookWithProviders(() => useTask('task-1'), app);

    expect(result.current).toMatchObject({ isUnsent: true, data: { title: 'Order labels', due: '2027-01-12' } });
  });

  test('the unsent items are listed', () => {
    const { result } = renderHookWithProviders(useUnsentItems, app);

    expect(result.current).toMatchObject([
      { label: 'Rack relabeling', fileIds: ['file-1'] },
      { label: 'Order labels', isRefused: false },
      { typedText: 'Good pace', isRefused: true },
    ]);
  });

  test('a queued write is sent once', async () => {
    app.server.on('POST /tasks', () => null);

    await restoreConnection();

    expect(getBodies('POST /tasks')).toEqual([storedValues['crewday/member/member-1/write/write-1'].value.input.body]);
  });

  test('a submitted report is sent after its interrupted upload', async () => {
    app.server.on('POST /reports', ({ body }) => buildReport(String(body.id)));
    await restoreConnection();

    getTransfers(app)[0]!.respond(201);
    await advanceTime(100);

    expect(getBodies('POST /reports').filter(({ id }) => id === 'report-1')).toMatchObject([
      { state: 'submitted', body: '<p>Done</p>', fileIds: ['file-1'], captions: { 'file-1': 'Dock 3' } },
    ]);
  });

  test('Retry sends a failed chat message', async () => {
    await restoreConnection();

    app.account.chat.outbox.retryMessage('message-1');

    expect(app.server.sockets.at(-1)?.sentEvents).toContainEqual({
      type: 'message.send',
      data: expect.objectContaining({ id: 'message-1', roomId: 'room-1', text: 'On it' }),
    });
  });
});
