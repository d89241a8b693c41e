import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StationCommand } from '../domain/commands';
import type { ConnectionMode, Subscription } from '../domain/stationStatus';
import type { FirmwareJob, Telemetry } from '../networking/generated/server';
import type { StationIdentity } from '../networking/generated/station';
import type { SocketState } from '../networking/SocketClient';

export type BySerial<Value> = Partial<Record<string, Value>>;

/** `receivedAt` is in epoch milliseconds on the phone's clock. */
export interface Reading {
  telemetry: Telemetry;
  receivedAt: number;
}

export interface PendingCommand {
  commandId: string;
  serial: string;
  command: StationCommand;
}

export interface LiveState {
  /** The phone's clock, advanced every second in the foreground. */
  now: number;
  hasNetwork: boolean;
  /** True while a station's access point has exclusive use of the phone's network. */
  isServerPaused: boolean;
  socketStates: Record<ConnectionMode, SocketState>;
  /** Only subscriptions on a socket that is ready. */
  subscriptions: Record<ConnectionMode, BySerial<Subscription>>;
  /** The station that Direct Connect found last. It stays set while the access point is lost. */
  directIdentity: StationIdentity | null;
  /** The newest reading from any source, live or not. */
  readings: BySerial<Reading>;
  pendingCommands: PendingCommand[];
  firmwareJobs: BySerial<{ job: FirmwareJob; receivedAt: number }>;
}

export type LiveStore = StoreApi<LiveState>;

export function createLiveStore(): LiveStore {
  return createStore<LiveState>()(() => ({
    now: Date.now(),
    hasNetwork: true,
    isServerPaused: false,
    socketStates: { remote: 'stopped', direct: 'stopped' },
    subscriptions: { remote: {}, direct: {} },
    directIdentity: null,
    readings: {},
    pendingCommands: [],
    firmwareJobs: {},
  }));
}
