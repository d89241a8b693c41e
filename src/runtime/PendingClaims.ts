import { hasErrorCode } from '../domain/ApiError';
import { CLAIM_FAILURES } from '../domain/stationSetup';
import type { Unsubscribe } from '../native/NativeServices';
import { claimStation } from '../networking/generated/server';
import { putCachedStation } from '../networking/stationCacheUpdates';
import {
  createPendingClaimsStore,
  type PendingClaim,
  type PendingClaimsStore,
} from '../store/pendingClaimsStore';
import type { CoreRuntime } from './Runtime';

const RETRY_INTERVAL_MS = 2_000;

/** Presents each stored claim to the server whenever that is connected, also after a restart. A sign-out erases them. */
export class PendingClaims {
  readonly store: PendingClaimsStore;
  private readonly claimsInFlight = new Set<PendingClaim>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly core: CoreRuntime) {
    this.store = createPendingClaimsStore(core.services.keyValueStorage);
    core.session.runWhileActive(() => this.start());
  }

  /** Replaces an earlier claim of the same station, since the server keeps only the newest secret. */
  put(claim: PendingClaim): void {
    this.store.setState({
      claims: [...this.listOtherClaims(claim.request.serial), claim],
    });
  }

  discard(serial: string): void {
    this.store.setState({ claims: this.listOtherClaims(serial) });
  }

  private submitAll(): void {
    if (this.core.liveStore.getState().socketStates.remote !== 'ready') {
      return;
    }
    for (const claim of this.store.getState().claims) {
      if (!claim.failure && !this.claimsInFlight.has(claim)) {
        this.claimsInFlight.add(claim);
        void this.submit(claim).finally(() =>
          this.claimsInFlight.delete(claim),
        );
      }
    }
  }

  private start(): Unsubscribe {
    const unsubscribe = this.core.connections.remote.subscribeToMessages(
      ({ type }) => {
        if (type === 'ready') {
          this.submitAll();
        }
      },
    );
    return () => {
      unsubscribe();
      clearTimeout(this.retryTimer);
      this.store.setState({ claims: [] });
    };
  }

  private async submit(claim: PendingClaim): Promise<void> {
    const { serverClient, queryClient } = this.core;
    try {
      const station = await claimStation(claim.request, serverClient);
      if (this.isStored(claim)) {
        putCachedStation(queryClient, station);
        this.discard(claim.request.serial);
      }
    } catch (error) {
      if (this.isStored(claim)) {
        this.handleFailure(claim, error);
      }
    }
  }

  private handleFailure(claim: PendingClaim, error: unknown): void {
    const failure = CLAIM_FAILURES.find(code => hasErrorCode(error, code));
    const isTooEarly =
      failure === 'claim_unconfirmed' && Date.now() < claim.deadline;
    if (failure && !isTooEarly) {
      this.put({ ...claim, failure });
    } else {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.submitAll(), RETRY_INTERVAL_MS);
    }
  }

  /** False after a sign-out, a cancellation or a newer claim, when a late answer must change nothing. */
  private isStored(claim: PendingClaim): boolean {
    return this.store.getState().claims.includes(claim);
  }

  private listOtherClaims(serial: string): PendingClaim[] {
    return this.store
      .getState()
      .claims.filter(({ request }) => request.serial !== serial);
  }
}
