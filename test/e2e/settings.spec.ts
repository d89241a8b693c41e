import { expect, test } from './support/fixtures';

test("one phone's sign-out leaves the other phone live", async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({ name: 'Cabin' });
  const phoneA = await openPhone();
  const phoneB = await openPhone();

  await phoneB.openFromMenu('Settings');
  await phoneB.page.getByRole('button', { name: 'Sign out' }).click();
  await phoneB.page
    .getByRole('button', { name: 'Sign out of this phone' })
    .click();
  await expect(
    phoneB.page.getByRole('textbox', { name: 'Email' }),
  ).toBeVisible();
  await station.setReadings({ socPct: 77 });

  await expect(
    phoneA.page.getByRole('button', { name: /Cabin.*77 percent/ }),
  ).toBeVisible();
});

test('deleting the account signs out every phone', async ({
  addStation,
  openPhone,
}) => {
  await addStation({ name: 'Cabin' });
  const phoneA = await openPhone();
  const phoneB = await openPhone();

  await phoneA.openFromMenu('Settings');
  await phoneA.page.getByRole('button', { name: 'Delete account' }).click();
  await phoneA.page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(
    phoneA.page.getByRole('textbox', { name: 'Email' }),
  ).toBeVisible();
  await expect(phoneB.page.getByText('You were signed out')).toBeVisible();
});
