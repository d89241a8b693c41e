import { FIRMWARE_STALL_TIMEOUT_MS } from '../domain/firmwareJob';
import {
  getSubscriptionStatus,
  type ConnectionMode,
  type StationStatus,
} from '../domain/stationStatus';
import type { LiveState } from './liveStore';

/** Why this phone has no connection to the server. */
export type ServerProblem = 'noInternet' | 'serverUnreachable' | 'directMode';

export function selectServerProblem(state: LiveState): ServerProblem | null {
  if (state.isServerPaused) {
    return 'directMode';
  }
  if (!state.hasNetwork) {
    return 'noInternet';
  }
  return state.socketStates.remote === 'disconnected'
    ? 'serverUnreachable'
    : null;
}

/** A station whose access point is lost stays direct until the server can take over. */
export function selectConnectionMode(
  state: LiveState,
  serial: string,
): ConnectionMode {
  const { remote, direct } = state.subscriptions;
  const isDirect =
    state.directIdentity?.serial === serial &&
    (direct[serial] || !remote[serial]);
  return isDirect ? 'direct' : 'remote';
}

export function selectStationStatus(
  state: LiveState,
  serial: string,
): StationStatus {
  const mode = selectConnectionMode(state, serial);
  const subscription = state.subscriptions[mode][serial];
  // A reboot takes the access point down too, so a direct station needs no subscription for this status.
  if (isRebooting(state, serial) && (subscription || mode === 'direct')) {
    return 'updating';
  }
  if (subscription) {
    return getSubscriptionStatus(subscription, state.now);
  }
  const isUnreachable =
    mode === 'direct'
      ? state.socketStates.direct === 'disconnected'
      : selectServerProblem(state) !== null;
  return isUnreachable ? 'unreachable' : 'connecting';
}

function isRebooting(
  { firmwareJobs, now }: LiveState,
  serial: string,
): boolean {
  const entry = firmwareJobs[serial];
  return (
    entry?.job.state === 'rebooting' &&
    now - entry.receivedAt < FIRMWARE_STALL_TIMEOUT_MS
  );
}
