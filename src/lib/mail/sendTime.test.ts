import { listSendTimePresets } from './sendTime';

afterEach(() => jest.useRealTimers());

test.each([
  ['Friday morning', '2026-06-05T09:00', ['thisAfternoon', 'tomorrowMorning', 'tomorrowAfternoon', 'mondayMorning']],
  ['Friday at 12:58', '2026-06-05T12:58', ['tomorrowMorning', 'tomorrowAfternoon', 'mondayMorning']],
  ['Sunday evening', '2026-06-07T20:00', ['tomorrowMorning', 'tomorrowAfternoon']],
])('offers only valid and distinct presets on %s', (_description, localTime, expectedNames) => {
  jest.useFakeTimers({ now: new Date(localTime) });

  expect(listSendTimePresets().map(({ name }) => name)).toEqual(expectedNames);
});
