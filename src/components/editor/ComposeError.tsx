import type { ReactNode } from 'react';

import { Text } from '@/components/Text';

type Props = { message: string | undefined; className?: string };

/** Renders nothing without a `message`. */
export function ComposeError({ message, className = '' }: Props): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" weight="regular" color="red" className={`pb-2 ${className}`}>
      {message}
    </Text>
  );
}
