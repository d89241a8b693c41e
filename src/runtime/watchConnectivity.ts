import type { NetworkStatus } from '../native/NativeServices';
import type { CoreRuntime } from './Runtime';

/** Reconnects at once on foreground and on a network change, since either can leave a socket dead without an event. */
export function watchConnectivity({
  services,
  liveStore,
  wifiBinding,
  connections,
}: CoreRuntime): void {
  let previousStatus: NetworkStatus | null = null;

  services.network.subscribe(status => {
    const isChange =
      previousStatus !== null &&
      !isFirstReachabilityResult(previousStatus, status);
    previousStatus = status;
    liveStore.setState({ hasNetwork: status.isConnected });
    if (isChange) {
      // The binding names one network, which may be gone. The next station call binds again.
      void wifiBinding.release();
      connections.remote.reconnect();
      connections.direct.reconnect();
    }
  });

  services.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      connections.remote.reconnect();
    }
  });
}

/** The reachability check of a network reports a moment after the network itself, which is not another change. */
function isFirstReachabilityResult(
  previous: NetworkStatus,
  current: NetworkStatus,
): boolean {
  return (
    previous.isConnected &&
    current.isConnected &&
    previous.isServerReachable === null &&
    current.isServerReachable !== null
  );
}
