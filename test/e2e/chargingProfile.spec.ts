import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const THUMB_SIZE = 26;

async function dragSlider(page: Page, name: string, value: number) {
  const slider = page.getByRole('slider', { name });
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = await slider.evaluate(element =>
    element.getBoundingClientRect(),
  );
  const x =
    THUMB_SIZE / 2 + ((value - min) / (max - min)) * (width - THUMB_SIZE);
  await slider.dragTo(slider, {
    sourcePosition: { x: x < width / 2 ? width - 1 : 1, y: height / 2 },
    targetPosition: { x, y: height / 2 },
    steps: 8,
  });
  await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}

test('acceptance check 7: 60 and 50 cannot be saved; 60 and 30 show as Custom', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phone = await openPhone();
  const { page } = phone;
  await phone.openStation(station);
  await page.getByRole('button', { name: 'Charging profile' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  const saveButton = page.getByRole('button', { name: 'Save' });

  await dragSlider(page, 'Charge ceiling', 60);
  await dragSlider(page, 'Discharge floor', 50);
  await expect(saveButton).toBeDisabled();
  await dragSlider(page, 'Discharge floor', 30);
  await saveButton.click();

  await expect(
    page.getByRole('button', { name: 'Charging profile' }),
  ).toContainText('Custom');
  expect((await station.getState()).telemetry).toMatchObject({
    maxChargePct: 60,
    minDischargePct: 30,
  });
});

test('a second phone shows the profile that the first one saved', async ({
  addStation,
  openPhone,
}) => {
  const station = await addStation();
  const phoneA = await openPhone();
  const phoneB = await openPhone();
  await phoneA.openStation(station);
  await phoneB.openStation(station);

  await phoneA.page.getByRole('button', { name: 'Charging profile' }).click();
  await phoneA.page.getByRole('radio', { name: 'Conservative' }).click();
  await phoneA.page.getByRole('button', { name: 'Save' }).click();

  await expect(
    phoneB.page.getByRole('button', { name: 'Charging profile' }),
  ).toContainText('Conservative');
});
