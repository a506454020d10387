import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './clock';

afterEach(() => jest.useRealTimers());

test('the date advances at local midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-09');
});
