import type {
  PortCommand,
  PortKey,
  ProfileCommand,
  Telemetry,
} from '../networking/generated/server';
import { getActiveProfile, isSameProfile } from './profiles';

export const COMMAND_TIMEOUT_MS = 8_000;
export const PORT_KEYS: PortKey[] = ['ac', 'v12', 'usb'];

export type StationCommand =
  { port: PortCommand } | { profile: ProfileCommand };

/** Whether `telemetry` shows the state that `command` requests. */
export function isCommandApplied(
  command: StationCommand,
  telemetry: Telemetry,
): boolean {
  if ('profile' in command) {
    return isSameProfile(command.profile, getActiveProfile(telemetry));
  }
  const { key, on } = command.port;
  return telemetry.ports.some(
    port => port.key === key && port.on === on && !port.pending,
  );
}
