import { expect, type Page } from '@playwright/test';

import { WIFI_NETWORKS } from '../../../dev/simulator/wifiNetworks';
import type { TestPhone } from './TestPhone';
import type { TestStation } from './TestStation';

/** Starts Add Station from Station List and joins the station's access point. */
export async function startAddStation(
  phone: TestPhone,
  station: TestStation,
): Promise<void> {
  await phone.page.getByRole('button', { name: 'Add Station' }).click();
  await expect(phone.page.getByText('Step 1 of 3')).toBeVisible();
  await phone.joinAccessPoint(station);
}

export async function enterCredentials(
  page: Page,
  { ssid, password }: { ssid: string; password: string } = WIFI_NETWORKS.home,
): Promise<void> {
  await page.getByRole('radio', { name: `${ssid}, secured` }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function joinNetwork(
  page: Page,
  network?: { ssid: string; password: string },
): Promise<void> {
  await enterCredentials(page, network);
  await page.getByRole('button', { name: 'Join' }).click();
}

export async function openDeviceInfo(
  phone: TestPhone,
  station: { name: string },
): Promise<void> {
  await phone.openStation(station);
  await phone.page.getByRole('button', { name: 'Device Info' }).click();
}
