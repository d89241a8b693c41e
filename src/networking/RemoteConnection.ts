import type { AxiosInstance } from 'axios';

import type { StationCommand } from '../domain/commands';
import type { NativeServices, Unsubscribe } from '../native/NativeServices';
import type { LiveStore } from '../store/liveStore';
import type { CommandTracker } from './CommandTracker';
import {
  registerDevice,
  type PhoneMessage,
  type ServerToPhoneMessage,
} from './generated/server';
import type { Session } from './Session';
import { SocketClient } from './SocketClient';
import { StationChannel, type StationAddress } from './StationChannel';
import type { StationConnection } from './StationConnection';
import { getSocketUrl, type Transport } from './Transport';
import type { WifiBinding } from './WifiBinding';

const MAX_BACKOFF_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface RemoteConnectionOptions {
  serverUrl: string;
  transport: Transport;
  services: NativeServices;
  session: Session;
  serverClient: AxiosInstance;
  wifiBinding: WifiBinding;
  liveStore: LiveStore;
  commandTracker: CommandTracker;
}

type MessageListener = (message: ServerToPhoneMessage) => void;

/** The socket to the server: every station on the profile, and the account's notifications. */
export class RemoteConnection implements StationConnection {
  private readonly socket: SocketClient;
  private readonly channel: StationChannel;
  private readonly listeners = new Set<MessageListener>();
  /** The token of the last attempt, for which the device is registered. */
  private sessionToken = '';

  constructor(private readonly options: RemoteConnectionOptions) {
    const { serverUrl, transport, session, liveStore, commandTracker } =
      options;
    this.channel = new StationChannel(
      'remote',
      liveStore,
      commandTracker,
      message => this.socket.send(message),
    );
    this.socket = new SocketClient({
      url: getSocketUrl(serverUrl),
      openSocket: transport.openSocket,
      maxBackoffMs: MAX_BACKOFF_MS,
      prepare: () => this.prepareAuthentication(),
      onStateChange: state => this.channel.handleSocketState(state),
      onMessage: message => {
        this.channel.handleMessage(message);
        this.listeners.forEach(listener => listener(message));
      },
      onClose: code => {
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          session.rejectToken(this.sessionToken);
        }
      },
    });
  }

  start(): void {
    this.socket.start();
  }

  stop(): void {
    this.socket.stop();
  }

  reconnect(): void {
    this.socket.reconnect();
  }

  sendCommand(serial: string, command: StationCommand): Promise<void> {
    return this.channel.sendCommand(serial, command);
  }

  setStations(stations: StationAddress[]): void {
    this.channel.setStations(stations);
  }

  acknowledgeNotification(notificationId: string): void {
    this.socket.send({ type: 'ack', notificationId });
  }

  subscribeToMessages(listener: MessageListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async prepareAuthentication(): Promise<PhoneMessage[]> {
    const { session, services, serverClient, wifiBinding } = this.options;
    const token = await session.getToken();
    const deviceToken = session.getDeviceToken();
    if (token !== this.sessionToken) {
      await registerDevice(
        { token: deviceToken, platform: services.device.platform },
        serverClient,
      );
      this.sessionToken = token;
    }
    await wifiBinding.prepareServerCall();
    return [{ type: 'auth', token, deviceToken }];
  }
}
