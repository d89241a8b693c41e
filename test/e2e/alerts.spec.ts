import { expect, test } from './support/fixtures';
import type { TestPhone } from './support/TestPhone';

const AT_21_PERCENT = {
  socPct: 21,
  whRemaining: 210,
  wattsIn: 0,
  wattsOut: 120,
};
const AT_19_PERCENT = { socPct: 19, whRemaining: 190 };

async function getNotificationBodies(phone: TestPhone) {
  return (await phone.getState()).notifications.map(
    notification => notification.body,
  );
}

async function moveToBackground(phone: TestPhone) {
  await expect(phone.page.getByText('Remote')).toBeVisible();
  await expect
    .poll(async () => (await phone.getState()).hasForegroundService)
    .toBe(true);
  await phone.update({ isForeground: false });
}

test('acceptance check 10: a backgrounded app gets one low-charge notification', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    name: 'Cabin',
    model: 'WK-1000',
    readings: AT_21_PERCENT,
  });
  const phone = await openPhone();
  await moveToBackground(phone);

  await station.setReadings(AT_19_PERCENT);
  await expect
    .poll(() => getNotificationBodies(phone))
    .toEqual([expect.stringContaining('Cabin is at 19 %')]);

  await station.setReadings({ socPct: 18, whRemaining: 180 });
  // Notifications arrive in order, so this later one proves that 18 % caused none.
  await station.setReadings({ tempC: 56 });
  await expect
    .poll(() => getNotificationBodies(phone))
    .toEqual([
      expect.stringContaining('19 %'),
      expect.stringContaining('56 °C'),
    ]);
});

test('pressing a notification opens its station from a cold start', async ({
  addStation,
  openPhone,
}) => {
  await addStation({ name: 'Van' });
  const station = await addStation({
    name: 'Cabin',
    model: 'WK-1000',
    readings: AT_21_PERCENT,
  });
  const phone = await openPhone();
  await expect(phone.page.getByText('Remote')).toHaveCount(2);
  await station.setReadings(AT_19_PERCENT);
  await expect.poll(() => getNotificationBodies(phone)).toHaveLength(1);
  const appUrl = phone.page.url();
  await phone.page.goto('about:blank');

  await phone.pressNotification((await phone.getState()).notifications[0].id);
  await phone.page.goto(appUrl);

  await expect(
    phone.page.getByRole('heading', { name: 'Cabin' }),
  ).toBeVisible();
});

test('an alert that fired while an iPhone was suspended is shown when the app returns', async ({
  account,
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    name: 'Cabin',
    model: 'WK-1000',
    readings: AT_21_PERCENT,
  });
  const phone = await openPhone({ platform: 'ios' });
  await expect(phone.page.getByText('Remote')).toBeVisible();
  await phone.update({ isForeground: false });
  await station.setReadings(AT_19_PERCENT);
  await expect
    .poll(
      async () => (await account.api.get('/notifications')).data.notifications,
    )
    .toHaveLength(1);

  await phone.update({ isForeground: true });

  await expect
    .poll(() => getNotificationBodies(phone))
    .toEqual([expect.stringContaining('Cabin is at 19 %')]);
});

test('a saved threshold fires on the next frame and is listed in Alerts', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({
    name: 'Cabin',
    readings: { socPct: 50, whRemaining: 750 },
  });
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Alerts' }).click();

  await page.getByRole('textbox', { name: 'Charge at or below' }).fill('55');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Notification settings saved')).toBeVisible();
  await phone.restartApp();
  await page.getByRole('button', { name: 'Alerts' }).click();

  await expect(page.getByText('Cabin is at 50 %')).toBeVisible();
});
