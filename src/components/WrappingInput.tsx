import type { ComponentProps, ReactNode } from 'react';

import { GrowingInput } from './GrowingInput';

const LINE_BREAK_PATTERN = /[\r\n]+/g;

type Props = ComponentProps<typeof GrowingInput> & { onChangeText: (text: string) => void };

/** An input whose text wraps but has no line breaks: Return submits, and a pasted line break becomes a space. */
export function WrappingInput({ onChangeText, submitBehavior = 'blurAndSubmit', ...inputProps }: Props): ReactNode {
  return (
    <GrowingInput
      submitBehavior={submitBehavior}
      // react-native-web does not read `submitBehavior`, which overrides this prop on a phone.
      blurOnSubmit
      onChangeText={(text) => onChangeText(text.replace(LINE_BREAK_PATTERN, ' '))}
      {...inputProps}
    />
  );
}
