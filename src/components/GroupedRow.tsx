import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that consecutive cells of a virtualized list look like a single card. */
export function GroupedRow({ isFirst, isLast, children }: Props): ReactNode {
  const edgeClassName = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-t border-border bg-surface ${edgeClassName}`}>{children}</View>
  );
}
