import { WIFI_NETWORKS } from '../../dev/simulator/wifiNetworks';
import {
  enterCredentials,
  joinNetwork,
  startAddStation,
} from '../e2e/support/setupSteps';
import { expect, scene } from './support/scene';

scene('instructions', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByRole('button', { name: 'Add Station' }).click();
  await expect(page.getByText('Looking for your station')).toBeVisible();
  await capture(phone);

  await phone.update({ hasRouterAtStationAddress: true });
  await expect(page.getByText("That didn't answer")).toBeVisible();
  await capture(phone, { name: 'router answers' });

  await phone.joinAccessPoint(await createStation({ model: 'WK-200' }));
  await expect(page.getByText("This model isn't supported")).toBeVisible();
  await capture(phone, { name: 'unsupported model' });
});

scene('choose network', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  const station = await createStation();
  await startAddStation(phone, station);
  await enterCredentials(page, { ssid: 'Cabin', password: '123456' });
  await capture(phone);

  await station.setBehavior({ findsNoNetworks: true });
  await page.getByRole('button', { name: 'Scan again' }).click();
  await expect(page.getByText('No networks found')).toBeVisible();
  await page.getByRole('radio', { name: 'Hidden network' }).click();
  await capture(phone, { name: 'hidden network' });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture(phone, { name: 'station found' });

  await station.setBehavior({ garbledRoute: '/wifi/networks' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText("Couldn't scan")).toBeVisible();
  await capture(phone, { name: 'scan failed' });
});

scene('joining', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone();
  await startAddStation(
    phone,
    await createStation({ behavior: { joinDurationMs: 170_000 } }),
  );
  await joinNetwork(phone.page);
  await expect(
    phone.page.getByLabel('Joining Home: In progress'),
  ).toBeVisible();
  await capture(phone);
});

scene('join failed', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAddStation(phone, await createStation());
  await joinNetwork(page, WIFI_NETWORKS.noInternet);
  await expect(page.getByText("Couldn't join network")).toBeVisible();
  await capture(phone);

  await page.getByRole('button', { name: 'Choose another network' }).click();
  await joinNetwork(page);
  await expect(page.getByText('Your station is online')).toBeVisible();
  await capture(phone, { name: 'naming' });
});

scene('needs internet', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone({ hasMobileData: false });
  const { page } = phone;
  await startAddStation(phone, await createStation());
  await joinNetwork(page);
  await expect(page.getByText('Get your phone back online')).toBeVisible();
  await capture(phone);

  await page.getByRole('button', { name: 'Finish later' }).click();
  await expect(page.getByText('Finishing setup')).toBeVisible();
  await capture(phone, { name: 'pending claim' });
});

scene(
  'another account',
  async ({ addStation, createAccount, openPhone, capture }) => {
    const station = await addStation({ owner: await createAccount() });
    const phone = await openPhone();
    await startAddStation(phone, station);
    await joinNetwork(phone.page);
    await expect(
      phone.page.getByRole('heading', { name: 'belongs to another account' }),
    ).toBeVisible();
    await capture(phone);
  },
);

scene('network changed', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  await startAddStation(phone, station);
  await joinNetwork(phone.page);
  await expect(phone.page.getByText('Cabin is online')).toBeVisible();
  await capture(phone);
});

scene('scan loading', async ({ createStation, openPhone, capture }) => {
  const phone = await openPhone();
  await phone.page.route('**/wifi/networks', () => undefined);
  await startAddStation(phone, await createStation());
  await expect(phone.page.getByText('Step 2 of 3')).toBeVisible();
  await expect(
    phone.page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await capture(phone);
});

scene(
  'failed claim',
  async ({ addStation, createAccount, openPhone, capture }) => {
    const station = await addStation({ owner: await createAccount() });
    const phone = await openPhone({ hasMobileData: false });
    const { page } = phone;
    await startAddStation(phone, station);
    await joinNetwork(page);
    await page.getByRole('button', { name: 'Finish later' }).click();
    await phone.joinHomeWifi();
    await expect(page.getByText('belongs to another account')).toBeVisible();
    await capture(phone);
  },
);
