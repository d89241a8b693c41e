export const WARNING_TEMPERATURE_C = 45;
export const CRITICAL_TEMPERATURE_C = 55;

export type TemperatureUnit = 'celsius' | 'fahrenheit';
export type TemperatureLevel = 'normal' | 'warning' | 'critical';

export function getTemperatureLevel(tempC: number | null): TemperatureLevel {
  if (tempC === null || tempC < WARNING_TEMPERATURE_C) {
    return 'normal';
  }
  return tempC < CRITICAL_TEMPERATURE_C ? 'warning' : 'critical';
}

export function convertTemperature(
  tempC: number,
  unit: TemperatureUnit,
): number {
  return unit === 'celsius' ? tempC : (tempC * 9) / 5 + 32;
}
