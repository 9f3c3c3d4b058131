import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

export function createNetwork(apiUrl) {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    /** Calls `listener(isConnected)` at once and on each change. Returns the unsubscriber. */
    subscribe(listener) {
      // `isConnected` is null while unknown. A failed request then decides.
      const unsubscribeFromNetwork = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change while the app is suspended, which could leave it read-only.
      const unsubscribeFromAppState = appState.subscribe((isForeground) => {
        if (isForeground) NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    },
  };
}
