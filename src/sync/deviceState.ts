import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to TanStack Query's managers, from which the rest of the app reads them. */
export function observeDeviceState(): () => void {
  // NetInfo's probe requests a Google address, which says nothing about a server on a company network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );

  // `inactive` counts as foreground: iOS reports it during a permission prompt or in the app switcher.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
