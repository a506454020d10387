import { createVideoPlayer } from 'expo-video';

import { MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';

import { createVideoAdapter, type RecordingCamera } from './video';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: (frame: object) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ ...frame, uri: 'file:///poster.jpg' }) }),
    }),
  },
}));

const { recordVideo, readVideoInfo } = createVideoAdapter();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('recordVideo', () => {
  const OUTPUT_NOT_READY = Object.assign(new Error('Camera is not ready yet'), { code: 'ERR_CAMERA_OUTPUT_NOT_READY' });

  function createCamera(uri = 'file:///clip.mp4'): jest.Mocked<RecordingCamera> {
    const stopRecording = jest.fn();
    return {
      stopRecording,
      recordAsync: jest.fn(() => new Promise((resolve) => stopRecording.mockImplementation(() => resolve({ uri })))),
    };
  }

  async function recordFor(camera: RecordingCamera, durationMs: number) {
    const controller = new AbortController();
    const recording = recordVideo(camera, controller.signal);
    await jest.advanceTimersByTimeAsync(durationMs);
    controller.abort();
    return recording;
  }

  test('records H.264', async () => {
    const camera = createCamera();

    await recordFor(camera, 2000);

    expect(camera.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ codec: 'avc1' }));
  });

  test('stops below the file size limit', async () => {
    const camera = createCamera();

    await recordFor(camera, 2000);

    expect(camera.recordAsync.mock.lastCall?.[0]?.maxFileSize).toBeLessThan(MAX_FILE_SIZE_BYTES);
  });

  test.each([
    ['file:///clip.mov', 'video/quicktime'],
    ['file:///clip.mp4', 'video/mp4'],
  ])('gives %s the type %s', async (uri, mime) => {
    expect(await recordFor(createCamera(uri), 2000)).toMatchObject({ uri, mime });
  });

  test('defers an immediate stop until one second has been recorded', async () => {
    const camera = createCamera();
    void recordFor(camera, 0);

    await jest.advanceTimersByTimeAsync(999);
    expect(camera.stopRecording).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(camera.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('sends no stop after the recording has ended by itself', async () => {
    const camera = createCamera();
    camera.recordAsync.mockResolvedValue({ uri: 'file:///clip.mp4' });

    await recordFor(camera, 2000);

    expect(camera.stopRecording).not.toHaveBeenCalled();
  });

  test('retries while the video output is not ready', async () => {
    const camera = createCamera();
    camera.recordAsync.mockRejectedValueOnce(OUTPUT_NOT_READY);

    expect(await recordFor(camera, 2000)).toMatchObject({ uri: 'file:///clip.mp4' });
  });

  test('rejects when the video output never becomes ready', async () => {
    const camera = createCamera();
    camera.recordAsync.mockRejectedValue(OUTPUT_NOT_READY);

    const rejection = recordVideo(camera, new AbortController().signal).catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await rejection).toBe(OUTPUT_NOT_READY);
  });

  test('does not retry another error', async () => {
    const camera = createCamera();
    camera.recordAsync.mockRejectedValue(new Error('Disk full'));

    await expect(recordVideo(camera, new AbortController().signal)).rejects.toThrow('Disk full');
  });
});

describe('readVideoInfo', () => {
  function mockPlayer(nextStatus?: 'readyToPlay' | 'error') {
    const player = {
      status: 'loading',
      duration: 24,
      addListener: (_name: string, listener: (event: object) => void) => nextStatus && listener({ status: nextStatus }),
      generateThumbnailsAsync: async () => [{ width: 720, height: 1280 }],
      release: jest.fn(),
    };
    (createVideoPlayer as jest.Mock).mockReturnValue(player);
    return player;
  }

  test('returns the poster, its size and the duration', async () => {
    mockPlayer('readyToPlay');

    expect(await readVideoInfo('file:///clip.mp4')).toEqual({
      posterUri: 'file:///poster.jpg',
      width: 720,
      height: 1280,
      durationSec: 24,
    });
  });

  test('releases the player of a video that fails to load', async () => {
    const player = mockPlayer('error');

    await expect(readVideoInfo('file:///clip.mp4')).rejects.toThrow('failed to load');
    expect(player.release).toHaveBeenCalled();
  });

  test('times out when the player reports nothing', async () => {
    mockPlayer();

    const rejection = readVideoInfo('file:///clip.mp4').catch((error) => error);
    await jest.runAllTimersAsync();

    expect((await rejection).message).toContain('timeoutMs');
  });
});
