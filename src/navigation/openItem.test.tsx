import { act, render, screen } from '@testing-library/react-native';
import { setForeground, startSignedInEngine } from '@tests/engine';
import { createFakeAdapters } from '@tests/fakeAdapters';

import { App } from '@/App';

import { createScriptedPushService } from '../../dev/platform/push';
import { openItem } from './openItem';
import type { ItemReference } from './types';

test('the notification that launched the app opens its item once navigation is ready', async () => {
  const { engine, platform } = await startSignedInEngine();
  jest.mocked(platform.notificationTray.onOpen).mockImplementation((handleOpen) => {
    handleOpen({ sourceType: 'device', sourceId: 'device-1' });
    return () => {};
  });

  render(<App engine={engine} />);

  expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
});

describe('a push message', () => {
  const report: ItemReference = { sourceType: 'report', sourceId: 'report-1' };

  async function isShownOver(openedItem: ItemReference, source: ItemReference, isForeground = true) {
    const pushService = createScriptedPushService();
    const { engine, platform } = await startSignedInEngine({ platform: createFakeAdapters({ pushService }) });
    await platform.permissions.requestAccess('notifications');
    render(<App engine={engine} />);
    await screen.findByRole('heading', { name: 'Home' });
    await act(async () => {
      openItem(openedItem);
      setForeground(isForeground);
    });
    await act(() => pushService.emitMessages({ id: 'notification-1', title: 'Title', body: '', source }));
    return jest.mocked(platform.notificationTray.showMessage).mock.calls.length > 0;
  }

  afterEach(() => setForeground(true));

  test('is not shown for the item in view', async () => {
    expect(await isShownOver(report, report)).toBe(false);
  });

  test('is not shown for a message in the open room', async () => {
    const message: ItemReference = { sourceType: 'message', sourceId: 'message-1', parentId: 'room-1' };

    expect(await isShownOver({ sourceType: 'room', sourceId: 'room-1' }, message)).toBe(false);
  });

  test('is shown for another item of the same type', async () => {
    expect(await isShownOver(report, { ...report, sourceId: 'report-2' })).toBe(true);
  });

  test('is shown for the open item while the app is in the background', async () => {
    expect(await isShownOver(report, report, false)).toBe(true);
  });
});
