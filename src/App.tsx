import './theme/global.css';

import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import { ErrorBoundary } from './layout/ErrorBoundary';
import { AppNavigator } from './navigation/AppNavigator';
import { openItem } from './navigation/openItem';
import type { ItemReference } from './navigation/types';
import { usePlatform } from './platform/PlatformContext';
import { SyncProvider } from './services/SyncProvider';
import { loadPreferences } from './stores/preferences';
import { useSessionStore } from './stores/session';
import type { SyncEngine } from './sync/engine';
import { AppTheme } from './theme/AppTheme';
import { FONT_SOURCES } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the preferences and the stored session have been read. */
function useIsLaunched(engine: SyncEngine): boolean {
  const { crashReporter } = engine.platform;
  const [hasResources, setHasResources] = useState(false);
  const isSessionRestored = useSessionStore((session) => session.status !== 'restoring');
  const isLaunched = hasResources && isSessionRestored;

  useEffect(() => {
    // The app works with the system font and the default preferences, so a failure does not block the launch.
    Promise.all([loadFonts(FONT_SOURCES), loadPreferences()])
      .catch(crashReporter.recordError)
      .finally(() => setHasResources(true));
  }, [crashReporter]);

  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  return isLaunched;
}

function AppContent(): ReactNode {
  const { crashReporter, notificationTray } = usePlatform();
  const [hasCrashed, setHasCrashed] = useState(false);
  useEffect(() => notificationTray.onOpen((source) => openItem(source as ItemReference)), [notificationTray]);

  function recordCrash(error: Error): void {
    crashReporter.recordError(error);
    setHasCrashed(true);
  }

  return (
    <AppTheme>
      <ErrorBoundary onError={recordCrash}>
        <AppNavigator opensLaunchLink={!hasCrashed} />
      </ErrorBoundary>
      <ToastHost />
    </AppTheme>
  );
}

type Props = { engine: SyncEngine };

export function App({ engine }: Props): ReactNode {
  if (!useIsLaunched(engine)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SyncProvider engine={engine}>
            <AppContent />
          </SyncProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
