import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

type Props = { children: ReactNode; className?: string };

/** A card of a few rows with dividers between them. A virtualized list uses `GroupedRow` instead. */
export function RowGroup({ children, className }: Props): ReactNode {
  return (
    <Card padding="none" className={className}>
      {/* The negative margin moves the first row's divider out of the card. */}
      <View className="-mt-px">
        {Children.map(children, (row) => row && <View className="border-t border-border">{row}</View>)}
      </View>
    </Card>
  );
}
