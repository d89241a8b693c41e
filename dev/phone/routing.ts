import type { NetworkStatus } from '../../src/native/NativeServices';
import type { PhoneSettings } from '../control/api';

type Interface = 'wifi' | 'mobile';

function isBound(phone: PhoneSettings): boolean {
  return phone.platform === 'android' && phone.isBoundToWifi;
}

function isSuspended(phone: PhoneSettings): boolean {
  const hasService = phone.platform === 'android' && phone.hasForegroundService;
  return !phone.isForeground && !hasService;
}

function getInternetInterface(phone: PhoneSettings): Interface | null {
  if (phone.wifi.type === 'home') {
    return 'wifi';
  }
  return phone.hasMobileData && !isBound(phone) ? 'mobile' : null;
}

/** The interface that carries the app's calls to the server, or null when they fail. */
export function getServerRoute(phone: PhoneSettings): Interface | null {
  return isSuspended(phone) || phone.serverCondition === 'unreachable'
    ? null
    : getInternetInterface(phone);
}

export type StationRoute =
  { type: 'station'; serial: string } | { type: 'router' } | null;

/** What answers at the station's address. */
export function getStationRoute(phone: PhoneSettings): StationRoute {
  if (isSuspended(phone) || phone.wifi.type === 'none') {
    return null;
  }
  if (phone.wifi.type === 'home') {
    return phone.hasRouterAtStationAddress ? { type: 'router' } : null;
  }
  // Android keeps unbound traffic on mobile data while Wi-Fi has no internet.
  const usesMobileData =
    phone.platform === 'android' && phone.hasMobileData && !isBound(phone);
  return usesMobileData ? null : { type: 'station', serial: phone.wifi.serial };
}

/** NetInfo watches the system's default network, which the app's binding does not change. */
export function getNetworkStatus(phone: PhoneSettings): NetworkStatus {
  return {
    isConnected: phone.wifi.type !== 'none' || phone.hasMobileData,
    isServerReachable:
      getInternetInterface({ ...phone, isBoundToWifi: false }) !== null &&
      phone.serverCondition !== 'unreachable',
  };
}
