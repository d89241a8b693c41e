import { WebSocket } from 'ws';

import type {
  FirmwareJob,
  NetworkInfo,
  ServerToStationMessage,
  StationMessage,
  TelemetryReport,
} from '../../src/networking/generated/server';
import { executeCommand } from './executeCommand';
import type { FirmwareUpdater } from './FirmwareUpdater';
import { ReportSchedule } from './ReportSchedule';
import type { StationCore } from './StationCore';
import type { WifiClient } from './WifiClient';

/** No backoff: the server is local, and a developer restarts it often. */
const RECONNECT_DELAY_MS = 1000;

export interface CloudCredentials {
  serverUrl: string;
  secret: string;
}

/** The station's socket to the server. */
export class CloudClient {
  /** True from `handshakeAck` until the socket closes. */
  isConnected = false;
  /** Kept until the server acknowledges a handshake that carries it. */
  hasUnreportedFactoryReset = false;
  private socket?: WebSocket;
  private reconnectTimer?: NodeJS.Timeout;
  private readonly schedule = new ReportSchedule();

  constructor(
    private readonly station: StationCore,
    private readonly wifi: WifiClient,
    private readonly firmware: FirmwareUpdater,
    private readonly credentials: CloudCredentials,
  ) {
    station.on('change', () => this.updateConnection());
    station.on('report', report => this.sendTelemetry(report));
    station.on('sample', report => {
      if (this.schedule.isDue(report)) {
        this.sendTelemetry(report);
      }
    });
    firmware.on('progress', job => this.sendFirmwareProgress(job));
    wifi.on('change', () => {
      this.disconnect();
      this.updateConnection();
    });
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket
      ?.removeAllListeners('message')
      .removeAllListeners('close')
      .terminate();
    this.socket = undefined;
    this.isConnected = false;
  }

  private updateConnection(): void {
    const { network } = this.wifi;
    if (
      !network ||
      this.station.behavior.isOffline ||
      this.station.isRebooting
    ) {
      this.disconnect();
    } else if (!this.socket) {
      this.connect(network);
    }
  }

  private connect(network: NetworkInfo): void {
    const { serverUrl, secret } = this.credentials;
    const socket = new WebSocket(`${serverUrl}/ws/station`, {
      auth: `${this.station.serial}:${secret}`,
    });
    this.socket = socket;
    socket.on('open', () =>
      this.sendMessage({
        type: 'handshake',
        firmwareVersion: this.station.firmwareVersion,
        network,
        claimSecret: this.wifi.claimSecret,
        factoryReset: this.hasUnreportedFactoryReset,
      }),
    );
    socket.on('message', data =>
      this.handleMessage(JSON.parse(data.toString())),
    );
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      this.disconnect();
      this.reconnectTimer = setTimeout(
        () => this.updateConnection(),
        RECONNECT_DELAY_MS,
      );
    });
  }

  private async handleMessage(message: ServerToStationMessage): Promise<void> {
    switch (message.type) {
      case 'handshakeAck':
        return this.completeHandshake(message.serverTime);
      case 'setReportInterval':
        return this.schedule.setInterval(message);
      case 'installFirmware':
        return this.firmware.installFromServer(message.jobId, message.release);
      case 'ping':
        return this.sendMessage({ type: 'pong' });
      case 'command': {
        const result = await executeCommand(this.station, message);
        return result ? this.sendMessage(result) : undefined;
      }
      case 'error':
        return console.warn(
          `The server sent ${this.station.serial} the error ${message.code}: ${message.message}`,
        );
    }
  }

  private completeHandshake(serverTime: string): void {
    this.isConnected = true;
    this.hasUnreportedFactoryReset = false;
    this.station.setClock(serverTime);
    this.wifi.confirmCloudConnection();
    this.station.sendReport();
    if (this.firmware.job) {
      this.sendFirmwareProgress(this.firmware.job);
    }
  }

  private sendTelemetry(telemetry: TelemetryReport): void {
    if (this.isConnected) {
      this.schedule.recordReport(telemetry);
      this.sendMessage({ type: 'telemetry', telemetry });
    }
  }

  private sendFirmwareProgress({
    id,
    state,
    progressPct,
    error,
  }: FirmwareJob): void {
    if (this.isConnected) {
      this.sendMessage({
        type: 'firmware',
        job: { id, state, progressPct, error },
      });
    }
  }

  private sendMessage(message: StationMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }
}
