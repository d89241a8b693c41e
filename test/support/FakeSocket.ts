import type {
  PhoneMessage,
  ServerToPhoneMessage,
} from '../../src/networking/generated/server';

/** The app's end of a socket, with methods through which a test acts as its peer. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: PhoneMessage[] = [];
  isClosed = false;

  constructor(private readonly onSend?: (message: PhoneMessage) => void) {}

  send(data: string) {
    const message = JSON.parse(data);
    this.sentMessages.push(message);
    this.onSend?.(message);
  }

  close() {
    this.isClosed = true;
  }

  emitMessage(message: ServerToPhoneMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitReady(serverTime = new Date().toISOString()) {
    this.emitMessage({ type: 'ready', serverTime });
  }

  emitClose(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
