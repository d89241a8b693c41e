import { array, boolean, number, object, string } from 'yup';

import type { Telemetry } from '../networking/generated/server';
import { PORT_KEYS } from './commands';
import type { StationModel } from './models';

const CLAMP_TOLERANCE = 5;
const TEMPERATURE_RANGE_C = { min: -60, max: 120 };
const MAX_CHARGE_STEP_PCT = 20;
const CHARGE_STEP_WINDOW_MS = 30_000;

const frameSchema = object({
  socPct: number().required(),
  wattsIn: number().required(),
  wattsOut: number().required(),
  whRemaining: number().required(),
  inputSource: string().required(),
  profileId: string().required(),
  maxChargePct: number().required(),
  minDischargePct: number().required(),
  ports: array(
    object({
      key: string().required().oneOf(PORT_KEYS),
      on: boolean().required(),
      watts: number().required(),
    }),
  ).required(),
})
  .required()
  .strict();

/** Returns the frame to show, or null for a frame to drop. */
export type TelemetryFilter = (
  frame: Telemetry,
  receivedAt: number,
) => Telemetry | null;

/** Applies the server's range and glitch rules to the frames of one station on a direct connection. */
export function createTelemetryFilter(model: StationModel): TelemetryFilter {
  let lastAccepted: { socPct: number; receivedAt: number } | null = null;
  let previousSocPct: number | null = null;

  return (frame, receivedAt) => {
    const telemetry = clampFrame(frame, model);
    if (!telemetry) {
      return null;
    }
    const isNear = (socPct: number | null): boolean =>
      socPct !== null &&
      Math.abs(telemetry.socPct - socPct) <= MAX_CHARGE_STEP_PCT;
    const isPlausible =
      !lastAccepted ||
      receivedAt - lastAccepted.receivedAt >= CHARGE_STEP_WINDOW_MS ||
      isNear(lastAccepted.socPct) ||
      isNear(previousSocPct);

    previousSocPct = telemetry.socPct;
    if (!isPlausible) {
      return null;
    }
    lastAccepted = { socPct: telemetry.socPct, receivedAt };
    return telemetry;
  };
}

function clampFrame(frame: Telemetry, model: StationModel): Telemetry | null {
  if (!frameSchema.isValidSync(frame)) {
    return null;
  }
  const socPct = clampValue(frame.socPct, 100);
  const wattsIn = clampValue(frame.wattsIn, 2 * model.ratedOutputW);
  const wattsOut = clampValue(frame.wattsOut, 2 * model.ratedOutputW);
  const whRemaining = clampValue(frame.whRemaining, 2 * model.capacityWh);
  if (
    socPct === null ||
    wattsIn === null ||
    wattsOut === null ||
    whRemaining === null
  ) {
    return null;
  }
  const { tempC } = frame;
  const isValidTemperature =
    typeof tempC === 'number' &&
    tempC >= TEMPERATURE_RANGE_C.min &&
    tempC <= TEMPERATURE_RANGE_C.max;

  return {
    ...frame,
    socPct: Math.round(socPct),
    wattsIn,
    wattsOut,
    whRemaining,
    tempC: isValidTemperature ? tempC : null,
  };
}

/** Clamps `value` to 0..`max`, or returns null when it is further out than the tolerance. */
function clampValue(value: number, max: number): number | null {
  if (value < -CLAMP_TOLERANCE || value > max + CLAMP_TOLERANCE) {
    return null;
  }
  return Math.min(Math.max(value, 0), max);
}
