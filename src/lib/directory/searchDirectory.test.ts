import { buildMember } from '@tests/directory';

import { searchMembers } from './searchDirectory';

const MEMBERS = [
  buildMember('jose', 'José Park', { title: 'Minaret engineer', phones: ['+12025550142'] }),
  buildMember('mina', 'Mina Kim', { phones: ['010-1234-5678', '42'] }),
  buildMember('sean', 'Sean O’Neil'),
  buildMember('seoyeon', '이서연', { phones: ['+821099887766'] }),
];

function searchIds(query: string) {
  return searchMembers(MEMBERS, query).map(({ id }) => id);
}

test.each([
  ['a name without its accent', 'JOSE', 'jose'],
  ['name parts in any order', 'kim mi', 'mina'],
  ['a name with another kind of apostrophe', "o'neil", 'sean'],
  ['a title', 'engineer', 'jose'],
  ['an email address', 'seoyeon@harbor', 'seoyeon'],
  ['a Hangul syllable that is still being typed', '이ㅅ', 'seoyeon'],
  ['Hangul initial consonants', 'ㅇㅅㅇ', 'seoyeon'],
  ['a formatted phone number', '(202) 555-0142', 'jose'],
  ['a number pasted from the contacts app', '\u202a+1 (202) 555\u20110142\u202c', 'jose'],
  ['the national spelling of an international number', '010 9988 7766', 'seoyeon'],
  ['the international spelling of a national number', '+82 10 1234 5678', 'mina'],
])('finds %s', (_description, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('lists a name match before a title match', () => {
  expect(searchIds('mina')).toEqual(['mina', 'jose']);
});
