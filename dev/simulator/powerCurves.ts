import type {
  InputSource,
  PortKey,
} from '../../src/networking/generated/server';

export type PortWatts = Record<PortKey, number>;

const SUNRISE_HOUR = 6.5;
const SUNSET_HOUR = 18.5;
const FRIDGE_CYCLE_HOURS = 0.25;

/** Peak input as a fraction of the capacity per hour. */
const CHARGE_RATES: Record<InputSource, number> = {
  none: 0,
  solar: 0.3,
  mains: 0.4,
  vehicle: 0.1,
};

/** Small and deterministic, so that readings move without crossing the on-change threshold. */
function getRipple(hour: number): number {
  return 1 + 0.02 * Math.sin(hour * 900) + 0.015 * Math.sin(hour * 2300);
}

function getDaylightFraction(hour: number): number {
  const dayProgress =
    ((hour % 24) - SUNRISE_HOUR) / (SUNSET_HOUR - SUNRISE_HOUR);
  return dayProgress > 0 && dayProgress < 1
    ? Math.sin(Math.PI * dayProgress) ** 2
    : 0;
}

/** `hour` counts from a local midnight and may exceed 24. */
export function getInputWatts(
  source: InputSource,
  capacityWh: number,
  hour: number,
): number {
  const availability = source === 'solar' ? getDaylightFraction(hour) : 1;
  return capacityWh * CHARGE_RATES[source] * availability * getRipple(hour);
}

/** A router and evening lights on AC, a cycling fridge on 12 V and a phone on USB. */
export function getLoadWatts(hour: number): PortWatts {
  const isEvening = hour % 24 >= 18 && hour % 24 < 23;
  const isCompressorOn = hour % FRIDGE_CYCLE_HOURS < FRIDGE_CYCLE_HOURS * 0.4;
  return {
    ac: (isEvening ? 92 : 34) * getRipple(hour),
    v12: isCompressorOn ? 46 * getRipple(hour + 1) : 2,
    usb: 9 * getRipple(hour + 2),
  };
}
