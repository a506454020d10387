import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode };

/** A row of buttons for the `footer` of a screen. */
export function FooterBar({ children }: Props): ReactNode {
  return <View className="flex-row items-center gap-2 px-4 py-2.5">{children}</View>;
}
