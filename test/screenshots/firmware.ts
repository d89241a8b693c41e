import {
  clickButton,
  confirmInstall,
  connectDirectly,
  expectHeading,
  expectStage,
  OLD_FIRMWARE,
  openStationScreen,
  prepareDirectUpdate,
} from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('remote update', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'stall', stage: 'transferring' } },
  });
  const phone = await openPhone();
  await openStationScreen(phone, station, 'Firmware');
  await expect(phone.page.getByText('Saved on this phone')).toBeVisible();
  await capture(phone, { name: 'available' });

  await clickButton(phone, 'Install');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await capture(phone, { name: 'confirmation' });

  await clickButton(phone, 'Install now');
  await expectStage(phone, 'Transferring: In progress');
  await capture(phone, { name: 'transferring' });

  await station.setBehavior({
    firmwareFault: { type: 'fail', stage: 'transferring' },
  });
  await expectStage(phone, 'Transferring: Failed');
  await capture(phone, { name: 'failed' });

  await station.setBehavior({ firmwareFault: null });
  await clickButton(phone, 'Retry');
  await expectHeading(phone, 'Update installed');
  await capture(phone, { name: 'done' });
});

for (const [title, options, text] of [
  ['up to date', {}, 'Up to date'],
  [
    'charge too low',
    { ...OLD_FIRMWARE, readings: { socPct: 24 } },
    'Charge to at least',
  ],
  ['app too old', { ...OLD_FIRMWARE, model: 'WK-6000' }, 'Update the app'],
] as const) {
  scene(title, async ({ addStation, openPhone, capture }) => {
    const station = await addStation(options);
    const phone = await openPhone();
    await openStationScreen(phone, station, 'Firmware');
    await expect(phone.page.getByText(text)).toBeVisible();
    await capture(phone);
  });
}

scene('loading and error', async ({ addStation, openPhone, capture }) => {
  const phone = await openPhone();
  // An unanswered check times out after 10 s.
  await phone.page.route('**/firmware/latest?*', () => undefined);
  await openStationScreen(phone, await addStation(), 'Firmware');
  await capture(phone, { name: 'loading' });

  await expect(phone.page.getByText("Couldn't check")).toBeVisible();
  await capture(phone, { name: 'check failed' });
});

scene('station offline', async ({ addStation, openPhone, capture }) => {
  const station = await addStation(OLD_FIRMWARE);
  const phone = await openPhone({ hasFakeClock: true });
  await openStationScreen(phone, station, 'Firmware');
  await expect(phone.page.getByText('Saved on this phone')).toBeVisible();
  await station.setBehavior({ isSilent: true });
  await expect(async () => {
    await phone.page.clock.fastForward(61_000);
    await expect(phone.page.getByText('install next to it')).toBeVisible({
      timeout: 2_000,
    });
  }).toPass();
  await capture(phone);
});

scene(
  'direct not checked',
  async ({ createStation, openSignedOutPhone, capture }) => {
    const phone = await openSignedOutPhone();
    await connectDirectly(phone, await createStation(OLD_FIRMWARE));
    await clickButton(phone, 'Firmware');
    await expectHeading(phone, 'Not checked yet');
    await capture(phone);
  },
);

scene('direct without file', async ({ addStation, openPhone, capture }) => {
  const phone = await openPhone();
  await phone.page.route('**/firmware/files/*', route => route.abort());
  const station = await addStation(OLD_FIRMWARE);
  await openStationScreen(phone, station, 'Firmware');
  await expect(phone.page.getByText("Couldn't download")).toBeVisible();
  await phone.disableNetworks();
  await expect(phone.page.getByText("can't reach the station")).toBeVisible();
  await capture(phone, { name: 'no internet' });

  await connectDirectly(phone, station);
  await clickButton(phone, 'Firmware');
  await expect(phone.page.getByText("isn't on this phone yet")).toBeVisible();
  await capture(phone);
});

scene(
  'direct rebooting',
  async ({ createStation, openSignedOutPhone, capture }) => {
    const station = await createStation({
      ...OLD_FIRMWARE,
      behavior: { firmwareFault: { type: 'stall', stage: 'rebooting' } },
    });
    const phone = await openSignedOutPhone();
    await prepareDirectUpdate(phone, station);
    await confirmInstall(phone);
    await expectStage(phone, 'Rebooting: In progress');
    await capture(phone);
  },
);
