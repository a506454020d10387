import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { reserveFooterHeight } from '@/stores/toast';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { children: ReactNode };

/** A row of buttons for the `footer` of a screen. It wraps when the system text is large. */
export function FooterBar({ children }: Props): ReactNode {
  const wrapClassName = useIsLargeText() ? 'flex-wrap' : '';
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => reserveFooterHeight(height), [height]));
  return (
    <View
      className={`flex-row items-center gap-2 px-4 py-2.5 ${wrapClassName}`}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
