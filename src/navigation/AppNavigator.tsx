import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { SheetHost } from '@/modals/SheetHost';
import { AuthScreen } from '@/screens/auth/AuthScreen';
import { useSessionStore } from '@/stores/session';
import { useColors, useThemeScheme } from '@/theme/useColors';

import { LINKING } from './linking';
import { navigationRef } from './navigationRef';
import { openDeferredItem } from './openItem';
import { STACK_ROUTES } from './stackRoutes';
import { TabNavigator } from './TabNavigator';
import type { RouteDefinition, RouteName } from './types';

const Stack = createNativeStackNavigator();

/** Once the camera has set an orientation, Android lets every screen without one rotate. */
const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false, orientation: 'portrait_up' };
/** Not `presentation: 'modal'`: on iOS a native modal would cover the sheets and toasts. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};
const DOCUMENT_TITLE = { enabled: false };

/** `RouteTable` has checked each component against its own params, which a loop over all routes cannot express. */
const stackRoutes = Object.entries(STACK_ROUTES) as [
  RouteName,
  Omit<RouteDefinition<RouteName>, 'component'> & { component: ComponentType },
][];

function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }),
    [baseTheme, colors],
  );
}

type Props = {
  /** False after a crash, because the link may be what caused it. */
  opensLaunchLink: boolean;
};

export function AppNavigator({ opensLaunchLink }: Props): ReactNode {
  const theme = useNavigationTheme();
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  // Each new container reads the launch link again, but the link belongs to the first session only.
  const hasSignedOut = useSessionStore((session) => session.hasSignedOut);

  // This container has no linking, so the launch link is still unread when the member has signed in.
  if (!isSignedIn) {
    return (
      <NavigationContainer key="auth" theme={theme} documentTitle={DOCUMENT_TITLE}>
        <SheetHost>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Auth" component={AuthScreen} />
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    );
  }

  return (
    <NavigationContainer
      key="signedIn"
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      linking={LINKING}
      initialState={opensLaunchLink && !hasSignedOut ? undefined : { routes: [{ name: 'Tabs' }] }}
      onReady={openDeferredItem}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {stackRoutes.map(([name, { component, isModal, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ ...(isModal && MODAL_OPTIONS), ...options }}
            />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
