import { expect, test } from './support/fixtures';

test('acceptance check 5: an ignored command is pending, then reverts with a toast after 8 s', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({ behavior: { ignoresCommands: true } });
  const phone = await openPhone();
  await phone.openStation(station);
  await phone.page.getByRole('button', { name: 'Details' }).click();
  const acSwitch = phone.page.getByRole('switch', { name: 'AC' });
  await expect(acSwitch).toBeChecked();

  const pressedAt = Date.now();
  await acSwitch.click();

  await expect(acSwitch).toHaveAttribute('aria-busy', 'true');
  await expect(acSwitch).not.toBeChecked();
  await expect(phone.page.getByText("Port didn't respond")).toBeVisible({
    timeout: 15_000,
  });
  expect(Date.now() - pressedAt).toBeGreaterThanOrEqual(8_000);
  await expect(acSwitch).toBeChecked();
});

test('acceptance check 6: phone B shows within 3 s that phone A turned USB off', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phoneA = await openPhone();
  const phoneB = await openPhone();
  await phoneA.openStation(station);
  await phoneB.openStation(station);
  const usbOnB = phoneB.page.getByRole('switch', { name: 'USB' });
  await expect(usbOnB).toBeChecked();

  await phoneA.page.getByRole('switch', { name: 'USB' }).click();

  await expect(usbOnB).not.toBeChecked({ timeout: 3_000 });
});
