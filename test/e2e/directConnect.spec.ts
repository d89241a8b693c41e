import { expect, test } from './support/fixtures';
import type { TestPhone } from './support/TestPhone';
import type { TestStation } from './support/TestStation';

async function connectDirectly(phone: TestPhone, station: TestStation) {
  await phone.joinAccessPoint(station);
  await phone.page.getByRole('button', { name: 'Use Direct Connect' }).click();
  await expect(phone.page.getByText('Direct · Live')).toBeVisible();
}

test('acceptance check 11: with no internet, Direct Connect shows a live Dashboard without History and alerts', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation();
  const phone = await openSignedOutPhone({
    hasMobileData: false,
    serverCondition: 'unreachable',
  });
  const { page } = phone;

  await connectDirectly(phone, station);
  await station.setReadings({ wattsOut: 345 });

  await expect(page.getByLabel(/^Out: 345/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /History.*Unavailable/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Alerts.*Unavailable/ }),
  ).toBeVisible();
});

test('shows a port change of one direct phone on another', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation();
  const [first, second] = [
    await openSignedOutPhone(),
    await openSignedOutPhone(),
  ];
  await connectDirectly(first, station);
  await connectDirectly(second, station);
  await expect(second.page.getByRole('switch', { name: 'USB' })).toBeChecked();

  await first.page.getByRole('switch', { name: 'USB' }).click();

  await expect(
    second.page.getByRole('switch', { name: 'USB' }),
  ).not.toBeChecked();
});

test('becomes live again when a lost access point returns', async ({
  createStation,
  openSignedOutPhone,
}) => {
  const station = await createStation();
  const phone = await openSignedOutPhone();
  await connectDirectly(phone, station);
  await station.setBehavior({ isAccessPointDown: true });
  await expect(phone.page.getByRole('switch', { name: 'USB' })).toBeDisabled();

  await station.setBehavior({ isAccessPointDown: false });

  await expect(phone.page.getByText('Direct · Live')).toBeVisible();
});

test('goes back to remote when a signed-in phone rejoins its own network', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phone = await openPhone();
  await connectDirectly(phone, station);

  await phone.joinHomeWifi();

  await expect(phone.page.getByText('Remote · Live')).toBeVisible();
});
