import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DirectJob } from '../domain/directFirmwareJob';
import type { KeyValueStorage } from '../native/NativeServices';
import type { FirmwareRelease } from '../networking/generated/server';
import { createPersistentStore } from './createPersistentStore';
import type { BySerial } from './liveStore';

/** Times are epoch milliseconds. */
export interface KnownStation {
  model: string;
  firmwareVersion: string;
  lastMetAt: number;
}

export interface ReleaseCheck {
  /** Null when the model has no release. */
  release: FirmwareRelease | null;
  checkedAt: number;
}

/** What a direct update needs with no internet. Direct mode has no account, so it outlives a sign-out. */
export interface FirmwareRecords {
  stationsBySerial: Record<string, KnownStation>;
  checksByModel: Partial<Record<string, ReleaseCheck>>;
  directJobs: BySerial<DirectJob>;
}

export type FirmwareStore = StoreApi<FirmwareRecords>;

export function createFirmwareStore(storage: KeyValueStorage): FirmwareStore {
  return createPersistentStore<FirmwareRecords>(storage, {
    storageKey: 'firmware',
    initialState: { stationsBySerial: {}, checksByModel: {}, directJobs: {} },
  });
}

export type FileStatus =
  | { type: 'missing' | 'ready' | 'failed' }
  | { type: 'downloading'; progressPct: number };

/** The status of each release's file, by SHA-256. It is not persisted: every launch verifies the files again. */
export type FileStatusStore = StoreApi<Partial<Record<string, FileStatus>>>;

export function createFileStatusStore(): FileStatusStore {
  return createStore(() => ({}));
}
