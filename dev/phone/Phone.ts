import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type {
  LocalNotification,
  NotificationPermission,
} from '../../src/native/NativeServices';
import type { PhoneSettings, PhoneState, SystemRequest } from '../control/api';
import type { Listener } from '../loopback';
import { startProxy } from './proxy';
import { getNetworkStatus, getServerRoute, getStationRoute } from './routing';

const SLOW_SERVER_DELAY_MS = 3000;

const DEFAULT_SETTINGS: PhoneSettings = {
  platform: 'android',
  appVersion: '1.0.0',
  fontScale: 1,
  wifi: { type: 'home' },
  hasMobileData: true,
  isBoundToWifi: false,
  serverCondition: 'normal',
  hasRouterAtStationAddress: false,
  isForeground: true,
  hasForegroundService: false,
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
};

export interface PhoneTargets {
  serverUrl: string;
  routerUrl: string;
  findStationUrl(serial: string): string | null;
}

export interface PhoneOptions {
  id: string;
  settings?: Partial<PhoneSettings>;
  /** A free port by default. */
  stationProxyPort?: number;
}

/** The operating system and the network around one copy of the app. */
export class Phone extends EventEmitter<{ change: [] }> {
  private readonly id: string;
  private settings: PhoneSettings;
  private notifications: LocalNotification[] = [];
  private pressedStationIds: string[] = [];
  private readonly systemRequests: SystemRequest[] = [];
  private serverProxy!: Listener;
  private stationProxy!: Listener;

  private constructor(
    options: PhoneOptions,
    private readonly targets: PhoneTargets,
  ) {
    super();
    // Each held request waits for a change.
    this.setMaxListeners(0);
    this.id = options.id;
    this.settings = { ...DEFAULT_SETTINGS, ...options.settings };
  }

  static async start(
    options: PhoneOptions,
    targets: PhoneTargets,
  ): Promise<Phone> {
    const phone = new Phone(options, targets);
    phone.serverProxy = await startProxy(() => phone.resolveServerTarget());
    phone.stationProxy = await startProxy(
      async () => phone.resolveStationTarget(),
      options.stationProxyPort,
    );
    return phone;
  }

  getState(): PhoneState {
    const networkStatus = getNetworkStatus(this.settings);
    return {
      ...this.settings,
      id: this.id,
      serverUrl: this.serverProxy.url,
      stationUrl: this.stationProxy.url,
      networkStatus,
      networkKey: JSON.stringify([
        this.settings.wifi,
        this.settings.hasMobileData,
        networkStatus,
      ]),
      notifications: this.notifications,
      hasNotificationPresses: this.pressedStationIds.length > 0,
      systemRequests: this.systemRequests,
    };
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    const previous = this.settings;
    this.settings = { ...previous, ...changes };
    if (getServerRoute(previous) !== getServerRoute(this.settings)) {
      this.serverProxy.cutConnections();
    }
    if (
      !isDeepStrictEqual(
        getStationRoute(previous),
        getStationRoute(this.settings),
      )
    ) {
      this.stationProxy.cutConnections();
    }
    this.emit('change');
  }

  /** As on a real phone, only the first request shows the prompt. */
  requestNotificationPermission(): NotificationPermission {
    this.recordSystemRequest({ type: 'notificationPermission' });
    if (this.settings.notificationPermission === 'undetermined') {
      this.updateSettings({
        notificationPermission: this.settings.permissionAnswer,
      });
    }
    return this.settings.notificationPermission;
  }

  displayNotification(notification: LocalNotification): boolean {
    if (this.settings.notificationPermission !== 'granted') {
      return false;
    }
    this.notifications.push(notification);
    this.emit('change');
    return true;
  }

  cancelNotifications(): void {
    this.notifications = [];
    this.emit('change');
  }

  pressNotification(notificationId: string): void {
    const notification = this.notifications.find(
      ({ id }) => id === notificationId,
    );
    if (!notification) {
      throw new Error(`Phone ${this.id} has no notification ${notificationId}`);
    }
    this.pressedStationIds.push(notification.stationId);
    this.updateSettings({ isForeground: true });
  }

  takeNotificationPresses(): string[] {
    const stationIds = this.pressedStationIds;
    this.pressedStationIds = [];
    this.emit('change');
    return stationIds;
  }

  recordSystemRequest(request: SystemRequest): void {
    this.systemRequests.push(request);
    this.emit('change');
  }

  async stop(): Promise<void> {
    await Promise.all([this.serverProxy.close(), this.stationProxy.close()]);
  }

  private async resolveServerTarget(): Promise<string | null> {
    while (this.settings.serverCondition === 'unresponsive') {
      await once(this, 'change');
    }
    if (this.settings.serverCondition === 'slow') {
      await delay(SLOW_SERVER_DELAY_MS);
    }
    return getServerRoute(this.settings) ? this.targets.serverUrl : null;
  }

  private resolveStationTarget(): string | null {
    const route = getStationRoute(this.settings);
    if (route === null) {
      return null;
    }
    return route.type === 'router'
      ? this.targets.routerUrl
      : this.targets.findStationUrl(route.serial);
  }
}
