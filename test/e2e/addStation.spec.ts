import { WIFI_NETWORKS } from '../../dev/simulator/wifiNetworks';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  joinNetwork,
  openDeviceInfo,
  startAddStation,
} from './support/setupSteps';
import { createUniqueEmail } from './support/stackFixtures';

test('acceptance check 2: an unsupported model is refused and no station is created', async ({
  account,
  createStation,
  openPhone,
}) => {
  const phone = await openPhone();

  await startAddStation(phone, await createStation({ model: 'WK-200' }));

  await expect(
    phone.page.getByText("This model isn't supported"),
  ).toBeVisible();
  expect(await account.listStations()).toEqual([]);
});

test('acceptance check 3: a password of 6 characters disables Join, with a length hint', async ({
  createStation,
  openPhone,
}) => {
  const phone = await openPhone();
  await startAddStation(phone, await createStation());

  await enterCredentials(phone.page, { ssid: 'Home', password: '123456' });

  await expect(phone.page.getByRole('button', { name: 'Join' })).toBeDisabled();
  await expect(phone.page.getByText('Use 8 to 63 characters.')).toBeVisible();
});

test('goes from a new account to the live Dashboard of a new station', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation();
  const phone = await openSignedOutPhone();
  const { page } = phone;
  await phone.signIn(createUniqueEmail());

  await startAddStation(phone, station);
  await joinNetwork(page, WIFI_NETWORKS.quoted);
  await page.getByRole('textbox', { name: 'Station name' }).fill('Van');
  await page.getByRole('button', { name: 'Open Dashboard' }).click();
  await station.setReadings({ wattsOut: 345 });

  await expect(page.getByRole('heading', { name: 'Van' })).toBeVisible();
  await expect(page.getByText('Remote · Live')).toBeVisible();
  await expect(page.getByLabel(/^Out: 345/)).toBeVisible();
});

test('finishes on a phone with no mobile data once it is back on its own network', async ({
  createStation,
  openPhone,
}) => {
  const phone = await openPhone({ hasMobileData: false });
  await startAddStation(phone, await createStation());
  await joinNetwork(phone.page);
  await expect(
    phone.page.getByText('Get your phone back online'),
  ).toBeVisible();

  await phone.joinHomeWifi();

  await expect(phone.page.getByText('Your station is online')).toBeVisible();
});

for (const drop of ['brief', 'permanent'] as const) {
  test(`survives a ${drop} drop of the access point`, async ({
    createStation,
    openPhone,
  }) => {
    const phone = await openPhone();
    await startAddStation(
      phone,
      await createStation({ behavior: { accessPointDropOnJoin: drop } }),
    );

    await joinNetwork(phone.page);

    // The app waits 10 s for the access point before it asks the server.
    await expect(phone.page.getByText('Your station is online')).toBeVisible({
      timeout: 30_000,
    });
  });
}

test('creates no station after a wrong password', async ({
  account,
  createStation,
  openPhone,
}) => {
  const phone = await openPhone();
  await startAddStation(phone, await createStation());

  await joinNetwork(phone.page, { ssid: 'Home', password: 'not the password' });

  await expect(phone.page.getByText("Couldn't join network")).toBeVisible();
  expect(await account.listStations()).toEqual([]);
});

test('keeps the same station when its owner moves it to a new router', async ({
  account,
  addStation,
  openPhone,
}) => {
  const station = await addStation({ name: 'Van' });
  const phone = await openPhone();
  await openDeviceInfo(phone, station);
  await phone.page
    .getByRole('button', { name: 'Change Wi-Fi network' })
    .click();
  await phone.joinAccessPoint(station);

  await joinNetwork(phone.page, WIFI_NETWORKS.emoji);

  await expect(phone.page.getByText('Van is online')).toBeVisible();
  expect(await account.listStations()).toMatchObject([
    { id: station.id, name: 'Van' },
  ]);
  expect((await station.getState()).network?.ssid).toBe(
    WIFI_NETWORKS.emoji.ssid,
  );
});

test('refuses a guest, and the owner keeps the station', async ({
  account,
  addStation,
  createAccount,
  openPhone,
}) => {
  const station = await addStation();
  const guestPhone = await openPhone({ owner: await createAccount() });
  await startAddStation(guestPhone, station);

  await joinNetwork(guestPhone.page);

  await expect(
    guestPhone.page.getByRole('heading', {
      name: 'belongs to another account',
    }),
  ).toBeVisible();
  expect(await account.listStations()).toMatchObject([{ id: station.id }]);
});

test('gives a station to a new owner after a factory reset', async ({
  account,
  addStation,
  createAccount,
  openPhone,
}) => {
  const station = await addStation();
  await station.resetToFactory();
  const buyerPhone = await openPhone({ owner: await createAccount() });
  await startAddStation(buyerPhone, station);

  await joinNetwork(buyerPhone.page);

  await expect(
    buyerPhone.page.getByText('Your station is online'),
  ).toBeVisible();
  expect(await account.listStations()).toEqual([]);
});
