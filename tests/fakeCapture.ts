import type { PermissionName, PermissionsAdapter, PermissionState } from '@/platform/permissions';
import type { Recording, VideoAdapter } from '@/platform/video';

type PermissionStates = Partial<Record<PermissionName, PermissionState>>;

/** A prompt is answered from `answers`, or granted. Assign to `states` to change a permission as Settings does. */
export function createFakePermissionsAdapter(
  answers: PermissionStates = {},
): PermissionsAdapter & { states: PermissionStates } {
  const states: PermissionStates = {};
  return {
    states,
    getState: async (name) => states[name] ?? 'undetermined',
    requestAccess: async (name) => (states[name] ??= answers[name] ?? 'granted'),
  };
}

const FAKE_RECORDING: Recording = { uri: 'file:///camera/clip.mp4', mime: 'video/mp4', extension: '.mp4' };

export function createFakeVideoAdapter(): VideoAdapter {
  return {
    recordVideo: jest.fn(
      (_camera, stopSignal) =>
        new Promise((resolve) => stopSignal.addEventListener('abort', () => resolve(FAKE_RECORDING))),
    ),
    readVideoInfo: jest.fn(async () => ({
      posterUri: 'file:///camera/poster.jpg',
      width: 720,
      height: 1280,
      durationSec: 24,
    })),
  };
}
