import type { StationCommand } from '../domain/commands';

/** A way to reach stations: through the server or on an access point. Both write to the live store. */
export interface StationConnection {
  start(): void;
  stop(): void;
  /** Replaces the socket at once, without waiting for the backoff. */
  reconnect(): void;
  /** Resolves when the station has applied `command`. Rejects with an `ApiError`; nothing is queued or resent. */
  sendCommand(serial: string, command: StationCommand): Promise<void>;
}
