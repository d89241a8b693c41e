import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { NetworkInfo } from '../../src/networking/generated/server';
import type {
  WifiError,
  WifiJoinRequest,
  WifiStatus,
} from '../../src/networking/generated/station';
import type { StationCore } from './StationCore';
import { findNetworks, type SimulatedNetwork } from './wifiNetworks';

/** The station's connection to a router. After a failed join it stays on its previous network. */
export class WifiClient extends EventEmitter<{ change: [] }> {
  status: WifiStatus = { state: 'idle' };
  network: NetworkInfo | null = null;
  lastJoinRequest: WifiJoinRequest | null = null;
  /** Kept until the server acknowledges a handshake that carries it. */
  claimSecret?: string;
  private joinTimer?: NodeJS.Timeout;

  constructor(private readonly station: StationCore) {
    super();
  }

  /** Spends half of `joinDurationMs` associating and the other half reaching the server. */
  startJoin(request: WifiJoinRequest): void {
    this.lastJoinRequest = request;
    this.status = { state: 'joining' };
    const candidates = findNetworks(request.ssid, request.hidden);
    const network = candidates.find(
      ({ password }) => password === request.password,
    );

    this.scheduleStep(() => {
      if (!network) {
        this.failJoin(
          candidates.length > 0 ? 'wrong_password' : 'network_not_found',
        );
        return;
      }
      this.status = { state: 'joined' };
      this.scheduleStep(() =>
        network.lacksInternet
          ? this.failJoin('no_internet')
          : this.connectTo(network, request.claimSecret),
      );
    });
  }

  connectTo({ ssid, rssiDbm }: SimulatedNetwork, claimSecret?: string): void {
    const serialHash = createHash('sha256')
      .update(this.station.serial)
      .digest();
    const macSuffix = serialHash.toString('hex', 0, 5).replace(/../g, ':$&');
    this.network = {
      ssid,
      rssiDbm: Math.max(...rssiDbm),
      ip: `192.0.2.${2 + (serialHash.readUInt8(0) % 250)}`,
      mac: `02${macSuffix}`.toUpperCase(),
    };
    this.claimSecret = claimSecret;
    this.status = { state: 'joined' };
    this.emit('change');
  }

  confirmCloudConnection(): void {
    this.claimSecret = undefined;
    // A reconnect over the previous network says nothing about a join in progress.
    if (this.status.state === 'joined' && !this.joinTimer) {
      this.status = { state: 'cloudConnected' };
    }
  }

  forgetNetwork(): void {
    this.cancelJoin();
    this.network = null;
    this.claimSecret = undefined;
    this.status = { state: 'idle' };
    this.emit('change');
  }

  cancelJoin(): void {
    clearTimeout(this.joinTimer);
    this.joinTimer = undefined;
  }

  private scheduleStep(runStep: () => void): void {
    this.cancelJoin();
    this.joinTimer = setTimeout(() => {
      this.joinTimer = undefined;
      runStep();
    }, this.station.behavior.joinDurationMs / 2);
  }

  private failJoin(error: WifiError): void {
    this.status = { state: 'failed', error };
  }
}
