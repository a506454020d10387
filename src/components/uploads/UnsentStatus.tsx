import type { ReactNode } from 'react';

import { Text } from '../Text';

type Props = { text: string; errorMessage?: string };

/** The last line of a row. An error replaces `text` and is never truncated. */
export function UnsentStatus({ text, errorMessage }: Props): ReactNode {
  return (
    <Text variant="caption" color={errorMessage ? 'red' : 'foreground-muted'} className="mt-[3px]">
      {errorMessage ?? text}
    </Text>
  );
}
