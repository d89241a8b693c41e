import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  JOIN_TIMEOUT_MS,
  type JoinFailure,
  type SetupFailure,
  type SetupStage,
} from '../domain/stationSetup';
import type { WifiCredentials } from '../domain/wifi';
import type { Station } from '../networking/generated/server';
import { joinNetwork } from '../networking/joinNetwork';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePendingClaims } from './usePendingClaims';
import { useStations } from './useStations';

export interface SetupTarget {
  serial: string;
  modelName: string;
}

export type SetupState =
  | { status: 'idle' }
  /** `claiming` waits for the server. Its stage is the last one that the station reported. */
  | { status: 'joining' | 'claiming'; stage: SetupStage }
  | { status: 'failed'; failure: SetupFailure }
  | { status: 'succeeded'; station: Station };

export interface StationSetup {
  state: SetupState;
  start: (credentials: WifiCredentials) => Promise<void>;
  /** Stops the attempt and discards its claim. Unmounting instead leaves the claim to finish by itself. */
  cancel: () => void;
}

interface Attempt {
  stage: SetupStage;
  isJoinOver: boolean;
  failure: JoinFailure | null;
}

/** Joins the station to a Wi-Fi network, then follows its claim until the station is on the profile. */
export function useStationSetup({
  serial,
  modelName,
}: SetupTarget): StationSetup {
  const { services, stationClient, wifiBinding, connections, pendingClaims } =
    useRuntime();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function start({
    ssid,
    password,
    hidden,
  }: WifiCredentials): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const claimSecret = createUuid();
    const deadline = Date.now() + JOIN_TIMEOUT_MS;

    function updateAttempt(change: Partial<Attempt>): void {
      if (!signal.aborted) {
        setAttempt(current => current && { ...current, ...change });
      }
    }

    // The claim waits for the server connection, which resumes when the last lease ends.
    const releaseLease = wifiBinding.acquireLease();
    signal.addEventListener('abort', releaseLease);
    connections.direct.stop();
    setAttempt({ stage: 'sending', isJoinOver: false, failure: null });
    pendingClaims.put({
      request: {
        serial,
        claimSecret,
        name: modelName,
        timeZone: services.device.getTimeZone(),
      },
      deadline,
      failure: null,
    });
    const failure = await joinNetwork({
      stationClient,
      serial,
      request: { ssid, password, hidden, claimSecret },
      deadline,
      signal,
      onStageChange: stage => updateAttempt({ stage }),
    });
    if (failure && !signal.aborted) {
      pendingClaims.discard(serial);
    }
    updateAttempt({ isJoinOver: true, failure });
    releaseLease();
  }

  function cancel(): void {
    abortController.current?.abort();
    pendingClaims.discard(serial);
    setAttempt(null);
  }

  return { state: useSetupState(serial, attempt), start, cancel };
}

function useSetupState(serial: string, attempt: Attempt | null): SetupState {
  const claim = usePendingClaims().claims.find(
    ({ request }) => request.serial === serial,
  );
  const station = useStations().data?.find(other => other.serial === serial);
  if (!attempt) {
    return { status: 'idle' };
  }
  const failure = attempt.failure ?? claim?.failure;
  if (failure) {
    return { status: 'failed', failure };
  }
  if (!attempt.isJoinOver) {
    return { status: 'joining', stage: attempt.stage };
  }
  return !claim && station
    ? { status: 'succeeded', station }
    : { status: 'claiming', stage: attempt.stage };
}
