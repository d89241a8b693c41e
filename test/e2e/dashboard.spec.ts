import { expect, test } from './support/fixtures';
import { silenceStation } from './support/silenceStation';

test('acceptance check 4: 600 Wh at 120 W out gives a time to empty of 5 h 0 m', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    model: 'WK-1000',
    readings: { whRemaining: 600, wattsIn: 0, wattsOut: 120 },
  });
  const phone = await openPhone();

  await phone.openStation(station);

  await expect(phone.page.getByLabel('Time to empty')).toContainText('5 h 0 m');
});

test('the Dashboard follows the station live', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phone = await openPhone();
  await phone.openStation(station);
  await expect(phone.page.getByText('Remote · Live')).toBeVisible();

  await station.setReadings({ wattsIn: 312, inputSource: 'solar' });

  await expect(phone.page.getByLabel('In: 312 watts')).toBeVisible();
});

test('a silent station turns Offline after 60 s, and live again with its next frame', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phone = await openPhone({ hasFakeClock: true });
  await phone.openStation(station);

  await silenceStation(station, phone);
  await expect(phone.page.getByRole('switch', { name: 'AC' })).toBeDisabled();

  await station.setBehavior({ isSilent: false });
  await expect(phone.page.getByText('Remote · Live')).toBeVisible();
});

test('a phone that loses its internet offers Direct Connect, and recovers by itself', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phone = await openPhone();
  await phone.openStation(station);
  await expect(phone.page.getByText('Remote · Live')).toBeVisible();

  await phone.disableNetworks();
  await expect(
    phone.page
      .getByText('This phone has no internet')
      .filter({ visible: true }),
  ).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: 'Use Direct Connect' }),
  ).toBeVisible();
  await expect(phone.page.getByRole('switch', { name: 'AC' })).toBeDisabled();

  await phone.joinHomeWifi();
  await expect(phone.page.getByText('Remote · Live')).toBeVisible();
});

test('a cold start without a network shows the last values as not live', async ({
  addStation,
  openPhone,
}) => {
  await addStation({ name: 'Cabin', readings: { socPct: 78 } });
  const phone = await openPhone();
  const card = phone.page.getByRole('button', { name: 'Cabin' });
  await expect(card).toHaveAccessibleName(/Remote, 78 percent/);
  await phone.update({ isForeground: false });
  await phone.disableNetworks();
  await phone.update({ isForeground: true });

  await phone.restartApp();

  await expect(card).toHaveAccessibleName(
    /No connection, 78 percent, .*Last seen/,
  );
});
