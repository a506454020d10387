import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { children: ReactNode };

/** A row of buttons for the `footer` of a screen. It wraps when the system text is large. */
export function FooterBar({ children }: Props): ReactNode {
  const wrapClassName = useIsLargeText() ? 'flex-wrap' : '';
  return <View className={`flex-row items-center gap-2 px-4 py-2.5 ${wrapClassName}`}>{children}</View>;
}
