import {
  createFirmwareStore,
  type FileStatusStore,
  type FirmwareStore,
} from '../../store/firmwareStore';
import { selectServerProblem } from '../../store/liveSelectors';
import type { CoreRuntime } from '../Runtime';
import { DirectInstaller } from './DirectInstaller';
import { DirectJobTracker } from './DirectJobTracker';
import { FirmwareFiles } from './FirmwareFiles';
import { RELEASE_CHECK_INTERVAL_MS, ReleaseSync } from './ReleaseSync';
import { rememberStations } from './rememberStations';

export interface Firmware {
  store: FirmwareStore;
  fileStatusStore: FileStatusStore;
  releaseSync: ReleaseSync;
  directInstaller: DirectInstaller;
}

/** Starts the release downloads and the tracking of direct jobs. Both run signed in or not. */
export function createFirmware(core: CoreRuntime): Firmware {
  const store = createFirmwareStore(core.services.keyValueStorage);
  const files = new FirmwareFiles(core.services.files);
  const releaseSync = new ReleaseSync(core, store, files);
  const tracker = new DirectJobTracker(core, store);

  tracker.start();
  rememberStations(core, store);
  scheduleSyncs(core, store, () => releaseSync.requestSync());

  return {
    store,
    fileStatusStore: files.statusStore,
    releaseSync,
    directInstaller: new DirectInstaller(core, store, files, tracker),
  };
}

/** Syncs at launch, hourly, when the required files may have changed, and when the server may have become reachable. */
function scheduleSyncs(
  { services, liveStore }: CoreRuntime,
  store: FirmwareStore,
  requestSync: () => void,
): void {
  requestSync();
  setInterval(requestSync, RELEASE_CHECK_INTERVAL_MS);
  store.subscribe((records, previous) => {
    if (
      records.stationsBySerial !== previous.stationsBySerial ||
      records.checksByModel !== previous.checksByModel
    ) {
      requestSync();
    }
  });
  services.appLifecycle.subscribe(requestSync);
  services.network.subscribe(({ isServerReachable }) => {
    if (isServerReachable) {
      requestSync();
    }
  });
  liveStore.subscribe((state, previous) => {
    if (selectServerProblem(previous) && !selectServerProblem(state)) {
      requestSync();
    }
  });
}
