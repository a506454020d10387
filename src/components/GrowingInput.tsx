import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE_SCALE } from '@/theme/typography';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

type Props = InputProps & { className?: string };

/** A multiline input that is as tall as its text. It scrolls once it reaches a maximum height in `className`. */
export function GrowingInput({ variant = 'reading', style, className = '', ...inputProps }: Props): ReactNode {
  const { lineHeight, letterSpacing } = TYPE_SCALE[variant];
  return (
    <View className={`overflow-hidden ${className}`}>
      {/* This invisible copy sets the height, so that it also follows text that is restored or cleared in code. */}
      <Text aria-hidden variant={variant} className="opacity-0" style={style}>
        {`${inputProps.value || (inputProps.placeholder ?? '')}\u200b`}
      </Text>
      <Input
        multiline
        variant={variant}
        style={[StyleSheet.absoluteFill, { lineHeight, letterSpacing }, style]}
        {...inputProps}
      />
    </View>
  );
}
