import { setTimeout as delay } from 'node:timers/promises';

import type {
  CommandMessage,
  CommandResultMessage,
  ErrorCode,
  ProfileCommand,
} from '../../src/networking/generated/server';
import type { StationCore } from './StationCore';

function isWithinHardwareLimits({
  maxChargePct,
  minDischargePct,
}: ProfileCommand): boolean {
  return (
    maxChargePct >= 50 &&
    maxChargePct <= 100 &&
    minDischargePct >= 0 &&
    minDischargePct <= 50 &&
    maxChargePct - minDischargePct >= 20
  );
}

function findRejectionCode(
  station: StationCore,
  { port, profile, expiresAt }: CommandMessage,
): ErrorCode | null {
  const expiryTime = Date.parse(expiresAt);
  if (Number.isNaN(expiryTime) || Boolean(port) === Boolean(profile)) {
    return 'command_invalid';
  }
  if (expiryTime < station.getTime().getTime()) {
    return 'command_expired';
  }
  if (profile && !isWithinHardwareLimits(profile)) {
    return 'profile_invalid';
  }
  return port?.on && station.power.isDepleted() ? 'charge_too_low' : null;
}

/** Reports the effect before it resolves. Resolves to null when the station ignores commands. */
export async function executeCommand(
  station: StationCore,
  command: CommandMessage,
): Promise<CommandResultMessage | null> {
  station.receivedCommandCount += 1;
  if (station.behavior.ignoresCommands) {
    return null;
  }
  const { commandId, port, profile } = command;
  const code = findRejectionCode(station, command);
  if (code) {
    return { type: 'commandResult', commandId, status: 'rejected', code };
  }

  await delay(station.behavior.commandDelayMs);
  if (port) {
    station.power.setPort(port.key, port.on);
  }
  if (profile) {
    station.power.profile = profile;
  }
  station.sendReport();
  return { type: 'commandResult', commandId, status: 'applied' };
}
