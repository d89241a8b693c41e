import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type {
  PhoneMessage,
  ServerToPhoneMessage,
  Telemetry,
} from '../../src/networking/generated/server';
import { FakeSocket } from './FakeSocket';
import { createTelemetry } from './fixtures';

interface FakeRequest {
  /** Method and path, such as `GET /stations`. */
  route: string;
  body: unknown;
  params: Record<string, string>;
  authorization: unknown;
}

interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `timeout` answers nothing until the request's timeout. */
type Handler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse> | 'timeout';

export function createErrorResponse(
  status: number,
  code: string,
): FakeResponse {
  return { status, body: { code, message: code } };
}

/** A scripted server or station. It answers a subscription with the last frame, and never applies a command. */
export class FakeHost {
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  private readonly handlers = new Map<string, Handler>();
  private readonly lastFrames = new Map<
    string,
    { telemetry: Telemetry; sentAt: number }
  >();

  constructor(private isReachable: boolean) {}

  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.closeSockets();
    }
  }

  closeSockets(code?: number) {
    this.getOpenSockets().forEach(socket => socket.emitClose(code));
  }

  getOpenSockets() {
    return this.sockets.filter(socket => !socket.isClosed);
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  getReceivedMessages<Type extends PhoneMessage['type']>(type: Type) {
    return this.sockets
      .flatMap(socket => socket.sentMessages)
      .filter(
        (message): message is Extract<PhoneMessage, { type: Type }> =>
          message.type === type,
      );
  }

  sendMessage(message: ServerToPhoneMessage) {
    this.getOpenSockets().forEach(socket => socket.emitMessage(message));
  }

  sendTelemetry(overrides: Partial<Telemetry> = {}, ageMs = 0) {
    const telemetry = createTelemetry(overrides);
    this.lastFrames.set(telemetry.stationId, {
      telemetry,
      sentAt: Date.now() - ageMs,
    });
    this.sendMessage({ type: 'telemetry', telemetry, ageMs });
  }

  openSocket({ requiresAuth }: { requiresAuth: boolean }) {
    const socket: FakeSocket = new FakeSocket(message =>
      queueMicrotask(() => this.answerMessage(socket, message)),
    );
    this.sockets.push(socket);
    queueMicrotask(() => {
      if (!this.isReachable) {
        socket.emitClose();
        return;
      }
      socket.onopen?.();
      if (!requiresAuth) {
        socket.emitReady();
      }
    });
    return socket;
  }

  async answerRequest(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data ? JSON.parse(config.data) : undefined,
      params: config.params ?? {},
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const result =
      (await this.handlers.get(request.route)?.(request)) ??
      createErrorResponse(404, 'not_found');
    if (result === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', 'ETIMEDOUT', config);
    }
    const { status = 200, body, headers = {} } = result;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  }

  private answerMessage(socket: FakeSocket, message: PhoneMessage) {
    const frame =
      message.type === 'subscribe' && this.lastFrames.get(message.stationId);
    if (frame) {
      socket.emitMessage({
        type: 'telemetry',
        telemetry: frame.telemetry,
        ageMs: Date.now() - frame.sentAt,
      });
    } else if (message.type === 'auth') {
      socket.emitReady();
    } else if (message.type === 'ping') {
      socket.emitMessage({ type: 'pong' });
    }
  }
}
