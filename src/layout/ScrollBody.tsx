import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useScrollEndPadding } from './scrollEndPadding';
import { useRefreshControl } from './useRefreshControl';

type Props = { onRefresh?: () => Promise<unknown>; scrollRef?: Ref<ScrollView>; children: ReactNode };

/** Scrolling content of a `ScreenFrame`, with the page margin and 12 points between blocks. */
export function ScrollBody({ onRefresh, scrollRef, children }: Props): ReactNode {
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className="grow gap-3 px-4 pt-1">{children}</View>
    </ScrollView>
  );
}
