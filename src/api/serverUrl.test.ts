import { buildSocketUrl, isAllowedServerUrl, normalizeServerUrl } from './serverUrl';

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
});

test.each([
  [' crewday.example.com ', 'https://crewday.example.com'],
  ['Https://example.com/crewday/', 'https://example.com/crewday'],
  ['example.com:8443', 'https://example.com:8443'],
])('normalizes %j to %s', (address, expectedUrl) => {
  expect(normalizeServerUrl(address)).toBe(expectedUrl);
});

test.each([
  ['https://example.com', true],
  ['http://example.com', false],
  ['ftp://example.com', false],
  ['https://', false],
])('in a release build %s has isAllowed=%s', (serverUrl, isAllowed) => {
  Object.assign(globalThis, { __DEV__: false });

  expect(isAllowedServerUrl(serverUrl)).toBe(isAllowed);
});

test('the socket of an https server uses wss', () => {
  expect(buildSocketUrl('https://example.com/crewday', 'a+b')).toBe('wss://example.com/crewday/ws?token=a%2Bb');
});
