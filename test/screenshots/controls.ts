import { expect, scene } from './support/scene';

scene('ports', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({
    model: 'WK-6000',
    readings: { wattsOut: 3600 },
    behavior: { ignoresCommands: true },
  });
  await station.setPort('v12', false);
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('Total output')).toBeVisible();
  await capture(phone);

  await phone.disableNetworks();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(phone, { name: 'ports not live' });

  await phone.joinHomeWifi();
  await expect(page.getByRole('switch', { name: 'AC' })).toBeEnabled();
  await capture(phone, {
    name: 'port pending',
    // From the second variant on, the click waits for the previous command's timeout and toast.
    prepare: () => page.getByRole('switch', { name: 'AC' }).click(),
  });
});

scene('charging profile', async ({ addStation, openPhone, capture }) => {
  const station = await addStation({ readings: { socPct: 15 } });
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Charging profile' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await capture(phone, { name: 'custom profile' });

  await page
    .getByRole('button', { name: 'Decrease Charge ceiling' })
    .click({ clickCount: 6 });
  await page
    .getByRole('button', { name: 'Increase Discharge floor' })
    .click({ clickCount: 8 });
  await expect(page.getByText('Keep the ceiling at least')).toBeVisible();
  await capture(phone, { name: 'invalid profile' });

  await page.getByRole('radio', { name: 'Conservative' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Outputs will stop')).toBeVisible();
  await capture(phone, { name: 'outputs will stop' });
});
