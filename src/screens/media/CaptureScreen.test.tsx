import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakePermissionsAdapter, createFakeVideoAdapter } from '@tests/fakeCapture';
import { pressButton } from '@tests/press';
import { renderAttachmentEditor, restartAttachmentEditor } from '@tests/renderAttachmentEditor';
import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, type AppStateStatus } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PlatformAdapters } from '@/platform/adapters';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/fakeImageManipulator'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///camera/photo.jpg', width: 4000, height: 3000 });
    render = () => null;
  },
}));

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
});

const changeAppState = (state: AppStateStatus) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));
const getCameraProps = () => screen.UNSAFE_getByType(CameraView).props;

async function openCamera(adapters: Partial<PlatformAdapters> = {}) {
  const app = await renderAttachmentEditor(adapters);
  await pressButton('Open camera');
  return app;
}

async function startRecording() {
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Video' }));
  await pressButton('Start recording');
}

async function reviewPhotos(photoCount: number) {
  const app = await openCamera();
  for (let index = 0; index < photoCount; index += 1) await pressButton('Take photo');
  await pressButton(`Next (${photoCount})`);
  return app;
}

describe('permissions', () => {
  test('does not ask for the microphone to take a photo', async () => {
    const permissions = createFakePermissionsAdapter();
    await openCamera({ permissions });

    await pressButton('Take photo');

    expect(permissions.states).toEqual({ camera: 'granted' });
  });

  test('takes photos with the microphone refused', async () => {
    const permissions = createFakePermissionsAdapter();
    permissions.states.microphone = 'denied';
    await openCamera({ permissions });

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Item 1: Photo' })).toBeVisible();
  });

  test('records muted and says so with the microphone refused', async () => {
    await openCamera({ permissions: createFakePermissionsAdapter({ microphone: 'denied' }) });

    await startRecording();

    expect(getCameraProps()).toMatchObject({ mode: 'video', mute: true });
    expect(screen.getByText(/Videos will have no sound/)).toBeVisible();
  });

  test('records sound with the microphone granted', async () => {
    await openCamera();

    await startRecording();

    expect(getCameraProps()).toMatchObject({ mode: 'video', mute: false });
  });

  test('opens the camera on return from Settings', async () => {
    const permissions = createFakePermissionsAdapter({ camera: 'denied' });
    await openCamera({ permissions });
    await screen.findByText('Camera access is off');

    permissions.states.camera = 'granted';
    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  });
});

describe('camera', () => {
  test('keeps a recording that a call interrupts', async () => {
    await openCamera();
    await startRecording();

    await changeAppState('inactive');

    expect(await screen.findByRole('button', { name: 'Item 1: Video, 0:24' })).toBeVisible();
  });

  test('keeps a recording whose poster cannot be read', async () => {
    await openCamera({
      video: { ...createFakeVideoAdapter(), readVideoInfo: () => Promise.reject(new Error('No decoder')) },
    });
    await startRecording();

    await pressButton('Stop recording');

    expect(await screen.findByRole('button', { name: 'Item 1: Video' })).toBeVisible();
  });

  test('reports a failed recording and can record again', async () => {
    await openCamera({
      video: { ...createFakeVideoAdapter(), recordVideo: () => Promise.reject(new Error('Disk full')) },
    });

    await startRecording();

    expect(await screen.findByText(/Couldn’t record the video/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  test('zooms in on a pinch', async () => {
    await openCamera();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]),
    );

    expect(getCameraProps().zoom).toBeCloseTo(0.2);
  });

  test('keeps the captures when leaving is declined', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Close');
    await pressButton('Keep');

    expect(await screen.findByRole('button', { name: 'Next (1)' })).toBeVisible();
  });

  test('deletes the captured files when they are discarded', async () => {
    const { platform } = await openCamera();
    await pressButton('Take photo');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () => expect(await platform.files.getSize('documents/captures')).toBeNull());
  });
});

describe('review', () => {
  test('attaches a photo with its caption and rotation', async () => {
    const { drafts } = await reviewPhotos(1);
    await fireEventAsync.changeText(screen.getByLabelText('Caption'), ' Crushed corner ');
    await pressButton('Rotate');

    await pressButton('Attach 1 item');

    await waitFor(() =>
      expect(drafts.getState().first).toMatchObject([{ caption: 'Crushed corner', width: 1920, height: 2560 }]),
    );
  });

  test('leaves out a deleted item', async () => {
    await reviewPhotos(2);

    await pressButton('Delete');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Attach 1 item' })).toBeVisible();
  });

  test('keeps an item that cannot be stored, and attaches the others', async () => {
    const { account, drafts } = await reviewPhotos(2);
    jest.spyOn(account.uploads, 'addFile').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Attach 2 items');

    expect(await screen.findByRole('button', { name: 'Attach 1 item' })).toBeEnabled();
    expect(drafts.getState().first).toHaveLength(1);
  });

  test('returns to the editor when the library is canceled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await renderAttachmentEditor();

    await pressButton('Open library');

    await waitFor(() => expect(screen.queryByText(/Getting your selection ready/)).toBeNull());
  });

  test('refuses a library video over the size limit before the review', async () => {
    const asset = {
      type: 'video',
      uri: 'file:///tour.mp4?size=104857601',
      fileName: 'tour.mp4',
      width: 0,
      height: 0,
    } as const;
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    await renderAttachmentEditor();

    await pressButton('Open library');

    expect(await screen.findByText('tour.mp4 is over the 100 MB limit.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Attach 1 item' })).toBeNull();
  });
});

describe('recovery', () => {
  async function openRecoveredItems() {
    await pressButton('Open sheet');
    await pressButton(/Recovered photos and videos/);
  }

  test('attaches a photo with its edits after a restart', async () => {
    const app = await reviewPhotos(1);
    await fireEventAsync.changeText(screen.getByLabelText('Caption'), 'Crushed corner');
    await pressButton('Rotate');
    const { drafts } = await restartAttachmentEditor(app);

    await openRecoveredItems();
    await pressButton('Attach 1 item');

    await waitFor(() =>
      expect(drafts.getState().first).toMatchObject([{ caption: 'Crushed corner', width: 1920, height: 2560 }]),
    );
  });

  test('offers the items again when they are kept for later', async () => {
    await restartAttachmentEditor(await reviewPhotos(2));
    await openRecoveredItems();

    await pressButton('Back');
    await pressButton('Keep for later');

    await openRecoveredItems();
    expect(await screen.findByRole('button', { name: 'Attach 2 items' })).toBeVisible();
  });

  test('recovers only the remaining item when the app ends while attaching', async () => {
    const app = await reviewPhotos(2);
    const { addFile } = app.account.uploads;
    jest
      .spyOn(app.account.uploads, 'addFile')
      .mockImplementationOnce(addFile)
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Attach 2 items');
    await waitFor(() => expect(app.drafts.getState().first).toHaveLength(1));

    const { account } = await restartAttachmentEditor(app);

    expect(account.captures.state.getState().recoveredItems).toHaveLength(1);
  });
});
