import {
  clickButton,
  connectDirectly,
  expectHeading,
  OLD_FIRMWARE,
  openStationScreen,
} from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('periods', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({ timeZone: 'America/Denver' });
  await station.insertHistory();
  const phone = await openPhone();
  const { page } = phone;
  const chart = page.getByRole('slider', { name: 'Energy in and out' });
  await openStationScreen(phone, station, 'History');
  await expect(chart).toBeVisible();
  await capture(phone, { name: 'day' });

  await page.getByRole('tab', { name: 'Month' }).click();
  await expect(chart).toHaveAttribute('aria-valuemax', /28|29|30|31/);
  await capture(phone, { name: 'month' });

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(chart).toHaveAttribute('aria-valuemax', '7');
  await clickButton(phone, 'Previous week');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(phone, { name: 'week' });

  await clickButton(phone, 'Show as a list');
  await capture(phone, { name: 'list' });

  await clickButton(phone, 'Show as a list');
  await phone.disableNetworks();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(phone, { name: 'no internet' });
});

scene('empty', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  // A claimed station has reported already, and the server may store that energy at any moment.
  await phone.page.route('**/history?*', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), buckets: [] };
    await route.fulfill({ response, json });
  });
  await openStationScreen(phone, station, 'History');
  await expectHeading(phone, 'No history yet');
  await capture(phone);

  await clickButton(phone, 'Previous day');
  await expectHeading(phone, 'No data for this period');
  await capture(phone, { name: 'empty past' });
});

scene('loading and error', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  await phone.openStation(station);
  await phone.update({ serverCondition: 'unresponsive' });
  await clickButton(phone, 'History');
  await expect(phone.page.getByRole('tab', { name: 'Day' })).toBeVisible();
  await capture(phone, { name: 'loading' });

  await expectHeading(phone, "Couldn't load history");
  await capture(phone, { name: 'error' });
});

for (const [title, options] of [
  ['old firmware', OLD_FIRMWARE],
  ['older model', { model: 'WK-1000' }],
] as const) {
  scene(title, async ({ addStation, openPhone, capture }) => {
    const station = await addStation(options);
    const phone = await openPhone();
    await openStationScreen(phone, station, 'History');
    await expectHeading(phone, 'Requires firmware');
    await capture(phone);
  });
}

scene('direct', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  // The Dashboard disables its link in direct mode, so History must be open before the phone rejoins.
  await connectDirectly(phone, station);
  await phone.joinHomeWifi();
  await clickButton(phone, 'History');
  await phone.joinAccessPoint(station);
  await expectHeading(phone, "History isn't available");
  await capture(phone);
});
