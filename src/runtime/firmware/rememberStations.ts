import { isVersionAtLeast } from '../../domain/firmwareStatus';
import { findModel } from '../../domain/models';
import type { Station } from '../../networking/generated/server';
import { STATIONS_KEY } from '../../networking/stationsQuery';
import type { FirmwareStore } from '../../store/firmwareStore';
import type { CoreRuntime } from '../Runtime';

/** Long enough for a station that is visited one season a year. */
const RETENTION_MS = 400 * 24 * 60 * 60_000;

type MetStation = Pick<Station, 'serial' | 'model' | 'firmwareVersion'>;

/** Records the model and firmware version of each station on the profile and each one met on its access point. */
export function rememberStations(
  { liveStore, queryClient }: CoreRuntime,
  store: FirmwareStore,
): void {
  let profileStations: Station[] | undefined;

  function putStations(stations: MetStation[]): void {
    const now = Date.now();
    const stationsBySerial = Object.fromEntries(
      Object.entries(store.getState().stationsBySerial).filter(
        ([, { lastMetAt }]) => now - lastMetAt < RETENTION_MS,
      ),
    );
    for (const { serial, model, firmwareVersion } of stations) {
      stationsBySerial[serial] = { model, firmwareVersion, lastMetAt: now };
    }
    store.setState({ stationsBySerial });
  }

  /** The server learns of a direct update only when the station is next online. */
  function keepNewerVersion(station: Station): MetStation {
    const known = store.getState().stationsBySerial[station.serial];
    return known &&
      isVersionAtLeast(known.firmwareVersion, station.firmwareVersion)
      ? { ...station, firmwareVersion: known.firmwareVersion }
      : station;
  }

  queryClient.getQueryCache().subscribe(() => {
    const stations = queryClient.getQueryData<Station[]>(STATIONS_KEY);
    if (stations && stations !== profileStations) {
      profileStations = stations;
      putStations(stations.map(keepNewerVersion));
    }
  });

  liveStore.subscribe(({ directIdentity }, previous) => {
    if (
      directIdentity &&
      directIdentity !== previous.directIdentity &&
      findModel(directIdentity.model)
    ) {
      putStations([directIdentity]);
    }
  });
}
