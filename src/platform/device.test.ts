import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createDeviceAdapter } from './device';
import { createSecureStorageAdapter } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const device = createDeviceAdapter(createSecureStorageAdapter());

afterEach(() => jest.clearAllMocks());

test('stores a new device ID so that it is readable while locked and excluded from backups', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  const deviceId = await device.getDeviceId();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), deviceId, {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('returns the stored device ID', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('stored-id');

  expect(await device.getDeviceId()).toBe('stored-id');
});

test('does not replace a device ID that is unreadable', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(device.getDeviceId()).rejects.toThrow('Keychain is locked');
  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

test('reports the operating system', () => {
  expect(device.platform).toBe(Platform.OS);
});
