import type { ReactNode } from 'react';

import { Text } from './Text';

type Props = { text: string; className?: string };

/** An explanation under a list or a group of rows. */
export function Footnote({ text, className = '' }: Props): ReactNode {
  return (
    <Text variant="label" weight="regular" color="foreground-muted" className={`px-0.5 ${className}`}>
      {text}
    </Text>
  );
}
