import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SERVER_URL, startSignedInEngine } from '@tests/engine';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';
import { useVideoPlayer } from 'expo-video';

import type { AttachmentView } from '@/api/generated';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import type { RootParams } from '@/navigation/types';
import { describePickedFile } from '@/sync/uploads/upload';

import { MediaViewerScreen } from './MediaViewerScreen';

const Stack = createNativeStackNavigator<RootParams>();
const VIDEO_FILE = { uri: '', name: 'dock.mp4', mime: 'video/mp4', durationSec: 24 };
const SHORT_VIDEO = describePickedFile(VIDEO_FILE, 'short', 8_000_000);
const LONG_VIDEO = describePickedFile(VIDEO_FILE, 'long', 80_000_000);
const PDF = describePickedFile({ uri: '', name: 'quote.pdf', mime: 'application/pdf' }, 'pdf', 1000);

const buildPhoto = (caption: string) =>
  describePickedFile({ uri: '', name: 'bay.jpg', mime: 'image/jpeg', caption }, caption, 1000);

const player = {
  status: 'readyToPlay',
  playing: false,
  currentTime: 0,
  play: jest.fn(),
  replaceAsync: jest.fn(async () => {}),
  addListener: () => ({ remove() {} }),
};
(useVideoPlayer as jest.Mock).mockReturnValue(player);

async function renderGrid(attachments: AttachmentView[]) {
  const app = await startSignedInEngine();
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => <AttachmentGrid attachments={attachments} />}</Stack.Screen>
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
    </Stack.Navigator>,
    app,
  );
  return jest.mocked(app.platform.transfer);
}

test('opens on the pressed photo and skips files without a picture', async () => {
  await renderGrid([buildPhoto('Bay A'), PDF, buildPhoto('Bay B')]);

  await pressButton('Bay B');

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('the sixth tile counts the remaining photos', async () => {
  await renderGrid([...'ABCDEFGH'].map(buildPhoto));

  await pressButton('F and 2 more');

  expect(screen.getByRole('heading', { name: '6 of 8' })).toBeVisible();
});

test('saves the shown photo under its name', async () => {
  const transfer = await renderGrid([buildPhoto('Bay A')]);
  await pressButton('Bay A');

  await pressButton('Save to device');

  expect(transfer.saveFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'bay.jpg' }));
});

test('opens another file type in the system viewer', async () => {
  const transfer = await renderGrid([PDF]);

  await pressButton(/^quote.pdf/);

  expect(transfer.openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'quote.pdf' }));
});

describe('video', () => {
  test('downloads a short video once', async () => {
    const transfer = await renderGrid([SHORT_VIDEO]);
    await pressButton('Video, 0:24');
    await pressButton('Close');

    await pressButton('Video, 0:24');

    expect(await screen.findByRole('slider')).toBeVisible();
    expect(transfer.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('streams a long video through the cache of the player', async () => {
    await renderGrid([LONG_VIDEO]);

    await pressButton('Video, 0:24');

    await waitFor(() =>
      expect(useVideoPlayer).toHaveBeenLastCalledWith({
        uri: `${SERVER_URL}/files/long/stream.mp4`,
        useCaching: true,
        headers: expect.objectContaining({ Authorization: 'Bearer token-1' }),
      }),
    );
  });

  test('retries a failed stream without the cache', async () => {
    const status = jest.replaceProperty(player, 'status', 'error');
    await renderGrid([LONG_VIDEO]);
    await pressButton('Video, 0:24');

    await pressButton('Retry');
    status.restore();

    expect(player.replaceAsync).toHaveBeenCalledWith(expect.objectContaining({ useCaching: false }));
  });

  test('retries a failed download', async () => {
    const transfer = await renderGrid([SHORT_VIDEO]);
    transfer.downloadFile.mockRejectedValueOnce(new Error('The connection was reset'));
    await pressButton('Video, 0:24');

    await pressButton('Retry');

    expect(await screen.findByRole('slider')).toBeVisible();
  });

  test('a screen reader seeks in steps of five seconds', async () => {
    await renderGrid([SHORT_VIDEO]);
    await pressButton('Video, 0:24');

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(player.currentTime).toBe(5);
  });
});
