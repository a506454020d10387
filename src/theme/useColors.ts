import { createContext, useContext } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the scheme of the nearest `ThemeRoot`. */
export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the color values for props that take no `className`. */
export function useColors(): Palette {
  return PALETTES[useThemeScheme()];
}
