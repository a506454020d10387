import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from './storage';

const KEY_PREFIX = 'value/';

/** Small values that a member keeps on this phone, such as recent searches. Each is read from storage on first use. */
export interface MemberValues {
  /** Has a key once that key is loaded. Its value is undefined when nothing is stored. */
  store: StoreApi<Record<string, unknown>>;
  loadValue<Value>(key: string): Promise<Value | undefined>;
  setValue(key: string, value: unknown): Promise<void>;
}

export function createMemberValues(storage: JsonStorage): MemberValues {
  const store = createStore<Record<string, unknown>>(() => ({}));
  const isLoaded = (key: string): boolean => key in store.getState();
  return {
    store,
    async loadValue<Value>(key: string) {
      if (!isLoaded(key)) {
        const storedValue = await storage.read(KEY_PREFIX + key);
        // A value that was set during the read is newer.
        if (!isLoaded(key)) store.setState({ [key]: storedValue });
      }
      return store.getState()[key] as Value | undefined;
    },
    setValue(key, value) {
      store.setState({ [key]: value });
      return storage.write(KEY_PREFIX + key, value);
    },
  };
}
