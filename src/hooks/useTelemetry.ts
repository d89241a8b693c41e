import dayjs from 'dayjs';

import type { Telemetry } from '../networking/generated/server';
import { useFormatter } from './useFormatter';
import { useLiveState } from './useLiveState';

/** Selects from the newest reading, live or not. Returns null when the station has never reported. */
export function useTelemetry<Value>(
  serial: string,
  selector: (telemetry: Telemetry) => Value,
): Value | null {
  return useLiveState(({ readings }) => {
    const reading = readings[serial];
    return reading ? selector(reading.telemetry) : null;
  });
}

/** Returns the age of the newest reading in words, such as "2 h ago", or null when there is none. */
export function useLastSeenText(serial: string): string | null {
  const formatter = useFormatter();
  const ageMinutes = useLiveState(({ readings, now }) => {
    const reading = readings[serial];
    return reading
      ? Math.max(0, dayjs(now).diff(reading.receivedAt, 'minute'))
      : null;
  });
  return ageMinutes === null ? null : formatter.formatAge(ageMinutes);
}
