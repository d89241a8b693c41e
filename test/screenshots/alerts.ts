import {
  clickButton,
  connectDirectly,
  expectHeading,
} from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('alerts list', async ({ addStation, openPhone, database, capture }) => {
  const phone = await openPhone();
  const cabin = await addStation({
    name: 'Cabin',
    model: 'WK-1000',
    readings: { socPct: 19, whRemaining: 190 },
  });
  await expect
    .poll(async () => (await phone.getState()).notifications)
    .toHaveLength(1);
  await database.query(
    'UPDATE notifications SET created_at = created_at - INTERVAL 1 DAY WHERE station_id = ?',
    [cabin.id],
  );
  const van = await addStation({
    name: "Grandmother's oxygen backup unit",
    readings: { socPct: 99, wattsIn: 300, wattsOut: 0 },
  });
  await van.setReadings({ tempC: 57 });
  await expect
    .poll(async () => (await phone.getState()).notifications)
    .toHaveLength(2);

  await phone.page.getByRole('button', { name: 'Alerts' }).click();
  await expect(phone.page.getByText('Yesterday')).toBeVisible();
  await capture(phone);
});

scene('alerts empty', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await phone.openFromMenu('Alerts');
  await expect(phone.page.getByText('No alerts yet')).toBeVisible();
  await capture(phone);
});

scene('alerts loading', async ({ openPhone, capture }) => {
  const phone = await openPhone({ hasFakeClock: true });
  await expect(phone.page.getByText('No stations yet')).toBeVisible();
  await phone.update({ serverCondition: 'unresponsive' });
  await phone.openFromMenu('Alerts');
  await expect(
    phone.page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await capture(phone);
});

scene('alerts failed', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await phone.update({ serverCondition: 'unreachable' });
  await phone.openFromMenu('Alerts');
  await expect(phone.page.getByText("Couldn't load your alerts")).toBeVisible();
  await capture(phone);
});

scene('notification settings', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({ name: 'Cabin' });
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Alerts' }).click();
  await expect(page.getByRole('switch', { name: 'Low charge' })).toBeVisible();
  await capture(phone);

  await page.getByRole('textbox', { name: 'Charge at or below' }).fill('120');
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await capture(phone, { name: 'notification settings invalid' });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, { name: 'notification settings discard' });
});

scene(
  'notification settings denied on iOS',
  async ({ addStation, openPhone, capture }) => {
    const station = await addStation({ name: 'Cabin' });
    const phone = await openPhone({
      platform: 'ios',
      notificationPermission: 'denied',
    });
    await phone.openStation(station);
    await phone.page.getByRole('button', { name: 'Alerts' }).click();
    await expect(
      phone.page.getByText('Notifications are turned off'),
    ).toBeVisible();
    await capture(phone);
  },
);

scene('alerts direct', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  await connectDirectly(phone, station);
  await clickButton(phone, 'Back');
  await phone.openFromMenu('Alerts');
  await expectHeading(phone, 'Alerts are unavailable');
  await capture(phone);
});
