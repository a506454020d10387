import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stored with every value. A release that changes a stored shape raises it and converts in `parseValue`. */
const FORMAT_VERSION = 1;
/** Android writes a row over 2 MB and then cannot read it. */
const MAX_VALUE_BYTES = 1_800_000;

/** JSON values under one key prefix. Operations take effect in the order in which they are called. */
export interface JsonStorage {
  read<Value>(key: string): Promise<Value | undefined>;
  readAll<Value>(keyPrefix: string): Promise<Value[]>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Ignores every later change, such as one caused by a response that arrives after sign-out. */
  close(): void;
  /** Closes the storage and removes its values. */
  erase(): Promise<void>;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function parseValue<Value>(text: string | null): Value | undefined {
  if (text === null) return undefined;
  const { formatVersion, value } = JSON.parse(text) as { formatVersion: number; value: Value };
  return formatVersion === FORMAT_VERSION ? value : undefined;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function createJsonStorage(namespace: string): JsonStorage {
  const prefix = `crewday/${namespace}/`;
  let isClosed = false;
  return {
    read: async <Value>(key: string) => parseValue<Value>(await AsyncStorage.getItem(prefix + key)),
    async readAll<Value>(keyPrefix: string) {
      const keys = await listKeys(prefix + keyPrefix);
      const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      return texts.map((text) => parseValue<Value>(text)).filter((value) => value !== undefined);
    },
    async write(key, value) {
      if (isClosed) return;
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      const byteCount = countUtf8Bytes(text);
      if (byteCount > MAX_VALUE_BYTES)
        throw new Error(`key=${key} has byteCount=${byteCount}, over ${MAX_VALUE_BYTES}`);
      await AsyncStorage.setItem(prefix + key, text);
    },
    async remove(key) {
      if (isClosed) return;
      await AsyncStorage.removeItem(prefix + key);
    },
    close() {
      isClosed = true;
    },
    async erase() {
      isClosed = true;
      await Promise.all((await listKeys(prefix)).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
