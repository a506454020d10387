import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/Text';

const MIN_WIDTH = 38;

type Props = { label: string; className?: string };

/** The label of a compose screen's field. Its minimum width aligns the values of adjacent fields. */
export function ComposeLabel({ label, className }: Props): ReactNode {
  const minWidth = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Text variant="secondary" color="foreground-muted" className={className} style={{ minWidth }}>
      {label}
    </Text>
  );
}
