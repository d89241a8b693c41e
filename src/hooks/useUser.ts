import { useStore } from 'zustand';

import type { User } from '../networking/generated/server';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns null when signed out. */
export function useUser(): User | null {
  return useStore(useRuntime().session.store, state => state.user);
}

export function useWasSessionRevoked(): boolean {
  return useStore(useRuntime().session.store, state => state.wasRevoked);
}
