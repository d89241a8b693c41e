import { expect, scene } from './support/scene';

scene('local network explanation', async ({ openSignedOutPhone, capture }) => {
  const phone = await openSignedOutPhone({ platform: 'ios' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Use Direct Connect' }).click();
  await expect(page.getByText('Allow local network access')).toBeVisible();
  await capture(phone);

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Looking for your station')).toBeVisible();
  await capture(phone, { name: 'searching on ios' });
});
