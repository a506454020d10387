import {
  createContext,
  createElement,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALES, TYPE_SCALE, type TextVariant } from '@/theme/typography';
import { useColors, useThemeScheme } from '@/theme/useColors';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet provides its own input component, which moves the sheet above the keyboard. */
export const InputComponentContext = createContext<ComponentType<NativeInputProps>>(TextInput);

export type InputProps = Omit<NativeInputProps, 'className'> & { variant?: TextVariant };

/** A text input with the theme's type and colors and no frame. The frame around it shows focus. */
export function Input({ variant = 'reading', style, autoFocus, onFocus, ...inputProps }: InputProps): ReactNode {
  const colors = useColors();
  const [wasFocused, setWasFocused] = useState(false);
  const { fontSize, weight } = TYPE_SCALE[variant];
  return createElement(useContext(InputComponentContext), {
    placeholderTextColor: colors['foreground-muted'],
    maxFontSizeMultiplier: MAX_FONT_SCALES[variant],
    cursorColor: colors.link,
    keyboardAppearance: useThemeScheme(),
    textAlignVertical: inputProps.multiline ? 'top' : 'center',
    style: [
      { fontSize, fontFamily: FONT_FAMILIES[weight], color: colors.foreground },
      { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
      style,
    ],
    // iOS recreates the native view after an ancestor had `display: none`, and would then focus it again.
    autoFocus: autoFocus && !wasFocused,
    onFocus(event) {
      setWasFocused(true);
      onFocus?.(event);
    },
    ...inputProps,
  });
}
