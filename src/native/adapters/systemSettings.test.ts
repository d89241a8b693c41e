import { createSystemSettings } from './systemSettings';

function createSubject(platform) {
  const openedPages = [];
  const openPage = async page => void openedPages.push(page);
  const linking = { openSettings: () => openPage('app'), sendIntent: openPage };
  const notifee = { openNotificationSettings: () => openPage('notifications') };
  const settings = createSystemSettings(linking, notifee, platform);
  return { settings, linking, openedPages };
}

test.each([
  ['android', 'openWifiSettings', 'android.settings.WIFI_SETTINGS'],
  ['ios', 'openWifiSettings', 'app'],
  ['android', 'openNotificationSettings', 'notifications'],
  ['ios', 'openNotificationSettings', 'app'],
])('on %s, %s opens %s', async (platform, method, expectedPage) => {
  const { settings, openedPages } = createSubject(platform);

  await settings[method]();

  expect(openedPages).toEqual([expectedPage]);
});

test('opens the app settings when Android rejects the Wi-Fi intent', async () => {
  const { settings, linking, openedPages } = createSubject('android');
  linking.sendIntent = () => Promise.reject(new Error('No activity found'));

  await settings.openWifiSettings();

  expect(openedPages).toEqual(['app']);
});
