import type { ConnectionMode, Subscription } from '../domain/stationStatus';
import type { FirmwareJob } from '../networking/generated/server';
import type { LiveState, Reading } from './liveStore';

/** Each function returns the part of `state` that changes, for `liveStore.setState`. */

export function putSubscription(
  { subscriptions }: LiveState,
  mode: ConnectionMode,
  serial: string,
  subscription: Subscription | undefined,
): Partial<LiveState> {
  return {
    subscriptions: {
      ...subscriptions,
      [mode]: { ...subscriptions[mode], [serial]: subscription },
    },
  };
}

/** Keeps the stored reading when it is newer, unless a clock change has put it in the future. */
export function putReading(
  { readings }: LiveState,
  serial: string,
  reading: Reading,
): Partial<LiveState> {
  const storedAt = readings[serial]?.receivedAt ?? 0;
  if (storedAt > reading.receivedAt && storedAt <= Date.now()) {
    return {};
  }
  return { readings: { ...readings, [serial]: reading } };
}

export function putFirmwareJob(
  { firmwareJobs }: LiveState,
  serial: string,
  job: FirmwareJob | null,
): Partial<LiveState> {
  const entry = job ? { job, receivedAt: Date.now() } : undefined;
  return { firmwareJobs: { ...firmwareJobs, [serial]: entry } };
}
