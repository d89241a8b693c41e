import type { WifiError } from '../networking/generated/station';

/** The time that a station gets to reach the server after it has received the Wi-Fi credentials. */
export const JOIN_TIMEOUT_MS = 90_000;

export const SETUP_STAGES = [
  'sending',
  'joining',
  'connecting',
  'claiming',
] as const;

export type SetupStage = (typeof SETUP_STAGES)[number];

export type JoinFailure =
  | WifiError
  /** The phone is not on the access point of the station that it identified. */
  | 'station_unreachable'
  | 'response_invalid'
  | 'join_timeout';

/** Answers to a claim that no other Wi-Fi network or password would change. */
const REFUSALS = [
  'station_owned',
  'station_limit_reached',
  'validation_failed',
] as const;

export const CLAIM_FAILURES = ['claim_unconfirmed', ...REFUSALS] as const;

export type ClaimFailure = (typeof CLAIM_FAILURES)[number];

export type SetupFailure = JoinFailure | ClaimFailure;

export function isRefusal(
  failure: SetupFailure,
): failure is (typeof REFUSALS)[number] {
  return REFUSALS.some(refusal => refusal === failure);
}
