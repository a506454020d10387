import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { children: ReactNode; className?: string };

/** Columns of equal width, which become rows when the system text is large. */
export function Columns({ children, className = 'gap-2' }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className={`${isLargeText ? '' : 'flex-row'} ${className}`}>
      {Children.map(children, (column) => column && <View className={isLargeText ? '' : 'flex-1'}>{column}</View>)}
    </View>
  );
}
