import { v4 as createUuid } from 'uuid';

import { ApiError } from '../domain/ApiError';
import { COMMAND_TIMEOUT_MS, type StationCommand } from '../domain/commands';
import { isJobActive } from '../domain/firmwareJob';
import type { ConnectionMode, Subscription } from '../domain/stationStatus';
import type { LiveStore } from '../store/liveStore';
import {
  putFirmwareJob,
  putReading,
  putSubscription,
} from '../store/liveUpdates';
import type { CommandTracker } from './CommandTracker';
import type {
  PhoneMessage,
  ServerToPhoneMessage,
  TelemetryMessage,
} from './generated/server';
import type { SocketState } from './SocketClient';

/** `id` is the `stationId` of socket messages: the server's id remotely, the serial directly. */
export interface StationAddress {
  id: string;
  serial: string;
}

/** The station messages that both sockets share: subscriptions, telemetry, firmware jobs and commands. */
export class StationChannel {
  private serialsById = new Map<string, string>();
  private peerClockOffsetMs = 0;

  constructor(
    private readonly mode: ConnectionMode,
    private readonly liveStore: LiveStore,
    private readonly commandTracker: CommandTracker,
    private readonly sendMessage: (message: PhoneMessage) => boolean,
  ) {}

  /** Subscribes to exactly `stations`, now and after each reconnect. */
  setStations(stations: StationAddress[]): void {
    const previous = this.serialsById;
    this.serialsById = new Map(stations.map(({ id, serial }) => [id, serial]));
    previous.forEach((serial, id) => {
      if (!this.serialsById.has(id)) {
        this.sendMessage({ type: 'unsubscribe', stationId: id });
        this.setSubscription(serial, undefined);
      }
    });
    this.serialsById.forEach((serial, id) => {
      if (!previous.has(id)) {
        this.subscribe({ id, serial });
      }
    });
  }

  /** Sends `command` once, or rejects at once when there is no connection. */
  sendCommand(serial: string, command: StationCommand): Promise<void> {
    const [stationId] =
      [...this.serialsById].find(entry => entry[1] === serial) ?? [];
    const commandId = createUuid();
    const expiresAt = new Date(
      Date.now() + this.peerClockOffsetMs + COMMAND_TIMEOUT_MS,
    ).toISOString();
    const isSent =
      stationId !== undefined &&
      this.sendMessage({
        type: 'command',
        commandId,
        stationId,
        expiresAt,
        ...command,
      });

    return isSent
      ? this.commandTracker.trackCommand({ commandId, serial, command })
      : Promise.reject(new ApiError('network_unreachable'));
  }

  handleSocketState(socketState: SocketState): void {
    this.liveStore.setState(({ socketStates, subscriptions }) => ({
      socketStates: { ...socketStates, [this.mode]: socketState },
      subscriptions: { ...subscriptions, [this.mode]: {} },
    }));
  }

  handleMessage(message: ServerToPhoneMessage): void {
    if (message.type === 'ready') {
      this.peerClockOffsetMs = Date.parse(message.serverTime) - Date.now() || 0;
      this.serialsById.forEach((serial, id) => this.subscribe({ id, serial }));
    } else if (message.type === 'telemetry') {
      this.handleTelemetry(message);
    } else if (message.type === 'commandResult') {
      this.commandTracker.handleResult(message);
    } else if (message.type === 'firmware') {
      const serial = this.serialsById.get(message.job.stationId);
      if (serial) {
        this.liveStore.setState(state =>
          putFirmwareJob(state, serial, message.job),
        );
      }
    }
  }

  private subscribe({ id, serial }: StationAddress): void {
    if (!this.sendMessage({ type: 'subscribe', stationId: id })) {
      return;
    }
    const job = this.liveStore.getState().firmwareJobs[serial]?.job;
    if (this.mode === 'remote' && job?.stationId === id && isJobActive(job)) {
      // The job may have ended meanwhile. The server repeats one that is still active.
      this.liveStore.setState(state => putFirmwareJob(state, serial, null));
    }
    this.setSubscription(serial, {
      subscribedAt: Date.now(),
      lastFrameAt: null,
    });
  }

  private handleTelemetry({ telemetry, ageMs }: TelemetryMessage): void {
    const serial = this.serialsById.get(telemetry.stationId);
    const subscription =
      serial && this.liveStore.getState().subscriptions[this.mode][serial];
    if (!serial || !subscription) {
      return;
    }
    const receivedAt = Date.now() - ageMs;
    const lastFrameAt =
      ageMs === 0
        ? receivedAt
        : Math.max(receivedAt, subscription.lastFrameAt ?? 0);
    this.liveStore.setState(state => ({
      ...putReading(state, serial, { telemetry, receivedAt }),
      ...putSubscription(state, this.mode, serial, {
        ...subscription,
        lastFrameAt,
      }),
    }));
    this.commandTracker.handleTelemetry(serial, telemetry);
  }

  private setSubscription(
    serial: string,
    subscription: Subscription | undefined,
  ): void {
    this.liveStore.setState(state =>
      putSubscription(state, this.mode, serial, subscription),
    );
  }
}
