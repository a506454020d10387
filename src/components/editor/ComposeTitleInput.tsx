import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Input } from '@/components/Input';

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
    <View>
      <Input
        variant="title"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={{ minHeight: 48 }}
      />
      <ComposeError message={error} />
    </View>
  );
}
