import type { ConnectionMode, StationStatus } from '../domain/stationStatus';
import {
  selectConnectionMode,
  selectStationStatus,
} from '../store/liveSelectors';
import { useLiveState } from './useLiveState';

export function useStationStatus(serial: string): StationStatus {
  return useLiveState(state => selectStationStatus(state, serial));
}

export function useConnectionMode(serial: string): ConnectionMode {
  return useLiveState(state => selectConnectionMode(state, serial));
}

/** Returns null while the status of any station is unknown. */
export function useOnlineCount(serials: string[]): number | null {
  return useLiveState(state => {
    const statuses = serials.map(serial => selectStationStatus(state, serial));
    const isUnknown = statuses.some(
      status => status === 'connecting' || status === 'unreachable',
    );
    return isUnknown
      ? null
      : statuses.filter(status => status !== 'offline').length;
  });
}
