import { createMemberValues } from './memberValues';
import { createJsonStorage } from './storage';

const openValues = () => createMemberValues(createJsonStorage('test'));

test('a value survives a restart', async () => {
  await openValues().setValue('layers', ['project']);

  expect(await openValues().loadValue('layers')).toEqual(['project']);
});

test('a value that is set while the stored one loads wins', async () => {
  await openValues().setValue('text', 'Stored');
  const values = openValues();

  const [loadedValue] = await Promise.all([values.loadValue('text'), values.setValue('text', 'Typed')]);

  expect(loadedValue).toBe('Typed');
});
