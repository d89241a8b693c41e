import { openDeviceInfo } from '../e2e/support/setupSteps';
import { clickButton, connectDirectly } from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('remote', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({ timeZone: 'America/Denver' });
  const phone = await openPhone();
  const { page } = phone;
  await openDeviceInfo(phone, station);
  await expect(page.getByText('MAC address')).toBeVisible();
  await capture(phone);

  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, { name: 'rename' });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Remove from profile' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, { name: 'remove' });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Time zone' }).click();
  await expect(page.getByRole('radio', { name: 'Denver' })).toBeVisible();
  await capture(phone, { name: 'time zone' });
});

scene('direct', async ({ addStation, openPhone, capture }) => {
  const station = await addStation();
  const phone = await openPhone();
  const { page } = phone;
  await phone.joinAccessPoint(station);
  await page.getByRole('button', { name: 'Use Direct Connect' }).click();
  await page.getByRole('button', { name: 'Device Info' }).click();
  await expect(page.getByText('Some changes need the internet')).toBeVisible();
  await capture(phone);
});

scene(
  'no connection',
  async ({ addStation, createStation, openPhone, capture }) => {
    const station = await addStation();
    const phone = await openPhone();
    const { page } = phone;
    await openDeviceInfo(phone, station);
    await expect(page.getByText('MAC address')).toBeVisible();
    await phone.joinAccessPoint(await createStation(), {
      hasMobileData: false,
    });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(phone);

    await page.getByRole('button', { name: 'Change Wi-Fi network' }).click();
    await expect(page.getByText('This is a different station')).toBeVisible();
    await capture(phone, { name: 'different station' });
  },
);

scene('signed out', async ({ createStation, openSignedOutPhone, capture }) => {
  const phone = await openSignedOutPhone();
  await connectDirectly(phone, await createStation());
  await clickButton(phone, 'Device Info');
  await expect(phone.page.getByText('Serial number')).toBeVisible();
  await capture(phone);
});
