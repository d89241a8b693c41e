import { expect, scene } from './support/scene';

scene('topics', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.openFromMenu('Help');
  await expect(page.getByText('Getting started')).toBeVisible();
  await capture(phone);

  await page.getByRole('textbox').fill('zeppelin');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await capture(phone, { name: 'no results' });

  await page.getByRole('button', { name: 'Show all topics' }).click();
  await page.getByRole('button', { name: 'Wi-Fi and routers' }).click();
  await expect(page.getByText('The password is refused')).toBeVisible();
  await capture(phone, { name: 'article' });
});
