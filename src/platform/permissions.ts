import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';

export type PermissionName = 'camera' | 'microphone' | 'contacts' | 'notifications';
/** `undetermined` means that the system can still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionsAdapter {
  getState(name: PermissionName): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one. Otherwise it resolves to the current state. */
  requestAccess(name: PermissionName): Promise<PermissionState>;
}

type PermissionApi = Record<'get' | 'request', () => Promise<PermissionResponse>>;

export function createPermissionsAdapter(): PermissionsAdapter {
  const apis: Record<PermissionName, PermissionApi> = {
    camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
    microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
    contacts: { get: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
    notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
  };
  return {
    async getState(name) {
      const { status, canAskAgain } = await apis[name].get();
      // Android reports `denied` before the first notification prompt, and after "Only this time" has expired.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async requestAccess(name) {
      // On Android even a request without a prompt pauses the activity, which cancels a touch and closes the socket.
      if ((await apis[name].get()).granted) return 'granted';
      return (await apis[name].request()).status;
    },
  };
}
