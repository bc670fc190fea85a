import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/device/subscription';

export interface NetworkMonitor {
  /** Reports the current link and each change. A link does not prove that the server answers. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe calls a third-party host, and fails on a network with no internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
