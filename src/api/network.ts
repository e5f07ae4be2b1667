import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Resolves as soon as the device is online. */
export function waitUntilOnline(): Promise<void> {
  return new Promise((resolve) => {
    if (onlineManager.isOnline()) return resolve();
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Makes queries pause while offline and refetch on reconnect or on return to the foreground. */
export function connectQueryManagers(): void {
  // NetInfo's reachability probe calls a third-party host, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS does not report network changes that happen while the app is in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
