import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

function pressBackOnScreen({ isFocused }: { isFocused: boolean }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: () => isFocused } as ContextType<typeof NavigationContext>;
  const onBack = jest.fn();
  renderHook(() => useHardwareBack(true, onBack), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const handleBack = addListener.mock.lastCall?.[1] as () => boolean;
  return { isHandled: handleBack(), callCount: onBack.mock.calls.length };
}

test('the screen in view handles Back', () => {
  expect(pressBackOnScreen({ isFocused: true })).toEqual({ isHandled: true, callCount: 1 });
});

test('a screen under another one leaves Back to the navigator', () => {
  expect(pressBackOnScreen({ isFocused: false })).toEqual({ isHandled: false, callCount: 0 });
});
