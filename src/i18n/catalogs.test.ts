import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

function listKeys(catalog: object, prefix = ''): string[] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

// Korean has only the `other` plural category.
const isSharedKey = (key: string) => !key.endsWith('_one');

test('English and Korean have the same keys', () => {
  expect(listKeys(ko).filter(isSharedKey).sort()).toEqual(listKeys(en).filter(isSharedKey).sort());
});
