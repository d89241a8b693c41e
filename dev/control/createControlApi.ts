import type { PhoneRegistry } from '../phone/PhoneRegistry';
import type { Simulator } from '../simulator/Simulator';
import type { Inbox } from '../smtp/Inbox';
import type { AdminClient } from '../stack/AdminClient';
import type { GoServer } from '../stack/GoServer';
import type { ControlApi, StackAddresses } from './api';

export interface ControlTargets {
  addresses: StackAddresses;
  server: GoServer;
  admin: AdminClient;
  inbox: Inbox;
  simulator: Simulator;
  phones: PhoneRegistry;
}

export function createControlApi({
  addresses,
  server,
  admin,
  inbox,
  simulator,
  phones,
}: ControlTargets): ControlApi {
  return {
    getAddresses: () => addresses,
    restartServer: () => server.start(),
    publishRelease: options => admin.publishRelease(options),

    listEmails: to => inbox.listEmails(to),

    listStations: () =>
      simulator.listStations().map(station => station.getState()),
    getStation: serial => simulator.getStation(serial).getState(),
    createStation: async options =>
      (await simulator.createStation(options)).getState(),
    removeStation: serial => simulator.removeStation(serial),
    joinHomeWifi: (serial, claimSecret) =>
      simulator.getStation(serial).joinHomeWifi(claimSecret),
    setReadings: (serial, readings) =>
      simulator.getStation(serial).setReadings(readings),
    setBehavior: (serial, behavior) =>
      simulator.getStation(serial).core.setBehavior(behavior),
    setPort: (serial, key, on) => simulator.getStation(serial).setPort(key, on),
    replayTelemetry: (serial, frames, intervalMs) =>
      simulator.getStation(serial).replayTelemetry(frames, intervalMs),
    factoryReset: serial => simulator.getStation(serial).resetToFactory(),

    openPhone: async (id, settings) =>
      (await phones.openPhone({ id, settings })).getState(),
    listPhones: () => phones.listPhones().map(phone => phone.getState()),
    getPhone: id => phones.getPhone(id).getState(),
    updatePhone(id, settings) {
      const phone = phones.getPhone(id);
      phone.updateSettings(settings);
      return phone.getState();
    },
    removePhone: id => phones.removePhone(id),
    requestNotificationPermission: id =>
      phones.getPhone(id).requestNotificationPermission(),
    displayNotification: (id, notification) =>
      phones.getPhone(id).displayNotification(notification),
    cancelNotifications: id => phones.getPhone(id).cancelNotifications(),
    pressNotification: (id, notificationId) =>
      phones.getPhone(id).pressNotification(notificationId),
    takeNotificationPresses: id =>
      phones.getPhone(id).takeNotificationPresses(),
    recordSystemRequest: (id, request) =>
      phones.getPhone(id).recordSystemRequest(request),
  };
}
