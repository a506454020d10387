import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ToastHost';
import { SheetHost } from '@/modals/SheetHost';
import { SyncProvider } from '@/services/SyncProvider';
import { AppTheme } from '@/theme/AppTheme';

import type { TestApp } from './engine';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a stack, with the app's providers, sheets and toasts. */
export function renderWithProviders(element: ReactElement, { engine }: TestApp) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SyncProvider engine={engine}>
          <AppTheme>
            <NavigationContainer>
              <SheetHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test">{() => children}</Stack.Screen>
                </Stack.Navigator>
              </SheetHost>
            </NavigationContainer>
            <ToastHost />
          </AppTheme>
        </SyncProvider>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}

export function renderHookWithProviders<Result>(useHook: () => Result, { engine }: TestApp) {
  return renderHook(useHook, { wrapper: ({ children }) => <SyncProvider engine={engine}>{children}</SyncProvider> });
}
