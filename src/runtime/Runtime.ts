import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';

import type { NativeServices } from '../native/NativeServices';
import type { DirectConnection } from '../networking/DirectConnection';
import type { RemoteConnection } from '../networking/RemoteConnection';
import type { Session } from '../networking/Session';
import type { WifiBinding } from '../networking/WifiBinding';
import type { LiveStore } from '../store/liveStore';
import type { PreferencesStore } from '../store/preferencesStore';
import type { AppConfig } from './AppConfig';
import type { NotificationAccess } from './createNotificationAccess';
import type { Firmware } from './firmware/createFirmware';
import type { NotificationInbox } from './NotificationInbox';
import type { PendingClaims } from './PendingClaims';

/** What every feature builds on. */
export interface CoreRuntime {
  services: NativeServices;
  config: AppConfig;
  i18n: i18n;
  queryClient: QueryClient;
  liveStore: LiveStore;
  preferencesStore: PreferencesStore;
  session: Session;
  wifiBinding: WifiBinding;
  serverClient: AxiosInstance;
  stationClient: AxiosInstance;
  connections: { remote: RemoteConnection; direct: DirectConnection };
}

/** Everything that lives as long as the process. Android can unmount `<App>` while it keeps running. */
export interface Runtime extends CoreRuntime {
  firmware: Firmware;
  pendingClaims: PendingClaims;
  notificationAccess: NotificationAccess;
  notificationInbox: NotificationInbox;
}
