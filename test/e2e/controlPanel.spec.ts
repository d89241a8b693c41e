import { expect, test as base } from './support/fixtures';

const test = base.extend({
  /** The control panel around a signed-in phone, with one station selected. */
  panel: async ({ addStation, openPhone, addresses, controlUrl }, provide) => {
    const station = await addStation({ name: 'Cabin' });
    const { id, page } = await openPhone();
    const query = new URLSearchParams({ control: controlUrl, phone: id });
    await page.setViewportSize({ width: 1440, height: 960 });
    await page.goto(`${addresses.previewUrl}/?${query}`);
    await page.getByRole('button', { name: station.serial }).click();
    const app = page.locator('iframe').first().contentFrame();
    await expect(app.getByRole('button', { name: 'Cabin, ' })).toBeVisible();
    await provide({ page, app, station });
  },
});

test('the inbox shows a sign-in code', async ({ panel, account }) => {
  const email = panel.page
    .getByRole('listitem')
    .filter({ hasText: account.email });

  await expect(email.getByRole('button').first()).toHaveText(/^\d{6}$/);
});

test('a station slider changes what the app shows', async ({ panel }) => {
  await panel.page.getByRole('slider', { name: 'Charge' }).press('ArrowUp');

  await expect(
    panel.app.getByRole('button', { name: /^Cabin, .*81/ }),
  ).toBeVisible();
});

test('tapping a notification opens its station', async ({ panel }) => {
  const { page, app, station } = panel;
  await page.getByRole('button', { name: 'Background' }).click();
  await expect(page.getByText('The app is in the background')).toBeVisible();

  await station.setReadings({ tempC: 56 });
  await page.getByRole('button', { name: 'Tap' }).click();

  await expect(page.getByText('The app is in the background')).toBeHidden();
  await expect(app.getByText('Time to empty')).toBeVisible();
});

test('the text size applies without a restart', async ({ panel }) => {
  const name = panel.app.getByText('Cabin', { exact: true });
  const fontSize = await name.evaluate(element =>
    parseFloat(getComputedStyle(element).fontSize),
  );

  await panel.page.getByLabel('Text size').selectOption('2');

  await expect(name).toHaveCSS('font-size', `${fontSize * 2}px`);
});

test('the system appearance reaches the app', async ({ panel }) => {
  const name = panel.app.getByText('Cabin', { exact: true });
  await panel.page.emulateMedia({ colorScheme: null });
  await expect(name).toHaveCSS('color', 'rgb(250, 250, 250)');

  await panel.page.getByLabel('System appearance').selectOption('Light');

  await expect(name).toHaveCSS('color', 'rgb(17, 24, 39)');
});

test('a second phone has its own storage', async ({ panel }) => {
  await panel.page.getByRole('switch', { name: 'Second phone' }).click();

  const secondApp = panel.page.getByTitle('Phone B').contentFrame();
  await expect(secondApp.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
