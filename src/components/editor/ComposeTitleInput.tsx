import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GrowingInput } from '@/components/GrowingInput';

import { ComposeError } from './ComposeError';

const LINE_BREAK_PATTERN = /[\r\n]+/g;

export type ComposeTitleProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange: (title: string) => void;
  error?: string;
};

type Props = ComposeTitleProps & { autoFocus: boolean; onSubmit: () => void };

/** A title wraps but has no line breaks: Return calls `onSubmit`, and a pasted line break becomes a space. */
export function ComposeTitleInput({ label, value, onChange, error, autoFocus, onSubmit }: Props): ReactNode {
  return (
    <View>
      <GrowingInput
        variant="title"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(LINE_BREAK_PATTERN, ' '))}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        // react-native-web does not read `submitBehavior`, which overrides this prop on a phone.
        blurOnSubmit
        onSubmitEditing={onSubmit}
        style={{ paddingTop: 11, paddingBottom: 11 }}
      />
      <ComposeError message={error} />
    </View>
  );
}
