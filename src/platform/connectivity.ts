import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change; returns the unsubscriber. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default reachability URL belongs to Google.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.headers.has('Soglia-Request-Id'),
    useNativeReachability: false,
  });
  return {
    addListener: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
