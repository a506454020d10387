import type { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { MAX_RECORDING_DURATION_SEC, MAX_RECORDING_SIZE_BYTES } from '@/lib/media/recordingLimits';

export type Recording = { uri: string; mime: string; extension: string };
export type VideoInfo = { posterUri: string; width: number; height: number; durationSec: number };
export type RecordingCamera = Pick<CameraView, 'recordAsync' | 'stopRecording'>;

export interface VideoAdapter {
  /** Resolves when `stopSignal` aborts, a recording limit is reached, or the system interrupts the camera. */
  recordVideo(camera: RecordingCamera, stopSignal: AbortSignal): Promise<Recording>;
  readVideoInfo(uri: string): Promise<VideoInfo>;
}

/** A stop before the first frame is ignored on iOS and fails the recording on Android. */
const MIN_RECORDING_DURATION_MS = 1000;
const START_RETRY_DELAY_MS = 200;
const MAX_START_ATTEMPT_COUNT = 10;
const VIDEO_LOAD_TIMEOUT_MS = 5000;
const POSTER_LONG_EDGE = 1280;

export function createVideoAdapter(): VideoAdapter {
  return { recordVideo, readVideoInfo };
}

async function recordVideo(camera: RecordingCamera, stopSignal: AbortSignal): Promise<Recording> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await recordUntilStopped(camera, stopSignal);
    } catch (error) {
      // iOS adds the movie output asynchronously after a change to video mode, and emits no event when it is ready.
      const isOutputPending = error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_OUTPUT_NOT_READY';
      if (!isOutputPending || attemptCount === MAX_START_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, START_RETRY_DELAY_MS));
    }
  }
}

async function recordUntilStopped(camera: RecordingCamera, stopSignal: AbortSignal): Promise<Recording> {
  const stopRecording = (): void => camera.stopRecording();
  const minDurationTimer = setTimeout(() => {
    if (stopSignal.aborted) stopRecording();
    else stopSignal.addEventListener('abort', stopRecording);
  }, MIN_RECORDING_DURATION_MS);
  try {
    // Without `codec`, iOS records HEVC and ignores the bit rate.
    const result = await camera.recordAsync({
      codec: 'avc1',
      maxDuration: MAX_RECORDING_DURATION_SEC,
      maxFileSize: MAX_RECORDING_SIZE_BYTES,
    });
    if (!result) throw new Error('recordAsync returned no result: the camera view is not mounted');
    return result.uri.endsWith('.mov')
      ? { uri: result.uri, mime: 'video/quicktime', extension: '.mov' }
      : { uri: result.uri, mime: 'video/mp4', extension: '.mp4' };
  } finally {
    clearTimeout(minDurationTimer);
    stopSignal.removeEventListener('abort', stopRecording);
  }
}

async function readVideoInfo(uri: string): Promise<VideoInfo> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: POSTER_LONG_EDGE,
      maxHeight: POSTER_LONG_EDGE,
    });
    if (!frame) throw new Error(`The video has no frame at time=0: uri=${uri}`);
    const poster = await (await ImageManipulator.manipulate(frame).renderAsync()).saveAsync({ compress: 0.7 });
    return { posterUri: poster.uri, width: poster.width, height: poster.height, durationSec: player.duration };
  } finally {
    player.release();
  }
}

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.status === 'readyToPlay') return resolve();
    const timer = setTimeout(
      () => reject(new Error(`The video did not load within timeoutMs=${VIDEO_LOAD_TIMEOUT_MS}`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`The video failed to load: ${error?.message}`));
    });
  });
}
