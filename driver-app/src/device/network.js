import NetInfo from '@react-native-community/netinfo';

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
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
