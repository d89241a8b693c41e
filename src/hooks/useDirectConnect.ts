import { useEffect } from 'react';

import type { Station } from '../networking/generated/server';
import type { StationIdentity } from '../networking/generated/station';
import { STATIONS_KEY } from '../networking/stationsQuery';
import { useRuntime } from '../runtime/RuntimeContext';
import { useLiveState } from './useLiveState';

export interface DirectConnectState {
  /** The station that answered last, supported or not. */
  identity: StationIdentity | null;
  isConnected: boolean;
}

/** Starts direct mode, which outlives the calling component. */
export function useDirectConnect(): DirectConnectState {
  const { connections } = useRuntime();
  useEffect(() => connections.direct.start(), [connections]);
  return useLiveState(({ directIdentity, socketStates }) => ({
    identity: directIdentity,
    isConnected: socketStates.direct === 'ready',
  }));
}

interface OpenRoute {
  name: string;
  params?: object;
}

/**
 * Returns a listener for the routes of the stack. It ends direct mode unless Direct Connect or a
 * screen of the direct station is open, or that station has a card on Station List.
 */
export function useEndUnusedDirectMode(): (
  routes: readonly OpenRoute[],
) => void {
  const { connections, liveStore, queryClient } = useRuntime();
  return routes => {
    const directSerial = liveStore.getState().directIdentity?.serial;
    const shownSerials = [
      ...routes.flatMap(({ params }) =>
        params && 'serial' in params ? [params.serial] : [],
      ),
      ...(queryClient.getQueryData<Station[]>(STATIONS_KEY) ?? []).map(
        ({ serial }) => serial,
      ),
    ];
    const isInUse =
      routes.some(({ name }) => name === 'DirectConnect') ||
      shownSerials.some(serial => serial === directSerial);
    if (!isInUse) {
      connections.direct.stop();
    }
  };
}
