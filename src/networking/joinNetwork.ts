import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '../domain/ApiError';
import type { JoinFailure, SetupStage } from '../domain/stationSetup';
import {
  joinWifiNetwork,
  WifiError,
  type WifiJoinRequest,
  type WifiStatus,
} from './generated/station';
import { probeStation, readWifiStatus } from './stationClient';

const POLL_INTERVAL_MS = 1_000;
/** An access point that is away for this long is not expected back. */
const ACCESS_POINT_TIMEOUT_MS = 10_000;
const MAX_INVALID_REPLY_COUNT = 5;

export interface JoinOptions {
  stationClient: AxiosInstance;
  serial: string;
  request: WifiJoinRequest;
  /** Epoch milliseconds. Timers pause in the background, so each poll compares it with the clock. */
  deadline: number;
  signal: AbortSignal;
  onStageChange(stage: SetupStage): void;
}

/**
 * Sends Wi-Fi credentials to the station and follows its progress. Resolves to null when the
 * station has reached the server, or when only the server can tell because the access point is gone.
 */
export async function joinNetwork(
  options: JoinOptions,
): Promise<JoinFailure | null> {
  const { stationClient, request, signal, onStageChange } = options;
  // The phone may have moved to another network, which must not receive the password.
  if (!(await isStationPresent(options)) || signal.aborted) {
    return 'station_unreachable';
  }
  try {
    await joinWifiNetwork(request, stationClient);
  } catch (error) {
    // The access point can drop between accepting the request and answering it.
    if (!isConnectionFailure(error)) {
      return 'response_invalid';
    }
  }
  onStageChange('joining');
  return pollStatus(options);
}

async function pollStatus(options: JoinOptions): Promise<JoinFailure | null> {
  const { deadline, signal, onStageChange } = options;
  let lastReplyAt = Date.now();
  let invalidReplyCount = 0;

  while (!signal.aborted) {
    const status = await requestStatus(options);
    if (status === 'unreachable') {
      if (
        Date.now() >= Math.min(lastReplyAt + ACCESS_POINT_TIMEOUT_MS, deadline)
      ) {
        return null;
      }
    } else if (status === 'invalid' || status.state === 'idle') {
      invalidReplyCount += 1;
      if (invalidReplyCount === MAX_INVALID_REPLY_COUNT) {
        return 'response_invalid';
      }
    } else if (status.state === 'cloudConnected') {
      onStageChange('claiming');
      return null;
    } else if (status.state === 'failed') {
      return (
        Object.values(WifiError).find(error => error === status.error) ??
        'response_invalid'
      );
    } else if (Date.now() >= deadline) {
      return 'join_timeout';
    } else {
      lastReplyAt = Date.now();
      invalidReplyCount = 0;
      onStageChange(status.state === 'joined' ? 'connecting' : 'joining');
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

async function requestStatus(
  options: JoinOptions,
): Promise<WifiStatus | 'invalid' | 'unreachable'> {
  try {
    return await readWifiStatus(options.stationClient);
  } catch (error) {
    // A phone that has fallen back to its own network may get an answer from the router there.
    return !isConnectionFailure(error) && (await isStationPresent(options))
      ? 'invalid'
      : 'unreachable';
  }
}

async function isStationPresent({
  stationClient,
  serial,
}: JoinOptions): Promise<boolean> {
  const identity = await probeStation(stationClient).catch(() => null);
  return identity?.serial === serial;
}

function isConnectionFailure(error: unknown): boolean {
  return hasErrorCode(error, 'network_unreachable', 'timeout');
}
