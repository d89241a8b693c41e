import type { StoreApi } from 'zustand/vanilla';

import type { ClaimFailure } from '../domain/stationSetup';
import type { KeyValueStorage } from '../native/NativeServices';
import type { StationClaim } from '../networking/generated/server';
import { createPersistentStore } from './createPersistentStore';

/** A station that has been sent a claim secret, which the server has not accepted from this phone yet. */
export interface PendingClaim {
  request: StationClaim;
  /** Epoch milliseconds. Until then, the station may still be on its way to the server. */
  deadline: number;
  /** Set when the server has refused the claim for good. The entry stays until the user has seen that. */
  failure: ClaimFailure | null;
}

export type PendingClaimsStore = StoreApi<{ claims: PendingClaim[] }>;

export function createPendingClaimsStore(
  storage: KeyValueStorage,
): PendingClaimsStore {
  return createPersistentStore<{ claims: PendingClaim[] }>(storage, {
    storageKey: 'pendingClaims',
    initialState: { claims: [] },
  });
}
