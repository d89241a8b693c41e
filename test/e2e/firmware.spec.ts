import { expect, test } from './support/fixtures';
import {
  clickButton,
  confirmInstall,
  connectDirectly,
  expectHeading,
  expectStage,
  OLD_FIRMWARE,
  openStationScreen,
  prepareDirectUpdate,
} from './support/stationScreens';

test('acceptance check 9: Retry restarts a job that failed at transferring from downloading, with its progress reset', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'fail', stage: 'transferring' } },
  });
  const phone = await openPhone();
  await openStationScreen(phone, station, 'Firmware');
  await confirmInstall(phone);
  await expectStage(phone, 'Transferring: Failed');
  const failedJob = (await station.getState()).firmwareJob;

  // A long stage holds the new job at its first step.
  await station.setBehavior({
    firmwareFault: null,
    firmwareStageDurationMs: 600_000,
  });
  await clickButton(phone, 'Retry');

  await expectStage(phone, 'Downloading: In progress');
  await expectStage(phone, 'Transferring: Waiting');
  await expect(
    phone.page.getByRole('progressbar', { name: 'Update progress' }),
  ).toHaveAttribute('aria-valuenow', '0');
  await expect
    .poll(async () => (await station.getState()).firmwareJob?.id)
    .not.toBe(failedJob?.id);
});

test('a remote update unlocks History', async ({ addStation, openPhone }) => {
  const station = await addStation(OLD_FIRMWARE);
  const phone = await openPhone();
  await openStationScreen(phone, station, 'History');
  await clickButton(phone, 'Go to Firmware');

  await confirmInstall(phone);
  await expectHeading(phone, 'Update installed');
  await clickButton(phone, 'Done');

  await expect(phone.page.getByRole('tab', { name: 'Week' })).toBeVisible();
  expect((await station.getState()).firmwareVersion).toBe('1.6.0');
});

test('a remote job survives the app closing, and its reboot is not shown as Offline', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'stall', stage: 'rebooting' } },
  });
  const phone = await openPhone();
  await openStationScreen(phone, station, 'Firmware');
  await confirmInstall(phone);
  await expectStage(phone, 'Rebooting: In progress');

  await phone.restartApp();
  await openStationScreen(phone, station, 'Firmware');
  await expectStage(phone, 'Rebooting: In progress');
  await expect(phone.page.getByText('Cabin · Updating')).toBeVisible();

  await station.setBehavior({ firmwareFault: null });
  await expectHeading(phone, 'Update installed');
});

test('a job started on one phone is shown on another', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'stall', stage: 'installing' } },
  });
  const [phoneA, phoneB] = [await openPhone(), await openPhone()];
  await openStationScreen(phoneA, station, 'Firmware');
  await openStationScreen(phoneB, station, 'Firmware');

  await confirmInstall(phoneA);

  await expectStage(phoneB, 'Installing: In progress');
});

test('a signed-out phone updates a station directly with the server unreachable', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation(OLD_FIRMWARE);
  const phone = await openSignedOutPhone();
  await prepareDirectUpdate(phone, station);
  await phone.restartApp();
  await connectDirectly(phone, station);
  await clickButton(phone, 'Firmware update available');

  await confirmInstall(phone);

  await expectHeading(phone, 'Update installed');
  expect((await station.getState()).firmwareVersion).toBe('1.6.0');
});

test('a direct update that rolls back fails, and Retry installs it', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'rollback' } },
  });
  const phone = await openSignedOutPhone();
  await prepareDirectUpdate(phone, station);
  await confirmInstall(phone);
  await expectHeading(phone, "Update didn't finish");
  await expect(phone.page.getByText('its old firmware')).toBeVisible();

  await station.setBehavior({ firmwareFault: null });
  await clickButton(phone, 'Retry');

  await expectHeading(phone, 'Update installed');
});
