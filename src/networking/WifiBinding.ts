import { ApiError } from '../domain/ApiError';
import type { Network, Unsubscribe } from '../native/NativeServices';
import type { LiveStore } from '../store/liveStore';

const BIND_TIMEOUT_MS = 5_000;

/** `release` ended the binding before the platform granted it, which says nothing about the network. */
export class BindingReleasedError extends ApiError {
  constructor() {
    super('network_unreachable');
  }
}

/**
 * The only owner of Android's process-wide Wi-Fi binding. Station calls need the binding,
 * server calls fail under it, and the platform neither times it out nor releases it.
 */
export class WifiBinding {
  private binding: Promise<void> | null = null;
  /** The platform request that has not resolved yet. Without Wi-Fi it stays open, and Android allows 100 per app. */
  private openRequest: Promise<void> | null = null;
  private leaseCount = 0;

  constructor(
    private readonly network: Network,
    private readonly liveStore: LiveStore,
  ) {}

  /** Resolves once the process is bound. Rejects after 5 s without Wi-Fi, and when a release intervenes. */
  bind(): Promise<void> {
    this.binding ??= this.requestBinding();
    return this.binding;
  }

  /** Releases the binding. The next `bind` requests it again, on the Wi-Fi network of that moment. */
  async release(): Promise<void> {
    const isBound = this.binding !== null && this.openRequest === null;
    this.binding = null;
    if (isBound) {
      await this.network.releaseWifiBinding();
    }
  }

  /** Releases the binding before a server call. Rejects with `direct_mode` while a lease is active. */
  async prepareServerCall(): Promise<void> {
    if (this.leaseCount > 0) {
      throw new ApiError('direct_mode');
    }
    await this.release();
  }

  /** Pauses all server traffic, so that nothing releases the binding, until the returned function is called. */
  acquireLease(): Unsubscribe {
    let isActive = true;
    this.updateLeaseCount(1);
    return () => {
      if (isActive) {
        isActive = false;
        this.updateLeaseCount(-1);
      }
    };
  }

  async runWithLease<Result>(task: () => Promise<Result>): Promise<Result> {
    const releaseLease = this.acquireLease();
    try {
      return await task();
    } finally {
      releaseLease();
    }
  }

  private updateLeaseCount(delta: number): void {
    this.leaseCount += delta;
    if (this.leaseCount === 0) {
      void this.release();
    }
    this.liveStore.setState({ isServerPaused: this.leaseCount > 0 });
  }

  private requestBinding(): Promise<void> {
    const binding = new Promise<void>((resolve, reject) => {
      const failBinding = (): void => {
        clearTimeout(timer);
        if (this.binding === binding) {
          void this.release();
        }
        reject(new ApiError('network_unreachable'));
      };
      const timer = setTimeout(failBinding, BIND_TIMEOUT_MS);

      this.openRequest ??= this.sendPlatformRequest();
      this.openRequest.then(() => {
        clearTimeout(timer);
        if (this.binding) {
          resolve();
        } else {
          reject(new BindingReleasedError());
        }
      }, failBinding);
    });
    return binding;
  }

  private async sendPlatformRequest(): Promise<void> {
    await this.network.bindToWifi().finally(() => {
      this.openRequest = null;
    });
    if (!this.binding) {
      // The request resolved after its timeout or release, and has bound the process.
      await this.network.releaseWifiBinding();
    }
  }
}
