import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WrappingInput } from '@/components/WrappingInput';

import { ComposeError } from './ComposeError';

export type ComposeTitleProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange: (title: string) => void;
  error?: string;
};

type Props = ComposeTitleProps & { autoFocus: boolean; onSubmit: () => void };

export function ComposeTitleInput({ label, value, onChange, error, autoFocus, onSubmit }: Props): ReactNode {
  return (
    <View className={error ? 'mb-2 border-b border-red' : ''}>
      <WrappingInput
        variant="title"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={{ paddingTop: 11, paddingBottom: 11 }}
      />
      <ComposeError message={error} />
    </View>
  );
}
