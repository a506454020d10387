import { requireOptionalNativeModule } from 'expo';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { CallerDirectory } from '@/api/generated/types.gen';

/** Everything that the pop-up shows. It includes translated text, because the pop-up runs without JavaScript. */
export type StoredCallerDirectory = CallerDirectory & {
  labels: { heading: string; sharedHeading: string; close: string; channelName: string };
};

export type CallerIdAccess = { hasScreeningRole: boolean; canDrawOverlays: boolean };

export interface CallerIdAdapter {
  getAccess(): Promise<CallerIdAccess>;
  /** Asks to become the phone's caller ID app, and resolves to whether the user agreed. */
  requestScreeningRole(): Promise<boolean>;
  /** Opens the settings page where the caller ID app is chosen. An app cannot release the role itself. */
  openRoleSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
  writeDirectory(directory: StoredCallerDirectory): Promise<void>;
  deleteDirectory(): Promise<void>;
}

/** CallerIdModule.kt in modules/caller-id. */
type CallerIdModule = Pick<CallerIdAdapter, 'getAccess' | 'requestScreeningRole' | 'deleteDirectory'> & {
  isSupported(): boolean;
  writeDirectory(json: string): Promise<void>;
};

/** Returns undefined on iOS, in Expo Go, and on an Android device that has no call screening role. */
export function createCallerIdAdapter(): CallerIdAdapter | undefined {
  const nativeModule = requireOptionalNativeModule<CallerIdModule>('CallerId');
  if (!nativeModule?.isSupported()) return undefined;
  return {
    getAccess: () => nativeModule.getAccess(),
    requestScreeningRole: () => nativeModule.requestScreeningRole(),
    async openRoleSettings() {
      await startActivityAsync(ActivityAction.MANAGE_DEFAULT_APPS_SETTINGS);
    },
    async openOverlaySettings() {
      await startActivityAsync(ActivityAction.MANAGE_OVERLAY_PERMISSION, { data: `package:${applicationId}` });
    },
    writeDirectory: (directory) => nativeModule.writeDirectory(JSON.stringify(directory)),
    deleteDirectory: () => nativeModule.deleteDirectory(),
  };
}
