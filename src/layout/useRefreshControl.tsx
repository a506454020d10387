import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/services/network';
import { useColors } from '@/theme/useColors';

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch is paused and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors['foreground-muted']}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
