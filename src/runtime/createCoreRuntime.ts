import { QueryClient } from '@tanstack/react-query';

import { createI18n } from '../i18n';
import type { NativeServices } from '../native/NativeServices';
import { CommandTracker } from '../networking/CommandTracker';
import { DirectConnection } from '../networking/DirectConnection';
import { RemoteConnection } from '../networking/RemoteConnection';
import { createServerClient } from '../networking/serverClient';
import { Session } from '../networking/Session';
import { createStationClient } from '../networking/stationClient';
import type { Transport } from '../networking/Transport';
import { WifiBinding } from '../networking/WifiBinding';
import { createLiveStore } from '../store/liveStore';
import { createPreferencesStore } from '../store/preferencesStore';
import { createSessionStore } from '../store/sessionStore';
import type { AppConfig } from './AppConfig';
import type { CoreRuntime } from './Runtime';

export function createCoreRuntime(
  services: NativeServices,
  config: AppConfig,
  transport: Transport,
): CoreRuntime {
  const { keyValueStorage, secureStorage, network, appLifecycle } = services;
  const liveStore = createLiveStore();
  const session = new Session(
    createSessionStore(keyValueStorage),
    secureStorage,
  );
  const wifiBinding = new WifiBinding(network, liveStore);
  const serverClient = createServerClient(
    config.serverUrl,
    transport,
    session,
    wifiBinding,
  );
  const stationClient = createStationClient(
    config.stationUrl,
    transport,
    wifiBinding,
  );
  const commandTracker = new CommandTracker(liveStore, appLifecycle);
  const connectionOptions = {
    ...config,
    transport,
    wifiBinding,
    liveStore,
    commandTracker,
  };

  return {
    services,
    config,
    i18n: createI18n(),
    queryClient: createQueryClient(),
    liveStore,
    preferencesStore: createPreferencesStore(keyValueStorage),
    session,
    wifiBinding,
    serverClient,
    stationClient,
    connections: {
      remote: new RemoteConnection({
        ...connectionOptions,
        services,
        session,
        serverClient,
      }),
      direct: new DirectConnection({
        ...connectionOptions,
        appLifecycle,
        stationClient,
      }),
    },
  };
}

/** Nothing is paused, queued or retried behind the user's back: a failure shows at once, with Retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
