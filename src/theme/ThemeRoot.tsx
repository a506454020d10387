import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './colors';
import { ColorSchemeContext } from './useColors';

/** Converts `#RRGGBB` to the `R G B` form that Tailwind's opacity modifiers need. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function buildColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--color-${name}`, toRgbChannels(hex)])),
  );
}

const COLOR_VARIABLES = { light: buildColorVariables(PALETTES.light), dark: buildColorVariables(PALETTES.dark) };

type Props = { scheme: ColorScheme; className?: string; children: ReactNode };

/** Applies `scheme` to color classes and `useColors`. Nest it to keep a subtree dark, as the camera does. */
export function ThemeRoot({ scheme, className = 'flex-1', children }: Props): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
