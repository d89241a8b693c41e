import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import {
  createUpdateOptions,
  FIRMWARE_IMAGE,
  OUTDATED_STATION,
} from '../../../test/support/firmwareFixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';

/** Opens Firmware for the first time on a signed-out phone. */
async function openFirmwareDirectly() {
  const services = createFakeServices();
  const app = await renderApp(
    createUpdateOptions({ isSignedIn: false, services }),
  );
  joinAccessPoint(app.station, OUTDATED_STATION);
  await pressButton('Use Direct Connect');
  await pressButton('Firmware');

  async function setOnAccessPoint(isOnAccessPoint: boolean) {
    await runEvent(() => {
      app.station.setReachable(isOnAccessPoint);
      app.server.setReachable(!isOnAccessPoint);
      services.setNetwork({ isServerReachable: !isOnAccessPoint });
    });
    await advanceTime(100);
  }
  return { ...app, setOnAccessPoint };
}

test('says how to check when the phone has never been online with this model', async () => {
  await openFirmwareDirectly();

  expect(screen.getByText('Not checked yet')).toBeVisible();
  expect(screen.getByText(/where you have internet/)).toBeVisible();
});

test('says how to get the file when its download has failed', async () => {
  const { services, setOnAccessPoint } = await openFirmwareDirectly();
  services.files.respondToDownload = async () => ({ status: 404, content: '' });

  await setOnAccessPoint(false);
  await setOnAccessPoint(true);

  expect(screen.getByText("The update isn't on this phone yet")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();
});

test('Download again repeats a failed download', async () => {
  const { services, setOnAccessPoint } = await openFirmwareDirectly();
  services.files.respondToDownload = async () => ({ status: 404, content: '' });
  await setOnAccessPoint(false);
  services.files.respondToDownload = async () => ({
    status: 200,
    content: FIRMWARE_IMAGE,
  });

  await pressButton('Download again');

  expect(screen.getByText(/Saved on this phone/)).toBeVisible();
});

test('asks the user to keep the app open during the transfer', async () => {
  const { services, setOnAccessPoint } = await openFirmwareDirectly();
  await setOnAccessPoint(false);
  await setOnAccessPoint(true);
  services.files.respondToUpload = () => new Promise(() => undefined);

  await pressButton('Install');
  await pressButton('Install now');

  expect(screen.getByLabelText('Transferring: In progress')).toBeVisible();
  expect(screen.getByText('Keep the app open')).toBeVisible();
});
