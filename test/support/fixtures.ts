import type {
  Notification,
  Station,
  Telemetry,
  User,
} from '../../src/networking/generated/server';

export const USER: User = {
  id: 'user-1',
  email: 'owner@example.com',
  emailAlertsEnabled: true,
  createdAt: '2026-01-01T00:00:00Z',
};

/** A 1,000 Wh station named Cabin. */
export function createStation(overrides: Partial<Station> = {}): Station {
  return {
    id: 'station-1',
    ownerId: USER.id,
    serial: 'WK10-000001',
    model: 'WK-1000',
    modelName: 'Trail 1000',
    name: 'Cabin',
    capacityWh: 1000,
    ratedOutputW: 1200,
    firmwareVersion: '1.6.0',
    historySupported: false,
    historyMinFirmwareVersion: null,
    timeZone: 'UTC',
    connection: 'remote',
    lastSeenAt: null,
    lastSeenAgeMs: null,
    network: {
      ssid: 'Home',
      rssiDbm: -52,
      ip: '127.0.0.2',
      mac: '02:00:00:00:00:01',
    },
    lastTelemetry: null,
    ...overrides,
  };
}

/** 600 Wh on the Max profile, with 120 W going out through AC and USB. */
export function createTelemetry(overrides: Partial<Telemetry> = {}): Telemetry {
  return {
    stationId: 'station-1',
    ts: new Date().toISOString(),
    socPct: 60,
    wattsIn: 0,
    wattsOut: 120,
    whRemaining: 600,
    tempC: 25,
    charging: false,
    inputSource: 'none',
    ports: [
      { key: 'ac', on: true, watts: 100, pending: false },
      { key: 'v12', on: false, watts: 0, pending: false },
      { key: 'usb', on: true, watts: 20, pending: false },
    ],
    profileId: 'max',
    maxChargePct: 100,
    minDischargePct: 0,
    ...overrides,
  };
}

export function createNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: 'notification-1',
    stationId: 'station-1',
    type: 'lowCharge',
    title: 'Low battery',
    body: 'Cabin is at 19 %. About 1 h 10 m left.',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
