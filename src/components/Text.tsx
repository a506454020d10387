import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { FONT_FAMILIES, MAX_FONT_SCALES, TYPE_SCALE, type FontWeight, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

type SpanProps = TextProps & { weight?: FontWeight; color?: ColorName };
type Props = SpanProps & { variant?: TextVariant };

/** Size, weight and color come from props. `className` is for layout and alignment. */
export function Text({ variant = 'row', weight, color = 'foreground', style, ...textProps }: Props): ReactNode {
  const { weight: defaultWeight, ...metrics } = TYPE_SCALE[variant];
  return (
    <Span
      weight={weight ?? defaultWeight}
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[metrics, style]}
      {...textProps}
    />
  );
}

/** A run inside a `Text`. It inherits whatever it does not set. */
export function Span({ weight, color, style, ...textProps }: SpanProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[weight && { fontFamily: FONT_FAMILIES[weight] }, color && { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
