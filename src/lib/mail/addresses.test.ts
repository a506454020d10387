import { isEntryFinished, parseAddresses } from './addresses';
import { listAddresses } from './mailContent';

test.each([
  'a@example.com, b@example.com',
  'a@example.com;b@example.com;',
  'a@example.com\nb@example.com',
  'a@example.com b@example.com',
  '"Kim, Mina" <a@example.com>; 이서연 <b@example.com>',
  'Mina Kim <a@example.com> Leo Rossi <b@example.com>',
  'mailto:a@example.com, <b@example.com>',
])('reads both addresses from %j', (text) => {
  expect(parseAddresses(text)).toEqual(['a@example.com', 'b@example.com']);
});

test('keeps an entry that is not an address', () => {
  expect(parseAddresses('Mina Kim, a@example.com')).toEqual(['Mina Kim', 'a@example.com']);
});

test.each([
  ['a@example.com ', true],
  ['Mina,', true],
  ['a@example.co', false],
  ['Mina ', false],
])('isEntryFinished(%j) is %s', (text, expected) => {
  expect(isEntryFinished(text)).toBe(expected);
});

test('counts an address that is still in the input', () => {
  expect(listAddresses({ addresses: ['a@example.com'], typedText: 'b@example.com' })).toEqual([
    'a@example.com',
    'b@example.com',
  ]);
});

test('counts an address once, whatever its case', () => {
  expect(listAddresses({ addresses: ['a@example.com'], typedText: 'A@example.com' })).toHaveLength(1);
});
