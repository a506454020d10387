import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { children?: ReactNode };

/** Two columns of `TileCell`s. A cell that is alone in its row takes the full width. */
export function TileGrid({ children }: Props): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Takes a whole row when the system text is large. */
export function TileCell({ children }: Props): ReactNode {
  return <View className={`grow ${useIsLargeText() ? 'w-full' : 'w-2/5'}`}>{children}</View>;
}
