import { randomUUID } from 'node:crypto';

import { silenceStation } from '../e2e/support/silenceStation';
import {
  clickButton,
  confirmInstall,
  expectStage,
  OLD_FIRMWARE,
  openStationScreen,
} from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('charging', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({
    firmwareVersion: '1.5.2',
    readings: {
      socPct: 78,
      wattsIn: 312,
      wattsOut: 118,
      tempC: 31,
      inputSource: 'solar',
    },
  });
  await station.setPort('v12', false);
  const phone = await openPhone();
  await phone.openStation(station);
  await expect(phone.page.getByText('Firmware update available')).toBeVisible();
  await capture(phone);
});

scene('warnings', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({
    name: 'Workshop behind the boathouse',
    model: 'WK-6000',
    readings: {
      socPct: 100,
      wattsIn: 2400,
      wattsOut: 3600,
      tempC: 56,
      inputSource: 'mains',
    },
  });
  const phone = await openPhone();
  await phone.openStation(station);
  await expect(phone.page.getByText('Let the station cool down')).toBeVisible();
  await capture(phone, { name: 'overheating' });

  await station.setReadings({
    socPct: 16,
    wattsIn: 0,
    wattsOut: 480,
    tempC: 47,
    inputSource: 'none',
  });
  await expect(phone.page.getByLabel('Charge: 16 percent')).toBeVisible();
  await capture(phone, { name: 'low and hot' });

  await station.setReadings({ socPct: 0, wattsOut: 0, tempC: null });
  await expect(phone.page.getByLabel('Charge: 0 percent')).toBeVisible();
  await capture(phone, { name: 'empty battery' });
});

scene('not live', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone({ hasFakeClock: true });
  await phone.openStation(station);
  await silenceStation(station, phone);
  await capture(phone, { name: 'offline' });

  await phone.disableNetworks();
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(phone, { name: 'no internet' });
});

scene('direct', async ({ createStation, openSignedOutPhone, capture }) => {
  const phone = await openSignedOutPhone();
  await phone.joinAccessPoint(await createStation(), { hasMobileData: false });
  await phone.page.getByRole('button', { name: 'Use Direct Connect' }).click();
  await expect(phone.page.getByText('Direct · Live')).toBeVisible();
  await capture(phone);

  await phone.disableNetworks();
  await expect(phone.page.getByText("Lost the station's Wi-Fi")).toBeVisible();
  await capture(phone, { name: 'access point lost' });
});

scene('conservative profile', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({ readings: { socPct: 62 } });
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Charging profile' }).click();
  await page.getByRole('radio', { name: 'Conservative' }).click();
  await clickButton(phone, 'Save');
  await expect(
    page.getByRole('button', { name: 'Charging profile: Conservative' }),
  ).toBeVisible();
  // The toast covers the header.
  await expect(page.getByText('Charging profile saved')).toBeHidden();
  await capture(phone);
});

scene('firmware reboot', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({
    ...OLD_FIRMWARE,
    behavior: { firmwareFault: { type: 'stall', stage: 'rebooting' } },
  });
  const phone = await openPhone();
  await openStationScreen(phone, station, 'Firmware');
  await confirmInstall(phone);
  await expectStage(phone, 'Rebooting: In progress');
  await clickButton(phone, 'Back');
  await expect(phone.page.getByText('Restarting to finish')).toBeVisible();
  await capture(phone);
});

scene(
  'never reported',
  async ({ account, control, createStation, openPhone, capture }) => {
    const { serial } = await createStation({ behavior: { isSilent: true } });
    const claim = {
      serial,
      claimSecret: randomUUID(),
      name: 'Cabin',
      timeZone: 'UTC',
    };
    await control.joinHomeWifi(serial, claim.claimSecret);
    await account.api.post('/stations', claim);
    const phone = await openPhone();
    await phone.openStation(claim);
    await expect(phone.page.getByText('Readings appear once')).toBeVisible();
    await capture(phone);
  },
);
