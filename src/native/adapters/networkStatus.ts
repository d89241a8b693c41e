import type NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';

import type { AppLifecycle, Network } from '../NativeServices';

/** The IP address tells Wi-Fi networks apart; their names would need location permission. */
function getNetworkKey(state: NetInfoState): string {
  const ipAddress = state.type === 'wifi' ? state.details.ipAddress : null;
  const { type, isConnected, isInternetReachable } = state;
  return JSON.stringify([type, isConnected, isInternetReachable, ipAddress]);
}

export function createNetworkStatus(
  netInfo: typeof NetInfo,
  appLifecycle: AppLifecycle,
  serverUrl: string,
): Pick<Network, 'subscribe'> {
  // This must precede every listener. Without it, iOS probes a Google address.
  netInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: 'GET',
  });

  // A suspended app misses network events.
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      void netInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      let previousKey: string | undefined;
      return netInfo.addEventListener(state => {
        // NetInfo repeats the current state at start and on each refresh.
        const key = getNetworkKey(state);
        if (key !== previousKey) {
          previousKey = key;
          listener({
            isConnected: state.isConnected !== false,
            isServerReachable: state.isInternetReachable ?? null,
          });
        }
      });
    },
  };
}
