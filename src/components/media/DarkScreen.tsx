import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeRoot } from '@/theme/ThemeRoot';

type Props = { children: ReactNode };

/** The black frame of the camera, the review and the viewer, in both color schemes. */
export function DarkScreen({ children }: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeRoot scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </View>
    </ThemeRoot>
  );
}
