import { silenceStation } from '../e2e/support/silenceStation';
import { clickButton, connectDirectly } from '../e2e/support/stationScreens';
import { expect, scene } from './support/scene';

scene('stations', async ({ addStation, openPhone, capture }) => {
  await addStation({
    readings: { socPct: 78, wattsIn: 312, wattsOut: 118, inputSource: 'solar' },
  });
  await addStation({
    name: 'Van',
    model: 'WK-1000',
    readings: { socPct: 18, wattsOut: 64 },
  });
  await addStation({
    name: 'Garage',
    model: 'WK-3000',
    readings: { socPct: 96, wattsOut: 0 },
  });
  const phone = await openPhone();
  await expect(phone.page.getByText('3 online')).toBeVisible();
  await capture(phone);

  await phone.disableNetworks();
  await expect(
    phone.page.getByText('This phone has no internet'),
  ).toBeVisible();
  await capture(phone, { name: 'no internet' });
});

scene('extreme values', async ({ addStation, openPhone, capture }) => {
  await addStation({
    name: 'Workshop behind the boathouse',
    model: 'WK-6000',
    readings: { socPct: 100, wattsOut: 3600, tempC: 56 },
  });
  await addStation({
    name: 'Wohnmobilstellplatzversorgung',
    readings: { socPct: 0, wattsOut: 0 },
  });
  const phone = await openPhone();
  await expect(phone.page.getByText('2 online')).toBeVisible();
  await capture(phone);
});

scene('empty', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await expect(phone.page.getByText('No stations yet')).toBeVisible();
  await capture(phone);
});

scene('loading', async ({ openPhone, capture }) => {
  const phone = await openPhone({ serverCondition: 'unresponsive' });
  await capture(phone, {
    // The request times out after 10 s.
    prepare: async () => {
      await phone.restartApp();
      await expect(
        phone.page.getByRole('progressbar', { name: 'Loading' }),
      ).toBeVisible();
    },
  });
});

scene('load failure', async ({ openPhone, capture }) => {
  const phone = await openPhone({ serverCondition: 'unreachable' });
  await expect(
    phone.page.getByText("Couldn't load your stations"),
  ).toBeVisible();
  await capture(phone);
});

scene('offline card', async ({ addStation, openPhone, capture }) => {
  await addStation();
  const garage = await addStation({ name: 'Garage', model: 'WK-3000' });
  const phone = await openPhone({ hasFakeClock: true });
  await phone.openStation(garage);
  await silenceStation(garage, phone);
  await clickButton(phone, 'Back');
  await expect(phone.page.getByText('1 online')).toBeVisible();
  await capture(phone);
});

scene('direct card', async ({ addStation, openPhone, capture }) => {
  const cabin = await addStation();
  await addStation({ name: 'Van', model: 'WK-1000' });
  const phone = await openPhone();
  await expect(phone.page.getByText('2 online')).toBeVisible();
  await connectDirectly(phone, cabin);
  await clickButton(phone, 'Back');
  await expect(phone.page.getByText('Direct Connect is on')).toBeVisible();
  await capture(phone);
});

scene('100 stations', async ({ addStation, openPhone, capture }) => {
  for (let number = 1; number <= 100; number += 1) {
    await addStation({
      name: `Site ${number}`,
      readings: { socPct: 101 - number },
    });
  }
  const phone = await openPhone();
  await expect(phone.page.getByText('100 online')).toBeVisible();
  await capture(phone);
});

scene('refresh failure', async ({ addStation, openPhone, capture }) => {
  await addStation();
  const phone = await openPhone();
  await expect(phone.page.getByText('1 online')).toBeVisible();
  await phone.page.route('**/stations', route => route.abort());
  await phone.restartApp();
  await expect(
    phone.page.getByText("Couldn't refresh your stations"),
  ).toBeVisible();
  await capture(phone);
});
