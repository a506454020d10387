import { CACHE_BUDGET_BYTES, createCacheStorage, MAX_CACHE_ENTRY_BYTES } from './cacheStorage';
import { createJsonStorage } from './storage';

const LARGE_VALUE = 'x'.repeat(MAX_CACHE_ENTRY_BYTES - 100);
const CAPACITY = Math.floor(CACHE_BUDGET_BYTES / MAX_CACHE_ENTRY_BYTES);

const openCache = () => createCacheStorage(createJsonStorage('test'));

test('evicts the value written longest ago, also after a restart', async () => {
  const cache = openCache();
  for (let index = 0; index < CAPACITY; index++) await cache.write(`key-${index}`, LARGE_VALUE);
  await cache.write('key-0', LARGE_VALUE);

  await openCache().write('key-new', LARGE_VALUE);

  const values = await Promise.all(['key-0', 'key-1', 'key-2', 'key-new'].map((key) => cache.read(key)));
  expect(values.map((value) => value !== undefined)).toEqual([true, false, true, true]);
});

test('a value over the entry limit in UTF-8 bytes removes the outdated one instead of replacing it', async () => {
  const cache = openCache();
  await cache.write('key', 'Outdated');

  await cache.write('key', '가'.repeat(MAX_CACHE_ENTRY_BYTES / 2));

  expect(await cache.read('key')).toBeUndefined();
});
