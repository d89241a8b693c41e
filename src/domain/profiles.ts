import { number, object } from 'yup';

import type { ProfileCommand, Telemetry } from '../networking/generated/server';

export const CEILING_RANGE_PCT = { min: 50, max: 100 };
export const FLOOR_RANGE_PCT = { min: 0, max: 50 };
export const MIN_PROFILE_SPAN_PCT = 20;

export const FIXED_PROFILES: ProfileCommand[] = [
  { id: 'max', maxChargePct: 100, minDischargePct: 0 },
  { id: 'balanced', maxChargePct: 95, minDischargePct: 5 },
  { id: 'conservative', maxChargePct: 80, minDischargePct: 20 },
];

const customProfileSchema = object({
  maxChargePct: number()
    .required()
    .integer()
    .min(CEILING_RANGE_PCT.min)
    .max(CEILING_RANGE_PCT.max),
  minDischargePct: number()
    .required()
    .integer()
    .min(FLOOR_RANGE_PCT.min)
    .max(FLOOR_RANGE_PCT.max),
}).test(
  limits =>
    limits.maxChargePct - limits.minDischargePct >= MIN_PROFILE_SPAN_PCT,
);

export function isSameProfile(
  left: ProfileCommand,
  right: ProfileCommand,
): boolean {
  return (
    left.id === right.id &&
    left.maxChargePct === right.maxChargePct &&
    left.minDischargePct === right.minDischargePct
  );
}

export function isValidProfile(profile: ProfileCommand): boolean {
  return profile.id === 'custom'
    ? customProfileSchema.isValidSync(profile)
    : FIXED_PROFILES.some(fixedProfile => isSameProfile(fixedProfile, profile));
}

export function getActiveProfile({
  profileId,
  maxChargePct,
  minDischargePct,
}: Telemetry): ProfileCommand {
  return { id: profileId, maxChargePct, minDischargePct };
}

/** Whether the station would cut outputs that are on as soon as it applies `profile`. */
export function willStopOutputs(
  profile: ProfileCommand,
  telemetry: Telemetry,
): boolean {
  return (
    telemetry.socPct <= profile.minDischargePct &&
    telemetry.ports.some(port => port.on)
  );
}
