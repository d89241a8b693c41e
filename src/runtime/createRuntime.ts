import type { NativeServices } from '../native/NativeServices';
import { systemTransport, type Transport } from '../networking/Transport';
import type { AppConfig } from './AppConfig';
import { createCoreRuntime } from './createCoreRuntime';
import { createNotificationAccess } from './createNotificationAccess';
import { createFirmware } from './firmware/createFirmware';
import { NotificationInbox } from './NotificationInbox';
import { PendingClaims } from './PendingClaims';
import type { Runtime } from './Runtime';
import { startBackgroundAlerts } from './startBackgroundAlerts';
import { startClock } from './startClock';
import { startRemoteSession } from './startRemoteSession';
import { startStationSync } from './startStationSync';
import { watchConnectivity } from './watchConnectivity';

/** Builds and starts everything that runs outside React. The entry point calls it once. */
export function createRuntime(
  services: NativeServices,
  config: AppConfig,
  transport: Transport = systemTransport,
): Runtime {
  const core = createCoreRuntime(services, config, transport);
  const firmware = createFirmware(core);
  const pendingClaims = new PendingClaims(core);
  const notificationAccess = createNotificationAccess(core);
  const notificationInbox = new NotificationInbox(core);

  startClock(core);
  watchConnectivity(core);
  core.session.runWhileActive(() => startRemoteSession(core));
  core.session.runWhileActive(() => startStationSync(core));
  core.session.runWhileActive(() => notificationInbox.start());
  core.session.runWhileActive(() =>
    startBackgroundAlerts(core, notificationAccess),
  );

  return {
    ...core,
    firmware,
    pendingClaims,
    notificationAccess,
    notificationInbox,
  };
}
