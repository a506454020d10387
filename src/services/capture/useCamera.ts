import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useReducer, useRef, type Dispatch, type RefObject } from 'react';
import { AppState, useWindowDimensions } from 'react-native';

import { i18n } from '@/i18n';
import { playHaptic } from '@/lib/haptics';
import { INITIAL_CAMERA_STATE, reduceCameraState, type CameraEvent, type CameraState } from '@/lib/media/cameraMachine';
import { buildCaptureName, type CapturedMedia } from '@/lib/media/captureItem';
import { usePlatform } from '@/platform/PlatformContext';
import type { VideoAdapter } from '@/platform/video';
import { showErrorToast } from '@/stores/toast';

const CAPTURE_JPEG_QUALITY = 0.9;

async function takePhoto(camera: CameraView): Promise<CapturedMedia> {
  const now = new Date();
  // With `exif` or `skipProcessing`, Android would leave the pixels unrotated.
  const { uri, width, height } = await camera.takePictureAsync({ quality: CAPTURE_JPEG_QUALITY });
  const name = buildCaptureName('image', now, '.jpg');
  return { kind: 'image', uri, name, mime: 'image/jpeg', width, height, capturedAt: now.toISOString() };
}

async function recordClip(camera: CameraView, video: VideoAdapter, stopSignal: AbortSignal): Promise<CapturedMedia> {
  const now = new Date();
  const { uri, mime, extension } = await video.recordVideo(camera, stopSignal);
  return { kind: 'video', uri, name: buildCaptureName('video', now, extension), mime, capturedAt: now.toISOString() };
}

type CameraControls = { cameraRef: RefObject<CameraView | null>; state: CameraState; dispatch: Dispatch<CameraEvent> };

/** Runs the camera state machine: entering `takingPhoto` or `recording` starts a capture, and leaving it stops one. */
export function useCamera(onCapture: (media: CapturedMedia) => Promise<void>): CameraControls {
  const { video, crashReporter } = usePlatform();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const cameraRef = useRef<CameraView>(null);
  const [state, dispatch] = useReducer(reduceCameraState, { ...INITIAL_CAMERA_STATE, isLandscape });
  const { status, mode } = state;

  const runCapture = useEffectEvent(async (stopSignal: AbortSignal) => {
    try {
      const camera = cameraRef.current;
      if (!camera) throw new Error(`cameraRef is not attached in status=${status}`);
      playHaptic('impact');
      await onCapture(await (mode === 'photo' ? takePhoto(camera) : recordClip(camera, video, stopSignal)));
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(i18n.t(`media:camera.failed.${mode}`));
    } finally {
      dispatch({ type: 'captureSettled' });
    }
  });

  useEffect(() => {
    if (status !== 'takingPhoto' && status !== 'recording') return;
    const stopController = new AbortController();
    void runCapture(stopController.signal);
    return () => stopController.abort();
  }, [status]);

  // A rotation during a capture is ignored, so it is sent again when `status` changes.
  useEffect(() => dispatch({ type: 'windowRotated', isLandscape }), [isLandscape, status]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') dispatch({ type: 'interrupted' });
    });
    return () => subscription.remove();
  }, []);

  return { cameraRef, state, dispatch };
}
