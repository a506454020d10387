import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '@/lib/media/geometry';

type Props = { className?: string; children: (size: Size) => ReactNode };

/** Takes the free space of its parent and renders `children` once that size is known. */
export function MeasuredArea({ className = '', children }: Props): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View className={`flex-1 overflow-hidden ${className}`} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && children(size)}
    </View>
  );
}
