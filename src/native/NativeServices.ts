import type { JSXElementConstructor, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { NotificationSeverity } from '../domain/notificationSeverity';

export type Unsubscribe = () => void;

/** Keychain or Keystore storage. A read rejects while an Android phone is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Synchronous storage. The shape matches zustand's `StateStorage`. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface NetworkStatus {
  /** False only when the phone is known to have no network at all. */
  isConnected: boolean;
  /** Whether the server's health route answers (iOS) or the system has validated the network (Android); null while unknown. */
  isServerReachable: boolean | null;
}

export interface Network {
  /** Calls `listener` with the current status, then on every network change, including Wi-Fi to Wi-Fi. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
  /** Routes the whole process over Wi-Fi on Android. Has no timeout and may resolve late. */
  bindToWifi(): Promise<void>;
  releaseWifiBinding(): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  stationId: string;
  title: string;
  body: string;
  severity: NotificationSeverity;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to false when the system does not show it: permission is denied or its channel is blocked. */
  display(notification: LocalNotification): Promise<boolean>;
  cancelAll(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToPress(listener: (stationId: string) => void): Unsubscribe;
  /** Keeps the process running in the background. Android only, which refuses a start from the background. */
  startForegroundService(text: { title: string; body: string }): Promise<void>;
  stopForegroundService(): Promise<void>;
}

export interface TransferRequest {
  url: string;
  fileName: string;
  onProgress(byteCount: number): void;
  signal: AbortSignal;
}

export interface FileDigest {
  sizeBytes: number;
  sha256: string;
}

/** Files in one private directory. A transfer resolves on any HTTP status and rejects on a network failure, a 60 s stall or an abort. */
export interface Files {
  download(request: TransferRequest): Promise<{ status: number }>;
  /** Sends the file as the body of a PUT request. */
  upload(request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Resolves to null when the file does not exist. */
  getDigest(fileName: string): Promise<FileDigest | null>;
  listFileNames(): Promise<string[]>;
  remove(fileName: string): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when the user cancels, too. */
  shareTextFile(file: {
    fileName: string;
    mimeType: string;
    content: string;
  }): Promise<void>;
}

export interface SystemSettings {
  /** Opens the app's own settings page on iOS, which permits no Wi-Fi link. */
  openWifiSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openBatteryOptimizationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  /** BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  /** IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export type GradientViewProps = PropsWithChildren<{
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}>;

/** Every capability that needs native code. The entry point supplies the implementations. */
export interface NativeServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  appLifecycle: AppLifecycle;
  notifications: Notifications;
  files: Files;
  sharing: Sharing;
  systemSettings: SystemSettings;
  device: Device;
  hideSplashScreen(): Promise<void>;
  GradientView: JSXElementConstructor<GradientViewProps>;
}
