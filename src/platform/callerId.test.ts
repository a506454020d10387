import { STORED_DIRECTORY } from '@tests/callerId';
import { requireOptionalNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';

import { createCallerIdAdapter } from './callerId';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'com.crewday.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { MANAGE_OVERLAY_PERMISSION: 'MANAGE_OVERLAY_PERMISSION' },
  startActivityAsync: jest.fn(),
}));

function createAdapterWith(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createCallerIdAdapter();
}

test('a build without the native module has no adapter', () => {
  expect(createAdapterWith(null)).toBeUndefined();
});

test('a device without the screening role has no adapter', () => {
  expect(createAdapterWith({ isSupported: () => false })).toBeUndefined();
});

test('the directory reaches the native module as JSON', async () => {
  const writeDirectory = jest.fn();

  await createAdapterWith({ isSupported: () => true, writeDirectory })?.writeDirectory(STORED_DIRECTORY);

  expect(JSON.parse(writeDirectory.mock.calls[0][0])).toEqual(STORED_DIRECTORY);
});

test("the overlay setting opens for the app's package", async () => {
  await createAdapterWith({ isSupported: () => true })?.openOverlaySettings();

  expect(startActivityAsync).toHaveBeenCalledWith('MANAGE_OVERLAY_PERMISSION', { data: 'package:com.crewday.app' });
});
