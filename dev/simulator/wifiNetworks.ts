import type { WifiNetwork } from '../../src/networking/generated/station';

export interface SimulatedNetwork {
  ssid: string;
  /** Empty for an open network. */
  password: string;
  /** One value per access point of the network. */
  rssiDbm: [number, ...number[]];
  isHidden?: boolean;
  lacksInternet?: boolean;
}

const PASSWORD = 'password123';

/** Every network within range of a simulated station. */
export const WIFI_NETWORKS = {
  home: { ssid: 'Home', password: PASSWORD, rssiDbm: [-42] },
  mesh: { ssid: 'Cabin', password: PASSWORD, rssiDbm: [-80, -48, -66] },
  open: { ssid: 'Cabin', password: '', rssiDbm: [-70] },
  emoji: { ssid: 'Café ⚡🔋', password: PASSWORD, rssiDbm: [-58] },
  quoted: { ssid: 'Van\'s "5G"', password: ' a&b+c%20"\\@* ', rssiDbm: [-63] },
  padded: { ssid: ' lead ', password: PASSWORD, rssiDbm: [-86] },
  noInternet: {
    ssid: 'Workshop',
    password: PASSWORD,
    rssiDbm: [-74],
    lacksInternet: true,
  },
  hidden: { ssid: 'Attic', password: PASSWORD, rssiDbm: [-55], isHidden: true },
} satisfies Record<string, SimulatedNetwork>;

const NETWORKS: SimulatedNetwork[] = Object.values(WIFI_NETWORKS);

/** A raw scan: one entry per access point, unsorted, with an empty SSID for a hidden network. */
export function scanNetworks(): WifiNetwork[] {
  return NETWORKS.flatMap(({ ssid, password, rssiDbm, isHidden }) =>
    rssiDbm.map(signal => ({
      ssid: isHidden ? '' : ssid,
      rssiDbm: signal,
      secured: password !== '',
    })),
  );
}

/** A hidden network is found only by a station that probes for it. */
export function findNetworks(
  ssid: string,
  probesHidden: boolean,
): SimulatedNetwork[] {
  return NETWORKS.filter(
    network => network.ssid === ssid && (probesHidden || !network.isHidden),
  );
}
