import { createFakeServices } from '../../../test/support/fakeServices';
import { createNetworkStatus } from './networkStatus';
import { createWifiRouting } from './wifiRouting';

const HOME_WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { ipAddress: '127.0.0.2' },
};

function startNetworkStatus() {
  const netInfo = {
    configure: jest.fn(),
    refresh: jest.fn(),
    addEventListener: jest.fn(),
  };
  const { appLifecycle, setForeground } = createFakeServices();
  const statuses = [];
  createNetworkStatus(netInfo, appLifecycle, 'https://localhost').subscribe(
    status => statuses.push(status),
  );
  const [emitState] = netInfo.addEventListener.mock.calls[0];
  return { netInfo, statuses, emitState, setForeground };
}

describe('network status', () => {
  test('points the reachability probe at the server before it listens', () => {
    const { configure, addEventListener } = startNetworkStatus().netInfo;

    expect(configure.mock.calls[0][0].reachabilityUrl).toBe(
      'https://localhost/healthz',
    );
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
      addEventListener.mock.invocationCallOrder[0],
    );
  });

  test('an unknown state is not reported as offline', () => {
    const { emitState, statuses } = startNetworkStatus();

    emitState({ type: 'unknown', isConnected: null });

    expect(statuses).toEqual([{ isConnected: true, isServerReachable: null }]);
  });

  test('reports a phone without a network', () => {
    const { emitState, statuses } = startNetworkStatus();

    emitState({ type: 'none', isConnected: false, isInternetReachable: false });

    expect(statuses).toEqual([
      { isConnected: false, isServerReachable: false },
    ]);
  });

  test('reports a move from one Wi-Fi network to another', () => {
    const { emitState, statuses } = startNetworkStatus();

    emitState(HOME_WIFI);
    emitState({ ...HOME_WIFI, details: { ipAddress: '127.0.0.3' } });

    expect(statuses).toHaveLength(2);
  });

  test('ignores a repeated state and a change of signal strength', () => {
    const { emitState, statuses } = startNetworkStatus();

    emitState(HOME_WIFI);
    emitState(HOME_WIFI);
    emitState({ ...HOME_WIFI, details: { ...HOME_WIFI.details, strength: 9 } });

    expect(statuses).toHaveLength(1);
  });

  test('reads the network again on foreground', () => {
    const { netInfo, setForeground } = startNetworkStatus();

    setForeground(false);
    setForeground(true);

    expect(netInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('Wi-Fi routing', () => {
  test('Android binds to a network without internet, then releases it', async () => {
    const forceWifiUsageWithOptions = jest.fn();
    const routing = createWifiRouting({ forceWifiUsageWithOptions }, 'android');

    await routing.bindToWifi();
    await routing.releaseWifiBinding();

    expect(forceWifiUsageWithOptions.mock.calls).toEqual([
      [true, { noInternet: true }],
      [false, { noInternet: true }],
    ]);
  });

  test('iOS resolves without the native module', async () => {
    const routing = createWifiRouting(undefined, 'ios');

    await expect(routing.bindToWifi()).resolves.toBeUndefined();
  });
});
