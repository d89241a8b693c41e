import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../native/NativeServices';
import type { User } from '../networking/generated/server';
import { createPersistentStore } from './createPersistentStore';

/** The session without its token, so that the first screen needs neither the keychain nor the network. */
export interface SessionState {
  user: User | null;
  /** Whether the last session ended without the user asking for it. */
  wasRevoked: boolean;
  /** Epoch milliseconds. */
  tokenIssuedAt: number;
  /** Identifies this install to the server. It outlives a sign-out. */
  deviceToken: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(storage: KeyValueStorage): SessionStore {
  return createPersistentStore<SessionState>(storage, {
    storageKey: 'session',
    initialState: {
      user: null,
      wasRevoked: false,
      tokenIssuedAt: 0,
      deviceToken: null,
    },
  });
}
