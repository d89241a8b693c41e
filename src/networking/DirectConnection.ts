import type { AxiosInstance } from 'axios';

import type { StationCommand } from '../domain/commands';
import { isWellFormedJob } from '../domain/firmwareJob';
import { findModel } from '../domain/models';
import {
  createTelemetryFilter,
  type TelemetryFilter,
} from '../domain/telemetryFilter';
import type { AppLifecycle, Unsubscribe } from '../native/NativeServices';
import { selectStationStatus } from '../store/liveSelectors';
import type { LiveStore } from '../store/liveStore';
import type { CommandTracker } from './CommandTracker';
import type { PhoneMessage, ServerToPhoneMessage } from './generated/server';
import type { StationIdentity } from './generated/station';
import { SocketClient } from './SocketClient';
import { StationChannel } from './StationChannel';
import { probeStation } from './stationClient';
import type { StationConnection } from './StationConnection';
import { getSocketUrl, type Transport } from './Transport';
import { BindingReleasedError, type WifiBinding } from './WifiBinding';

/** Short, because NetInfo does not report an access point that is not the default network. */
const MAX_BACKOFF_MS = 4_000;

interface DirectConnectionOptions {
  stationUrl: string;
  transport: Transport;
  appLifecycle: AppLifecycle;
  stationClient: AxiosInstance;
  wifiBinding: WifiBinding;
  liveStore: LiveStore;
  commandTracker: CommandTracker;
}

/**
 * The socket to a station on its access point. Between `start` and `stop` it keeps looking for one.
 * It pauses in the background, so that alerts can arrive over mobile data.
 */
export class DirectConnection implements StationConnection {
  private readonly socket: SocketClient;
  private readonly channel: StationChannel;
  private isStarted = false;
  /** Identifies the newest probe; an older one must not change any state. */
  private probeId = 0;
  private releaseLease: Unsubscribe | null = null;
  private filterTelemetry: TelemetryFilter | null = null;

  constructor(private readonly options: DirectConnectionOptions) {
    const { stationUrl, transport, appLifecycle, liveStore, commandTracker } =
      options;
    this.channel = new StationChannel(
      'direct',
      liveStore,
      commandTracker,
      message => this.socket.send(message),
    );
    this.socket = new SocketClient({
      url: getSocketUrl(stationUrl),
      openSocket: transport.openSocket,
      maxBackoffMs: MAX_BACKOFF_MS,
      prepare: () => this.findStation(),
      onStateChange: state => this.channel.handleSocketState(state),
      onMessage: message => this.handleMessage(message),
    });
    appLifecycle.subscribe(isForeground => {
      if (this.isStarted && isForeground) {
        this.socket.start();
      } else if (this.isStarted) {
        this.disconnect();
      }
    });
  }

  start(): void {
    this.isStarted = true;
    this.socket.start();
  }

  stop(): void {
    if (!this.isStarted) {
      return;
    }
    this.isStarted = false;
    this.disconnect();
    this.channel.setStations([]);
    this.options.liveStore.setState({ directIdentity: null });
  }

  reconnect(): void {
    this.socket.reconnect();
  }

  sendCommand(serial: string, command: StationCommand): Promise<void> {
    return this.channel.sendCommand(serial, command);
  }

  /** Rejects when no supported station answers. An unsupported one is still stored, for the refusal. */
  private async findStation(): Promise<PhoneMessage[]> {
    const { wifiBinding } = this.options;
    const probeId = ++this.probeId;
    const identity = await this.probeIdentity(probeId);
    if (probeId !== this.probeId) {
      throw new Error(`Probe ${probeId} is obsolete`);
    }
    this.storeIdentity(identity);
    const model = identity && findModel(identity.model);
    if (!identity || !model) {
      this.releaseNetwork();
      throw new Error('No supported station answered the identity request');
    }
    this.releaseLease ??= wifiBinding.acquireLease();
    this.filterTelemetry = createTelemetryFilter(model);
    this.channel.setStations([
      { id: identity.serial, serial: identity.serial },
    ]);
    // A server call may have released the binding during the probe, and the socket needs it too.
    await wifiBinding.bind();
    return [];
  }

  /** A return to the app or a network change also starts server calls, which release the probe's binding. */
  private async probeIdentity(
    probeId: number,
  ): Promise<StationIdentity | null> {
    try {
      return await probeStation(this.options.stationClient);
    } catch (error) {
      return error instanceof BindingReleasedError && probeId === this.probeId
        ? this.probeIdentity(probeId)
        : null;
    }
  }

  /** A supported station stays stored while its access point is lost, so that its screens stay open, until it is live remotely. */
  private storeIdentity(identity: StationIdentity | null): void {
    this.options.liveStore.setState(state => {
      const previous = state.directIdentity;
      const keepsPrevious =
        previous &&
        findModel(previous.model) &&
        selectStationStatus(state, previous.serial) !== 'live';
      return { directIdentity: identity ?? (keepsPrevious ? previous : null) };
    });
  }

  private handleMessage(message: ServerToPhoneMessage): void {
    if (message.type === 'firmware' && !isWellFormedJob(message.job)) {
      return;
    }
    if (message.type !== 'telemetry') {
      this.channel.handleMessage(message);
      return;
    }
    const telemetry = this.filterTelemetry?.(message.telemetry, Date.now());
    if (telemetry) {
      this.channel.handleMessage({ ...message, telemetry });
    }
  }

  private disconnect(): void {
    this.probeId += 1;
    this.socket.stop();
    this.releaseNetwork();
  }

  private releaseNetwork(): void {
    this.releaseLease?.();
    this.releaseLease = null;
    void this.options.wifiBinding.release();
  }
}
