import { expect, test } from './support/fixtures';
import {
  clickButton,
  expectHeading,
  OLD_FIRMWARE,
  openStationScreen,
} from './support/stationScreens';
import type { TestPhone } from './support/TestPhone';
import type { ClaimedStation } from './support/TestStation';

const REQUIREMENT = 'Requires firmware 1.5.0 or newer';
const KOLKATA = { timeZone: 'Asia/Kolkata' };

function getYesterday() {
  return new Date(Date.now() - 86_400_000).toLocaleDateString('en-CA', KOLKATA);
}

/** Yesterday in Kolkata has data in its first and its last hour, which are on different UTC dates. */
async function openYesterday(phone: TestPhone, station: ClaimedStation) {
  await station.insertHistory([
    { start: new Date(`${getYesterday()}T00:00+05:30`), whIn: 900, whOut: 60 },
    { start: new Date(`${getYesterday()}T23:00+05:30`), whIn: 350, whOut: 40 },
  ]);
  await openStationScreen(phone, station, 'History');
  await clickButton(phone, 'Previous day');
  await expectHeading(phone, 'Yesterday');
}

test('acceptance check 8: firmware below the minimum gets the requirement and a link to Firmware', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation(OLD_FIRMWARE);
  const phone = await openPhone();

  await openStationScreen(phone, station, 'History');

  await expectHeading(phone, REQUIREMENT);
  await clickButton(phone, 'Go to Firmware');
  await expectHeading(phone, 'Update available');
});

test('acceptance check 8: an older model gets the requirement, learns that no update adds history, and a link to Firmware', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({ model: 'WK-1000' });
  const phone = await openPhone();

  await openStationScreen(phone, station, 'History');

  await expectHeading(phone, REQUIREMENT);
  await expect(phone.page.getByText('no update will add it')).toBeVisible();
  await clickButton(phone, 'Go to Firmware');
  await expectHeading(phone, 'Up to date');
});

test("totals cover the station's local day, not the phone's", async ({
  addStation,
  openPhone,
}) => {
  const phone = await openPhone();

  await openYesterday(phone, await addStation(KOLKATA));

  await expect(phone.page.getByLabel(/^Energy in:/)).toHaveText(/1\.25 kWh$/);
  await expect(phone.page.getByLabel(/^Energy out:/)).toHaveText(/100 Wh$/);
});

test("today's totals grow while the screen is open", async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation({ readings: { wattsIn: 0 } });
  const phone = await openPhone();
  await openStationScreen(phone, station, 'History');
  await expectHeading(phone, 'Today');

  await station.setReadings({ wattsIn: 900 });

  await expect(phone.page.getByLabel(/^Energy in:/)).toHaveText(/[1-9]/, {
    timeout: 60_000,
  });
});

test('a tap and a drag select the bar under the finger', async ({
  addStation,
  openPhone,
}) => {
  const phone = await openPhone();
  await openYesterday(phone, await addStation(KOLKATA));
  const plot = phone.page.getByTestId('chart-plot');
  const { width } = await plot.evaluate(node => node.getBoundingClientRect());

  await plot.click({ position: { x: 4, y: 100 } });
  await expect(phone.page.getByText('900 Wh in')).toBeVisible();

  await plot.dragTo(plot, {
    sourcePosition: { x: 4, y: 100 },
    targetPosition: { x: width - 4, y: 100 },
    steps: 10,
  });
  await expect(phone.page.getByText('350 Wh in')).toBeVisible();
});

test('Export CSV shares the period with local times and their offset', async ({
  addStation,
  openPhone,
}) => {
  const phone = await openPhone();
  const station = await addStation(KOLKATA);
  await openYesterday(phone, station);
  const date = getYesterday();

  await clickButton(phone, 'Export CSV');

  await expect
    .poll(async () => (await phone.getState()).systemRequests)
    .toContainEqual({
      type: 'share',
      fileName: `wattkeep_${station.serial}_${date}_${date}.csv`,
      mimeType: 'text/csv',
      content: [
        'Local time,UTC offset,Energy in (Wh),Energy out (Wh)',
        `${date} 00:00,UTC+05:30,900.00,60.00`,
        `${date} 23:00,UTC+05:30,350.00,40.00`,
        '',
      ].join('\r\n'),
    });
});
