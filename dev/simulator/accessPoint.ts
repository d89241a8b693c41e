import { createServer } from 'node:http';

import { type Listener, listenOnLoopback } from '../loopback';
import type { FirmwareUpdater } from './FirmwareUpdater';
import { createLocalApi } from './localApi';
import { LocalSocket } from './LocalSocket';
import type { StationCore } from './StationCore';
import type { WifiClient } from './WifiClient';

const BRIEF_DROP_MS = 3000;

/** Serves the local API and socket on a loopback port. While it is down, it drops every connection. */
export async function startAccessPoint(
  station: StationCore,
  wifi: WifiClient,
  firmware: FirmwareUpdater,
): Promise<Listener> {
  function dropAccessPoint(): void {
    const drop = station.behavior.accessPointDropOnJoin;
    if (drop !== 'none') {
      station.setBehavior({ isAccessPointDown: true });
    }
    if (drop === 'brief') {
      setTimeout(
        () => station.setBehavior({ isAccessPointDown: false }),
        BRIEF_DROP_MS,
      ).unref();
    }
  }

  const server = createServer(
    createLocalApi({
      station,
      wifi,
      firmware,
      onJoinAccepted: dropAccessPoint,
    }),
  );
  new LocalSocket(server, station, firmware);
  const listener = await listenOnLoopback(server);

  function cutConnectionsIfDown(): void {
    if (station.behavior.isAccessPointDown || station.isRebooting) {
      listener.cutConnections();
    }
  }
  server.on('connection', cutConnectionsIfDown);
  station.on('change', cutConnectionsIfDown);
  return listener;
}
