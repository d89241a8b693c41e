import { expect } from '@playwright/test';

import type { TestPhone } from './TestPhone';
import type { TestStation } from './TestStation';

/** Stops the telemetry and moves the clock until the open Dashboard shows Offline. The phone needs `hasFakeClock`. */
export async function silenceStation(
  station: TestStation,
  { page }: TestPhone,
): Promise<void> {
  await expect(page.getByText('Remote · Live')).toBeVisible();
  await station.setBehavior({ isSilent: true });
  // A frame that was already in transit restarts the 60 s.
  await expect(async () => {
    await page.clock.setSystemTime(
      (await page.evaluate(() => Date.now())) + 61_000,
    );
    await expect(page.getByText('This station is offline')).toBeVisible({
      timeout: 3_000,
    });
  }).toPass();
}
