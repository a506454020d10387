import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export type FieldProps = { label: string; isLabelHidden?: boolean; hint?: string; error?: string };

type Props = FieldProps & { children: ReactNode };

/** The label above a form control, and its error or hint below. */
export function Field({ label, isLabelHidden = false, hint, error, children }: Props): ReactNode {
  const note = error || hint;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="secondary" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          weight="regular"
          color={error ? 'red' : 'foreground-muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
