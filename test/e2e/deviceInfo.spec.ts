import type { Pool } from 'mysql2/promise';

import { expect, test } from './support/fixtures';
import { openDeviceInfo } from './support/setupSteps';

async function listAlertRules(database: Pool, stationId: string) {
  const [rows] = await database.query(
    'SELECT type FROM alert_rules WHERE station_id = ?',
    [stationId],
  );
  return rows;
}

test('acceptance check 12: a removed station is gone from every Station List, with its alert rules', async ({
  account,
  addStation,
  database,
  openPhone,
}) => {
  const station = await addStation({ name: 'Cabin' });
  await account.api.put(`/stations/${station.id}/alerts`, {
    rules: [{ type: 'lowCharge', threshold: 30, enabled: true }],
  });
  expect(await listAlertRules(database, station.id)).toContainEqual({
    type: 'lowCharge',
  });
  const [phone, otherPhone] = [await openPhone(), await openPhone()];
  await expect(
    otherPhone.page.getByRole('button', { name: 'Cabin' }),
  ).toBeVisible();
  await openDeviceInfo(phone, station);

  await phone.page.getByRole('button', { name: 'Remove from profile' }).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Remove' })
    .click();

  await expect(phone.page.getByText('No stations yet')).toBeVisible();
  await expect(otherPhone.page.getByText('No stations yet')).toBeVisible();
  expect(await listAlertRules(database, station.id)).toEqual([]);
});

test('shows a rename on another phone', async ({ addStation, openPhone }) => {
  const station = await addStation({ name: 'Cabin' });
  const [phone, otherPhone] = [await openPhone(), await openPhone()];
  await openDeviceInfo(phone, station);

  await phone.page.getByRole('button', { name: 'Rename' }).click();
  await phone.page
    .getByRole('textbox', { name: 'Station name' })
    .fill('Van 🚐');
  await phone.page.getByRole('button', { name: 'Save' }).click();

  await expect(
    otherPhone.page.getByRole('button', { name: 'Van 🚐' }),
  ).toBeVisible();
});
