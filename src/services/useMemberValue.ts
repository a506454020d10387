import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './account';
import { useStorageErrorHandler } from './useStorageErrorHandler';

/** State that outlives a restart and is erased at sign-out. Components that use the same `key` share it. */
export function useMemberValue<Value>(
  key: string,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void, isLoaded: boolean] {
  const { values, platform } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  const value = useStore(values.store, (state) => state[key] as Value | undefined);
  const isLoaded = useStore(values.store, (state) => key in state);

  useEffect(() => {
    values.loadValue(key).catch(platform.crashReporter.recordError);
  }, [values, platform, key]);

  const setValue = useCallback(
    (newValue: Value) => void values.setValue(key, newValue).catch(handleStorageError),
    [values, key, handleStorageError],
  );
  return [value === undefined ? defaultValue : value, setValue, isLoaded];
}
