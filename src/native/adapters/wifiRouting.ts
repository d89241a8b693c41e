import type WifiManager from 'react-native-wifi-reborn';

import type { Device, Network } from '../NativeServices';

export function createWifiRouting(
  wifiManager: typeof WifiManager,
  platform: Device['platform'],
): Pick<Network, 'bindToWifi' | 'releaseWifiBinding'> {
  async function setWifiBinding(isBound: boolean): Promise<void> {
    // iOS routes a local address over Wi-Fi by itself, and does not link this library.
    if (platform === 'android') {
      await wifiManager.forceWifiUsageWithOptions(isBound, {
        noInternet: true,
      });
    }
  }

  return {
    bindToWifi: () => setWifiBinding(true),
    releaseWifiBinding: () => setWifiBinding(false),
  };
}
