import { useStore } from 'zustand';

import { useRuntime } from '../runtime/RuntimeContext';
import type { PendingClaim } from '../store/pendingClaimsStore';

export interface PendingClaimList {
  claims: PendingClaim[];
  discardClaim: (serial: string) => void;
}

export function usePendingClaims(): PendingClaimList {
  const { pendingClaims } = useRuntime();
  return {
    claims: useStore(pendingClaims.store, state => state.claims),
    discardClaim: serial => pendingClaims.discard(serial),
  };
}
