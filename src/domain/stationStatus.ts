/** A station with no telemetry for this long is offline. */
const OFFLINE_AFTER_MS = 60_000;
/** A subscription is not answered when the station has never reported. */
const SNAPSHOT_TIMEOUT_MS = 5_000;

export type ConnectionMode = 'remote' | 'direct';

/**
 * Values are current only when the status is `live`. `offline` means that the station is silent;
 * `unreachable` means that this phone has no connection and cannot tell.
 */
export type StationStatus =
  'live' | 'connecting' | 'offline' | 'unreachable' | 'updating';

/** Times are epoch milliseconds on the phone's clock. */
export interface Subscription {
  subscribedAt: number;
  lastFrameAt: number | null;
}

/** The one freshness rule. A frame that seems to lie far in the future, after a clock change, is stale too. */
export function getSubscriptionStatus(
  { subscribedAt, lastFrameAt }: Subscription,
  now: number,
): 'live' | 'connecting' | 'offline' {
  if (lastFrameAt === null) {
    return now - subscribedAt < SNAPSHOT_TIMEOUT_MS ? 'connecting' : 'offline';
  }
  return Math.abs(now - lastFrameAt) < OFFLINE_AFTER_MS ? 'live' : 'offline';
}
