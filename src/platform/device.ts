import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import type { SecureStorageAdapter } from './secureStorage';

export interface DeviceAdapter {
  platform: 'ios' | 'android';
  /** The model name that admins see, such as "iPhone 16". */
  name: string | null;
  getDeviceId(): Promise<string>;
}

/** The system offers no unique ID, so the device ID is a random UUID that outlives sign-out. */
export function createDeviceAdapter(secureStorage: SecureStorageAdapter): DeviceAdapter {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    name: modelName,
    async getDeviceId() {
      const storedId = await secureStorage.getItem('crewday.deviceId');
      if (storedId !== null) return storedId;
      const deviceId = randomUUID();
      await secureStorage.setItem('crewday.deviceId', deviceId);
      return deviceId;
    },
  };
}
