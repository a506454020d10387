import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenProtectionAdapter } from './screenProtection';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('prevents capture, and blurs the app switcher only on iOS', async () => {
  await createScreenProtectionAdapter().acquireProtection();

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('allows capture only after the last release', async () => {
  const adapter = createScreenProtectionAdapter();
  await adapter.acquireProtection();
  await adapter.acquireProtection();

  await adapter.releaseProtection();
  expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();

  await adapter.releaseProtection();
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
