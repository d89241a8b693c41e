import { v4 as createUuid } from 'uuid';

import { ApiError } from '../domain/ApiError';
import type { SecureStorage, Unsubscribe } from '../native/NativeServices';
import type { SessionStore } from '../store/sessionStore';
import type { SignInResult } from './generated/server';

const TOKEN_KEY = 'sessionToken';
const TOKEN_REFRESH_AGE_MS = 7 * 24 * 60 * 60_000;

/** The signed-in user and their token. */
export class Session {
  /** Android cannot read secure storage while the phone is locked, so the token stays in memory. */
  private token: string | null = null;
  private isEndExpected = false;

  constructor(
    readonly store: SessionStore,
    private readonly secureStorage: SecureStorage,
  ) {
    if (!this.isActive()) {
      // The iOS keychain outlives a reinstall.
      this.removeStoredToken();
    }
  }

  isActive(): boolean {
    return this.store.getState().user !== null;
  }

  /** Rejects when secure storage is unreadable, which does not end the session. */
  async getToken(): Promise<string> {
    this.token ??= await this.secureStorage.getItem(TOKEN_KEY);
    if (!this.token && this.isActive()) {
      this.end({ wasRevoked: true });
    }
    if (!this.token || !this.isActive()) {
      throw new ApiError('unauthenticated');
    }
    return this.token;
  }

  getDeviceToken(): string {
    const deviceToken = this.store.getState().deviceToken ?? createUuid();
    this.store.setState({ deviceToken });
    return deviceToken;
  }

  isRefreshDue(): boolean {
    return (
      Date.now() - this.store.getState().tokenIssuedAt > TOKEN_REFRESH_AGE_MS
    );
  }

  async start({ token, user }: SignInResult): Promise<void> {
    await this.saveToken(token);
    this.store.setState({ user, wasRevoked: false });
  }

  async saveToken(token: string): Promise<void> {
    await this.secureStorage.setItem(TOKEN_KEY, token);
    this.token = token;
    this.store.setState({ tokenIssuedAt: Date.now() });
  }

  /** Ends the session because the server refused `token`. A late refusal of an earlier token changes nothing. */
  rejectToken(token: string): void {
    if (token === this.token) {
      this.end({ wasRevoked: !this.isEndExpected });
    }
  }

  /** Awaits a `request` that ends the session on the server, which may close the socket before it replies. */
  async expectEnd(request: Promise<void>): Promise<void> {
    this.isEndExpected = true;
    try {
      await request;
    } finally {
      this.isEndExpected = false;
    }
  }

  end({ wasRevoked = false } = {}): void {
    this.token = null;
    this.store.setState({ user: null, wasRevoked });
    this.removeStoredToken();
  }

  /** Calls `onStart` for the current session and each later one, and the function that it returns when that session ends. */
  runWhileActive(onStart: () => Unsubscribe): void {
    let onEnd = this.isActive() ? onStart() : null;
    this.store.subscribe(({ user }, previous) => {
      if (user?.id !== previous.user?.id) {
        onEnd?.();
        onEnd = user ? onStart() : null;
      }
    });
  }

  private removeStoredToken(): void {
    // A token that stays behind is never read without a user, and the next start removes it.
    this.secureStorage.removeItem(TOKEN_KEY).catch(() => undefined);
  }
}
