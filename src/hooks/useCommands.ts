import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { StationCommand } from '../domain/commands';
import type { PortKey, ProfileCommand } from '../networking/generated/server';
import { useRuntime } from '../runtime/RuntimeContext';
import { selectConnectionMode } from '../store/liveSelectors';
import { useLiveState } from './useLiveState';

export interface PortControl {
  /** What the station reports; null when it has reported nothing for this port. */
  isOn: boolean | null;
  /** The state that this phone has requested and the station has not confirmed. */
  requestedOn: boolean | null;
  isPending: boolean;
  /** Rejects with an `ApiError`, whose code is `command_timeout` after 8 s. */
  switchPort(on: boolean): Promise<void>;
}

function useSendCommand(
  serial: string,
): (command: StationCommand) => Promise<void> {
  const { connections, liveStore } = useRuntime();
  return command =>
    connections[selectConnectionMode(liveStore.getState(), serial)].sendCommand(
      serial,
      command,
    );
}

export function usePortControl(serial: string, key: PortKey): PortControl {
  const sendCommand = useSendCommand(serial);
  const port = useLiveState(({ readings, pendingCommands }) => {
    const reported = readings[serial]?.telemetry.ports.find(
      other => other.key === key,
    );
    const requested = pendingCommands
      .flatMap(pending =>
        pending.serial === serial && 'port' in pending.command
          ? pending.command.port
          : [],
      )
      .find(other => other.key === key);
    return {
      isOn: reported?.on ?? null,
      requestedOn: requested?.on ?? null,
      isPending: requested !== undefined,
    };
  });
  return { ...port, switchPort: on => sendCommand({ port: { key, on } }) };
}

/** The mutation is pending until the station confirms the profile. */
export function useSaveProfile(
  serial: string,
): UseMutationResult<void, Error, ProfileCommand> {
  const sendCommand = useSendCommand(serial);
  return useMutation({ mutationFn: profile => sendCommand({ profile }) });
}
