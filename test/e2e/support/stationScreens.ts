import { expect } from '@playwright/test';

import type { TestPhone } from './TestPhone';
import type { TestStation } from './TestStation';

/** Has an update, and is too old for history. */
export const OLD_FIRMWARE = { firmwareVersion: '1.4.2' };

export function clickButton({ page }: TestPhone, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens a screen through the Dashboard, from Station List. */
export async function openStationScreen(
  phone: TestPhone,
  station: { name: string },
  screenName: 'History' | 'Firmware',
): Promise<void> {
  await phone.openStation(station);
  await clickButton(phone, screenName);
}

/** Joins the access point of `station` with no internet and opens its Dashboard. */
export async function connectDirectly(
  phone: TestPhone,
  station: TestStation,
): Promise<void> {
  await phone.joinAccessPoint(station, { hasMobileData: false });
  await clickButton(phone, 'Use Direct Connect');
  await expect(phone.page.getByText('Direct · Live')).toBeVisible();
}

/** Meets `station` directly, downloads its release on home Wi-Fi, and returns to its access point, on Firmware. */
export async function prepareDirectUpdate(
  phone: TestPhone,
  station: TestStation,
): Promise<void> {
  await connectDirectly(phone, station);
  await clickButton(phone, 'Firmware');
  await phone.joinHomeWifi();
  await expect(phone.page.getByText('Saved on this phone')).toBeVisible();
  await phone.joinAccessPoint(station, { serverCondition: 'unreachable' });
}

export async function confirmInstall(phone: TestPhone): Promise<void> {
  await clickButton(phone, 'Install');
  await clickButton(phone, 'Install now');
}

export function expectStage({ page }: TestPhone, name: string): Promise<void> {
  return expect(page.getByRole('listitem', { name })).toBeVisible();
}

export function expectHeading(
  { page }: TestPhone,
  name: string,
): Promise<void> {
  // An update takes several stages and a reconnect.
  return expect(page.getByRole('heading', { name })).toBeVisible({
    timeout: 40_000,
  });
}
