import { getTemperatureLevel } from '../../domain/temperature';
import type { Telemetry } from '../../networking/generated/server';

const LOW_CHARGE_PCT = 20;

export const WARNING_TONES = {
  criticalTemperature: 'danger',
  highTemperature: 'warning',
  lowCharge: 'warning',
} as const;

export type Warning = keyof typeof WARNING_TONES;

export function getChargeWarning({
  socPct,
}: Pick<Telemetry, 'socPct'>): Warning | null {
  return socPct <= LOW_CHARGE_PCT ? 'lowCharge' : null;
}

export function getTemperatureWarning({
  tempC,
}: Pick<Telemetry, 'tempC'>): Warning | null {
  const level = getTemperatureLevel(tempC);
  if (level === 'normal') {
    return null;
  }
  return level === 'critical' ? 'criticalTemperature' : 'highTemperature';
}
