import { expect, scene } from './support/scene';

scene('drawer', async ({ addStation, openPhone, capture }) => {
  await addStation({ name: 'Cabin' });
  const phone = await openPhone();
  await phone.page.getByRole('button', { name: 'Menu' }).click();
  await expect(
    phone.page.getByRole('button', { name: 'Settings' }),
  ).toBeInViewport();
  await capture(phone);
});

scene('settings', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.openFromMenu('Settings');
  await expect(page.getByRole('tab', { name: 'System' })).toBeVisible();
  await capture(phone);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, { name: 'sign out' });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await phone.update({ serverCondition: 'unreachable' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(
    page.getByRole('dialog').getByText(/Couldn't connect/),
  ).toBeVisible();
  await capture(phone, { name: 'delete account failed' });
});

scene('release notes', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await phone.openFromMenu('Settings');
  await phone.page.getByRole('button', { name: 'App release notes' }).click();
  await expect(phone.page.getByText('Installed')).toBeVisible();
  await capture(phone);
});
