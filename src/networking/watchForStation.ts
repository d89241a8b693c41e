import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '../domain/ApiError';
import type { NativeServices, Unsubscribe } from '../native/NativeServices';
import type { StationIdentity } from './generated/station';
import { probeStation } from './stationClient';
import type { WifiBinding } from './WifiBinding';

const PROBE_INTERVAL_MS = 2_000;

export interface ProbeResult {
  identity: StationIdentity | null;
  /** True when a device answered, but not with a station's identity. */
  isReplyInvalid: boolean;
}

interface WatchOptions {
  services: NativeServices;
  stationClient: AxiosInstance;
  wifiBinding: WifiBinding;
}

/**
 * Probes the station's address every 2 s in the foreground, and at once after a network change or
 * a return to the app, since a probe on another network can hang until its timeout.
 */
export function watchForStation(
  { services, stationClient, wifiBinding }: WatchOptions,
  onResult: (result: ProbeResult) => void,
): Unsubscribe {
  let probeId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe(): void {
    probeId += 1;
    clearTimeout(timer);
  }

  function restartProbe(): void {
    cancelProbe();
    if (services.appLifecycle.isForeground()) {
      void runProbe(probeId);
    } else {
      void wifiBinding.release();
    }
  }

  async function runProbe(id: number): Promise<void> {
    const result = await probeStation(stationClient).then(
      identity => ({ identity, isReplyInvalid: false }),
      (error: unknown) => ({
        identity: null,
        isReplyInvalid: hasErrorCode(error, 'response_invalid'),
      }),
    );
    if (id === probeId) {
      timer = setTimeout(restartProbe, PROBE_INTERVAL_MS);
      onResult(result);
    }
  }

  // The network subscription reports the current status, which starts the first probe.
  const unsubscribeFromNetwork = services.network.subscribe(restartProbe);
  const unsubscribeFromLifecycle =
    services.appLifecycle.subscribe(restartProbe);
  return () => {
    cancelProbe();
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
    void wifiBinding.release();
  };
}
