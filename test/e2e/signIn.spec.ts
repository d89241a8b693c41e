import { receiveSignInCode } from '../../dev/seed/Account';
import { expect, test } from './support/fixtures';
import { createUniqueEmail } from './support/stackFixtures';

test('acceptance check 1: a new account sees "No stations yet" and Add Station', async ({
  openSignedOutPhone,
}) => {
  const phone = await openSignedOutPhone();

  await phone.signIn(createUniqueEmail());

  await expect(phone.page.getByText('No stations yet')).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: 'Add Station' }),
  ).toBeEnabled();
});

test("signing in with the emailed code shows the account's stations", async ({
  account,
  addStation,
  openSignedOutPhone,
}) => {
  await addStation({ name: 'Cabin' });
  const phone = await openSignedOutPhone();

  await phone.signIn(account.email);

  await expect(
    phone.page.getByRole('button', { name: /^Cabin, Ridge 1500, Remote/ }),
  ).toBeVisible();
});

test('a wrong code is refused, and the right one then works', async ({
  account,
  control,
  openSignedOutPhone,
}) => {
  const { page } = await openSignedOutPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  const code = await receiveSignInCode(control, account.email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expect(
    page.getByText('That code is wrong or has expired.'),
  ).toBeVisible();
  await codeField.fill(code);

  await expect(
    page.getByRole('heading', { name: 'Stations', exact: true }),
  ).toBeVisible();
});
