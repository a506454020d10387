import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionName, PermissionState } from '@/platform/permissions';
import { usePlatform } from '@/platform/PlatformContext';
import { MEMORY_ONLY } from '@/sync/queryCache';

export const PERMISSION_NAMES: readonly PermissionName[] = ['notifications', 'camera', 'microphone', 'contacts'];

type PermissionControls = {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system prompt if one is still allowed, and resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
};

/** Reads a permission without prompting, and again whenever the app returns to the foreground, as from Settings. */
export function usePermission(name: PermissionName): PermissionControls {
  const { permissions, crashReporter } = usePlatform();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const readState = (): void => void permissions.getState(name).then(setState, crashReporter.recordError);
    readState();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readState();
    });
    return () => subscription.remove();
  }, [crashReporter, name, permissions]);

  const requestAccess = useCallback(async () => {
    const nextState = await permissions.requestAccess(name);
    setState(nextState);
    return nextState === 'granted';
  }, [name, permissions]);

  return { state, requestAccess };
}

/** Reads again whenever `isVisible` turns true or the app returns to the foreground. */
export function useDeniedPermissionCount(isVisible: boolean): number {
  const { permissions } = usePlatform();
  const { data: states = [] } = useQuery({
    queryKey: ['permissionStates'],
    queryFn: () => Promise.all(PERMISSION_NAMES.map((name) => permissions.getState(name))),
    enabled: isVisible,
    staleTime: 0,
    meta: MEMORY_ONLY,
  });
  return states.filter((state) => state === 'denied').length;
}
