import * as SecureStore from 'expo-secure-store';

type SecureKey = 'crewday.deviceId' | 'crewday.sessionToken';

export interface SecureStorageAdapter {
  /** Resolves with null only when `key` is absent. A rejection means that the value is unreadable for now. */
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  removeItem(key: SecureKey): Promise<void>;
}

export function createSecureStorageAdapter(): SecureStorageAdapter {
  // The background task can read these values while the phone is locked, and a backup cannot copy them.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
