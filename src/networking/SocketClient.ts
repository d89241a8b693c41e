import type { PhoneMessage, ServerToPhoneMessage } from './generated/server';
import type { Socket, Transport } from './Transport';

const MIN_BACKOFF_MS = 1_000;
const PING_INTERVAL_MS = 20_000;
const REPLY_TIMEOUT_MS = 10_000;

/** `connecting` covers the first attempt; after a failed attempt the state is `disconnected` until `ready`. */
export type SocketState = 'stopped' | 'connecting' | 'ready' | 'disconnected';

export interface SocketClientOptions {
  url: string;
  openSocket: Transport['openSocket'];
  maxBackoffMs: number;
  /** Runs before each attempt and resolves to the messages to send on open. A rejection fails the attempt. */
  prepare(): Promise<PhoneMessage[]>;
  onStateChange(state: SocketState): void;
  onMessage(message: ServerToPhoneMessage): void;
  onClose?(code: number | undefined): void;
}

/** Keeps one WebSocket open, with jittered backoff and an application-level heartbeat. */
export class SocketClient {
  private state: SocketState = 'stopped';
  private socket: Socket | null = null;
  /** Identifies the current attempt. Android can open a socket after `close()`, so every handler compares it. */
  private attemptId = 0;
  private failureCount = 0;
  /** The client waits for one thing at a time: a retry, a reply or the next ping. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketClientOptions) {}

  start(): void {
    if (this.state === 'stopped') {
      this.setState('connecting');
      this.reconnect();
    }
  }

  stop(): void {
    this.discardSocket();
    this.setState('stopped');
  }

  /** Replaces the socket without waiting for the backoff. Does nothing while stopped. */
  reconnect(): void {
    if (this.state === 'stopped') {
      return;
    }
    this.failureCount = 0;
    this.discardSocket();
    if (this.state === 'ready') {
      this.setState('connecting');
    }
    void this.connect();
  }

  /** Returns false when the socket is not ready. The message is never queued. */
  send(message: PhoneMessage): boolean {
    if (this.state !== 'ready') {
      return false;
    }
    this.socket?.send(JSON.stringify(message));
    return true;
  }

  private async connect(): Promise<void> {
    const attemptId = this.attemptId;
    try {
      const initialMessages = await this.options.prepare();
      if (attemptId === this.attemptId) {
        this.openSocket(initialMessages);
      }
    } catch {
      if (attemptId === this.attemptId) {
        this.scheduleRetry();
      }
    }
  }

  private openSocket(initialMessages: PhoneMessage[]): void {
    const attemptId = this.attemptId;
    const socket = this.options.openSocket(this.options.url);
    this.socket = socket;
    this.setTimer(REPLY_TIMEOUT_MS, () => this.scheduleRetry());

    socket.onopen = () => {
      if (attemptId === this.attemptId) {
        initialMessages.forEach(message =>
          socket.send(JSON.stringify(message)),
        );
      } else {
        socket.close();
      }
    };
    socket.onmessage = event => {
      const message = parseMessage(event.data);
      if (message && attemptId === this.attemptId) {
        this.handleMessage(message);
      }
    };
    socket.onclose = event => {
      if (attemptId === this.attemptId) {
        this.scheduleRetry();
        this.options.onClose?.(event.code);
      }
    };
  }

  private handleMessage(message: ServerToPhoneMessage): void {
    if (message.type === 'ready') {
      this.failureCount = 0;
      this.schedulePing();
      this.setState('ready');
    } else if (message.type === 'pong') {
      this.schedulePing();
    } else if (message.type === 'ping') {
      this.send({ type: 'pong' });
    }
    this.options.onMessage(message);
  }

  private schedulePing(): void {
    this.setTimer(PING_INTERVAL_MS, () => {
      this.setTimer(REPLY_TIMEOUT_MS, () => this.scheduleRetry());
      this.send({ type: 'ping' });
    });
  }

  private scheduleRetry(): void {
    this.discardSocket();
    const delayMs = getBackoffMs(this.failureCount, this.options.maxBackoffMs);
    this.failureCount += 1;
    this.setTimer(delayMs, () => void this.connect());
    this.setState(this.state === 'ready' ? 'connecting' : 'disconnected');
  }

  private discardSocket(): void {
    this.attemptId += 1;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setState(state: SocketState): void {
    if (state !== this.state) {
      this.state = state;
      this.options.onStateChange(state);
    }
  }
}

/** Returns a random delay in the upper half of a range that doubles with each failure. */
function getBackoffMs(failureCount: number, maxBackoffMs: number): number {
  const limitMs = Math.min(
    MIN_BACKOFF_MS * 2 ** (failureCount + 1),
    maxBackoffMs,
  );
  return limitMs / 2 + (Math.random() * limitMs) / 2;
}

function parseMessage(data: unknown): ServerToPhoneMessage | null {
  try {
    return JSON.parse(String(data)) as ServerToPhoneMessage | null;
  } catch {
    return null;
  }
}
