import type {
  LocalNotification,
  NetworkStatus,
  NotificationPermission,
} from '../../src/native/NativeServices';
import type {
  PortKey,
  TelemetryReport,
} from '../../src/networking/generated/server';
import type {
  ModelCode,
  Readings,
  StationBehavior,
  StationState,
} from '../simulator/types';

export const DEFAULT_CONTROL_URL = 'ws://127.0.0.1:4100';

export type PhoneWifi =
  { type: 'home' } | { type: 'accessPoint'; serial: string } | { type: 'none' };

export interface PhoneSettings {
  platform: 'android' | 'ios';
  appVersion: string;
  fontScale: number;
  wifi: PhoneWifi;
  hasMobileData: boolean;
  /** Set by the app. Has no effect on iOS. */
  isBoundToWifi: boolean;
  /** `slow` delays each request by 3 s; `unresponsive` holds it until the condition changes. */
  serverCondition: 'normal' | 'slow' | 'unresponsive' | 'unreachable';
  /** On home Wi-Fi, a router's web page answers at the station's address. */
  hasRouterAtStationAddress: boolean;
  /** In the background, only Android with a foreground service keeps its connections. */
  isForeground: boolean;
  /** Set by the app. */
  hasForegroundService: boolean;
  notificationPermission: NotificationPermission;
  /** What the user answers when the app asks for notification permission. */
  permissionAnswer: 'granted' | 'denied';
}

/** Something that the app handed to the operating system. */
export type SystemRequest =
  | { type: 'share'; fileName: string; mimeType: string; content: string }
  | { type: 'settings'; page: 'wifi' | 'app' | 'notifications' | 'battery' }
  | { type: 'url'; url: string }
  | { type: 'notificationPermission' };

export interface PhoneState extends PhoneSettings {
  id: string;
  /** This phone's proxy to the server. */
  serverUrl: string;
  /** This phone's proxy to whatever answers at the station's address. */
  stationUrl: string;
  networkStatus: NetworkStatus;
  /** Changes whenever the operating system would report a network change. */
  networkKey: string;
  /** Every notification displayed and not canceled, oldest first, duplicates included. */
  notifications: LocalNotification[];
  /** True until `takeNotificationPresses` is called. */
  hasNotificationPresses: boolean;
  systemRequests: SystemRequest[];
}

export interface Email {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

export interface StationOptions {
  model: ModelCode;
  label?: string;
  firmwareVersion?: string;
  readings?: Readings;
  behavior?: Partial<StationBehavior>;
}

export interface ReleaseOptions {
  model: ModelCode;
  version: string;
  minAppVersion?: string;
}

export interface StackAddresses {
  serverUrl: string;
  previewUrl: string;
  databaseDsn: string;
}

/** The calls that the control server answers. The client returns each result as a promise. */
export interface ControlApi {
  getAddresses(): StackAddresses;
  /** Rebuilds the Go server and restarts it on the same ports and database. */
  restartServer(): Promise<void>;
  publishRelease(options: ReleaseOptions): Promise<void>;

  /** Newest first. */
  listEmails(to?: string): Email[];

  listStations(): StationState[];
  getStation(serial: string): StationState;
  /** Creates a provisioned station as it leaves the factory: no Wi-Fi and no owner. */
  createStation(options: StationOptions): Promise<StationState>;
  removeStation(serial: string): Promise<void>;
  /** Joins the home network without a phone. Resolves when the server has `claimSecret`. */
  joinHomeWifi(serial: string, claimSecret: string): Promise<void>;
  setReadings(serial: string, readings: Readings): void;
  setBehavior(serial: string, behavior: Partial<StationBehavior>): void;
  /** Presses a port's physical button. */
  setPort(serial: string, key: PortKey, on: boolean): void;
  /** Sends one frame per element, each laid over the true values, without changing the station. */
  replayTelemetry(
    serial: string,
    frames: Partial<TelemetryReport>[],
    intervalMs: number,
  ): Promise<void>;
  factoryReset(serial: string): void;

  /** Returns the phone with this id. `settings` applies only when the call creates it. */
  openPhone(id: string, settings?: Partial<PhoneSettings>): Promise<PhoneState>;
  listPhones(): PhoneState[];
  getPhone(id: string): PhoneState;
  updatePhone(id: string, settings: Partial<PhoneSettings>): PhoneState;
  removePhone(id: string): Promise<void>;
  requestNotificationPermission(id: string): NotificationPermission;
  /** Returns false, and records nothing, unless permission is granted. */
  displayNotification(id: string, notification: LocalNotification): boolean;
  cancelNotifications(id: string): void;
  /** Brings the phone to the foreground and queues the press for the app. */
  pressNotification(id: string, notificationId: string): void;
  /** Returns the station id of each queued press, once. */
  takeNotificationPresses(id: string): string[];
  recordSystemRequest(id: string, request: SystemRequest): void;
}

/** The calls that the control server makes to every client. */
export interface ControlEvents {
  onPhoneChanged(phone: PhoneState): void;
}
