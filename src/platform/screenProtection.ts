import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const APP_SWITCHER_BLUR_INTENSITY = 1;

/** Hides the whole window from screenshots, recordings and the app switcher until each acquisition is released. */
export interface ScreenProtectionAdapter {
  acquireProtection(): Promise<void>;
  releaseProtection(): Promise<void>;
}

export function createScreenProtectionAdapter(): ScreenProtectionAdapter {
  // On Android, preventing capture also blanks the app switcher.
  const needsBlur = Platform.OS === 'ios';
  let holderCount = 0;
  return {
    async acquireProtection() {
      holderCount += 1;
      if (holderCount > 1) return;
      await Promise.all([
        preventScreenCaptureAsync(),
        needsBlur && enableAppSwitcherProtectionAsync(APP_SWITCHER_BLUR_INTENSITY),
      ]);
    },
    async releaseProtection() {
      holderCount -= 1;
      if (holderCount > 0) return;
      await Promise.all([allowScreenCaptureAsync(), needsBlur && disableAppSwitcherProtectionAsync()]);
    },
  };
}
