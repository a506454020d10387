import { countUtf8Bytes, type JsonStorage } from './storage';

/** Android's AsyncStorage holds 6 MB by default and cannot read a row over 2 MB. The rest is left to unsent work. */
export const CACHE_BUDGET_BYTES = 4_000_000;
/** Holds a month of 2,000 events. */
export const MAX_CACHE_ENTRY_BYTES = 1_250_000;

const INDEX_KEY = 'cacheIndex';

export interface CacheStorage {
  read<Value>(key: string): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Keeps its values within `CACHE_BUDGET_BYTES` by evicting those written longest ago. */
export function createCacheStorage(storage: JsonStorage): CacheStorage {
  let indexPromise: Promise<Map<string, number>> | undefined;

  /** The byte count of each key, oldest write first. With it, a launch need not read the values. */
  function loadIndex(): Promise<Map<string, number>> {
    indexPromise ??= storage.read<[string, number][]>(INDEX_KEY).then((entries) => new Map(entries));
    return indexPromise;
  }

  async function removeKeys(index: Map<string, number>, keys: string[]): Promise<void> {
    for (const key of keys) index.delete(key);
    await Promise.all([...keys.map((key) => storage.remove(key)), storage.write(INDEX_KEY, [...index])]);
  }

  async function removeValue(key: string): Promise<void> {
    const index = await loadIndex();
    if (index.has(key)) await removeKeys(index, [key]);
  }

  return {
    read: storage.read,
    async write(key, value) {
      const byteCount = countUtf8Bytes(key + JSON.stringify(value));
      if (byteCount > MAX_CACHE_ENTRY_BYTES) return removeValue(key);
      const index = await loadIndex();
      index.delete(key);
      index.set(key, byteCount);
      await Promise.all([removeKeys(index, selectKeysOverBudget(index)), storage.write(key, value)]);
    },
    remove: removeValue,
    async clear() {
      const index = await loadIndex();
      await removeKeys(index, [...index.keys()]);
    },
  };
}

function selectKeysOverBudget(index: Map<string, number>): string[] {
  const keys: string[] = [];
  let totalBytes = 0;
  for (const [key, byteCount] of [...index].reverse()) {
    totalBytes += byteCount;
    if (totalBytes > CACHE_BUDGET_BYTES) keys.push(key);
  }
  return keys;
}
