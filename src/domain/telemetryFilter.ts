import { array, boolean, number, object, string } from 'yup';

import type {
  InputSource,
  PortState,
  Telemetry,
} from '../networking/generated/server';
import { PORT_KEYS } from './commands';
import type { StationModel } from './models';
import { FIXED_PROFILES } from './profiles';

const CLAMP_TOLERANCE = 5;
const TEMPERATURE_RANGE_C = { min: -60, max: 120 };
const MAX_CHARGE_STEP_PCT = 20;
const CHARGE_STEP_WINDOW_MS = 30_000;
const KNOWN_INPUT_SOURCES: InputSource[] = ['mains', 'solar', 'vehicle'];

const frameSchema = object({
  socPct: number().required(),
  wattsIn: number().required(),
  wattsOut: number().required(),
  whRemaining: number().required(),
  maxChargePct: number().required(),
  minDischargePct: number().required(),
  ports: array(
    object({
      key: string().required(),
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
    const telemetry = normalizeFrame(frame, model);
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

/** An input source, profile or port that newer firmware adds does not drop the frame. */
function normalizeFrame(
  frame: Telemetry,
  model: StationModel,
): Telemetry | null {
  if (!frameSchema.isValidSync(frame)) {
    return null;
  }
  const socPct = clampValue(frame.socPct, 100);
  const wattsIn = clampValue(frame.wattsIn, 2 * model.ratedOutputW);
  const wattsOut = clampValue(frame.wattsOut, 2 * model.ratedOutputW);
  const whRemaining = clampValue(frame.whRemaining, 2 * model.capacityWh);
  const ports = normalizePorts(frame.ports, 2 * model.ratedOutputW);
  if (
    ports === null ||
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
    ports,
    inputSource: KNOWN_INPUT_SOURCES.includes(frame.inputSource)
      ? frame.inputSource
      : 'none',
    profileId:
      FIXED_PROFILES.find(({ id }) => id === frame.profileId)?.id ?? 'custom',
  };
}

/** Omits unknown ports. Returns null when the watts of a known port are out of range. */
function normalizePorts(
  reported: PortState[],
  maxWatts: number,
): PortState[] | null {
  const ports: PortState[] = [];
  for (const port of reported.filter(({ key }) => PORT_KEYS.includes(key))) {
    const watts = clampValue(port.watts, maxWatts);
    if (watts === null) {
      return null;
    }
    ports.push({ ...port, watts });
  }
  return ports;
}

/** Clamps `value` to 0..`max`, or returns null when it is further out than the tolerance. */
function clampValue(value: number, max: number): number | null {
  if (value < -CLAMP_TOLERANCE || value > max + CLAMP_TOLERANCE) {
    return null;
  }
  return Math.min(Math.max(value, 0), max);
}
