import { silenceStation } from '../e2e/support/silenceStation';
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
