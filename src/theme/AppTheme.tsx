import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { PALETTES } from './colors';
import { ThemeRoot } from './ThemeRoot';

type Props = { children: ReactNode };

/** Applies the appearance preference to the app, the status bar, the window and the system's dialogs. */
export function AppTheme({ children }: Props): ReactNode {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].background), [scheme]);

  return (
    <ThemeRoot scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeRoot>
  );
}
