import type { Server } from 'node:http';

import { type RawData, type WebSocket, WebSocketServer } from 'ws';

import type {
  PhoneMessage,
  ServerToPhoneMessage,
  TelemetryMessage,
  TelemetryReport,
} from '../../src/networking/generated/server';
import { executeCommand } from './executeCommand';
import type { FirmwareUpdater } from './FirmwareUpdater';
import type { StationCore } from './StationCore';

const MAX_MESSAGE_BYTES = 4096;

function sendMessage(socket: WebSocket, message: ServerToPhoneMessage): void {
  socket.send(JSON.stringify(message));
}

function parseMessage(data: RawData): PhoneMessage | null {
  try {
    return JSON.parse(data.toString());
  } catch {
    return null;
  }
}

/** `/ws` on the access point, for any number of phones. */
export class LocalSocket {
  private readonly subscribers = new Set<WebSocket>();

  constructor(
    server: Server,
    private readonly station: StationCore,
    private readonly firmware: FirmwareUpdater,
  ) {
    new WebSocketServer({
      server,
      path: '/ws',
      maxPayload: MAX_MESSAGE_BYTES,
    }).on('connection', socket => this.acceptPhone(socket));
    station.on('sample', report =>
      this.broadcastMessage(this.createTelemetryMessage(report)),
    );
    station.on('report', report =>
      this.broadcastMessage(this.createTelemetryMessage(report)),
    );
    firmware.on('progress', job =>
      this.broadcastMessage({ type: 'firmware', job }),
    );
  }

  private acceptPhone(socket: WebSocket): void {
    socket.on('message', data =>
      this.handleMessage(socket, parseMessage(data)),
    );
    socket.on('error', () => socket.terminate());
    socket.on('close', () => this.subscribers.delete(socket));
    sendMessage(socket, {
      type: 'ready',
      serverTime: this.station.getTime().toISOString(),
    });
  }

  private async handleMessage(
    socket: WebSocket,
    message: PhoneMessage | null,
  ): Promise<void> {
    if (typeof message?.type !== 'string') {
      return sendMessage(socket, {
        type: 'error',
        code: 'message_invalid',
        message: 'Expected a JSON object with a type',
      });
    }
    if ('stationId' in message && message.stationId !== this.station.serial) {
      const { stationId } = message;
      return sendMessage(socket, {
        type: 'error',
        code: 'not_found',
        message: 'stationId is not this serial',
        stationId,
      });
    }
    switch (message.type) {
      case 'ping':
        return sendMessage(socket, { type: 'pong' });
      case 'subscribe':
        return this.addSubscriber(socket);
      case 'unsubscribe':
        this.subscribers.delete(socket);
        return;
      case 'command': {
        const result = await executeCommand(this.station, message);
        return result ? sendMessage(socket, result) : undefined;
      }
    }
  }

  /** Sends an ended job too: the phone is disconnected when the reboot decides the outcome. */
  private addSubscriber(socket: WebSocket): void {
    this.subscribers.add(socket);
    if (!this.station.behavior.isSilent) {
      sendMessage(
        socket,
        this.createTelemetryMessage(this.station.power.getReport()),
      );
    }
    if (this.firmware.job) {
      sendMessage(socket, { type: 'firmware', job: this.firmware.job });
    }
  }

  private createTelemetryMessage(report: TelemetryReport): TelemetryMessage {
    const telemetry = {
      ...report,
      stationId: this.station.serial,
      ts: this.station.getTime().toISOString(),
    };
    return { type: 'telemetry', telemetry, ageMs: 0 };
  }

  private broadcastMessage(message: ServerToPhoneMessage): void {
    this.subscribers.forEach(socket => sendMessage(socket, message));
  }
}
