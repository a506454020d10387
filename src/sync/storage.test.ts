import AsyncStorage from '@react-native-async-storage/async-storage';

import { createJsonStorage } from './storage';

test('refuses a value that Android could not read back, and keeps the previous one', async () => {
  const storage = createJsonStorage('test');
  await storage.write('draft', 'Short');

  await expect(storage.write('draft', '가'.repeat(700_000))).rejects.toThrow('key=draft');

  expect(await storage.read('draft')).toBe('Short');
});

test('skips a value of another format version', async () => {
  await AsyncStorage.setItem('crewday/test/write/a', JSON.stringify({ formatVersion: 2, value: 'Newer' }));

  expect(await createJsonStorage('test').readAll('write/')).toEqual([]);
});

test('ignores a write after an erase', async () => {
  const storage = createJsonStorage('test');
  await storage.erase();

  await storage.write('draft', 'Late');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
