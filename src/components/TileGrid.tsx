import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

type Props = { children?: ReactNode };

/** Two columns of `TileCell`s. A cell that is alone in its row takes the full width. */
export function TileGrid({ children }: Props): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Takes a whole row when the system text is large. */
export function TileCell({ children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View className={`grow ${fontScale >= SINGLE_COLUMN_FONT_SCALE ? 'w-full' : 'w-2/5'}`}>{children}</View>;
}
