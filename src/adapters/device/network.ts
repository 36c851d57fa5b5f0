import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types';

/**
 * Reports the link's state only. A link that carries nothing is detected by requests that get no
 * response, so NetInfo's reachability probe, which calls a Google address on iOS, is turned off.
 */
export function createNetworkMonitor(): NetworkMonitor {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
