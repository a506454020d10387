import { getInitials, joinDetails } from './formatText';

test.each([
  ['Mina Kim', 'MK'],
  ['  ana maria da silva ', 'AS'],
  ['Omar', 'O'],
  ['김민아', '민아'],
  ['', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joinDetails skips missing parts', () => {
  expect(joinDetails('Daily', null, '', false, '3 photos')).toBe('Daily · 3 photos');
});
