import { createUniqueEmail } from '../e2e/support/stackFixtures';
import { expect, scene } from './support/scene';

scene('sign in', async ({ openSignedOutPhone, capture }) => {
  const phone = await openSignedOutPhone();
  const { page } = phone;
  const emailField = page.getByRole('textbox', { name: 'Email' });
  const submitButton = page.getByRole('button', { name: 'Email me a code' });
  await capture(phone);

  await emailField.fill('owner@example');
  await submitButton.click();
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await capture(phone, { name: 'invalid address' });

  await emailField.fill(createUniqueEmail());
  await submitButton.click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill('482');
  await capture(phone, { name: 'code entry' });

  await codeField.fill('000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await capture(phone, { name: 'wrong code' });
});

scene('signed out', async ({ account, openPhone, capture }) => {
  const phone = await openPhone();
  await expect(phone.page.getByText('No stations yet')).toBeVisible();
  await account.api.delete('/me');
  await expect(phone.page.getByText('You were signed out')).toBeVisible();
  await capture(phone);
});
