import { expect, type Page } from '@playwright/test';

import type { TestPhone } from '../../e2e/support/TestPhone';

export interface Layout {
  name: string;
  viewport: { width: number; height: number };
  fontScale: number;
}

export type ColorScheme = 'dark' | 'light';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const DEFAULT_LAYOUT: Layout = {
  name: '390-1x',
  viewport: REGULAR_PHONE,
  fontScale: 1,
};
export const TIGHTEST_LAYOUT: Layout = {
  name: '320-2x',
  viewport: SMALL_PHONE,
  fontScale: 2,
};
export const LAYOUTS: Layout[] = [
  DEFAULT_LAYOUT,
  { name: '320-1x', viewport: SMALL_PHONE, fontScale: 1 },
  { name: '390-2x', viewport: REGULAR_PHONE, fontScale: 2 },
  TIGHTEST_LAYOUT,
];
export const COLOR_SCHEMES: ColorScheme[] = ['dark', 'light'];

/** WATTKEEP_SCREENSHOT_VARIANTS is a regular expression over names such as `dark-320-2x`. */
export function isVariantSelected(
  colorScheme: ColorScheme,
  layout: Layout,
): boolean {
  return new RegExp(process.env.WATTKEEP_SCREENSHOT_VARIANTS ?? '').test(
    `${colorScheme}-${layout.name}`,
  );
}

/** Resolves when no box has moved for a few frames. Gives up on an endless animation. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 4;
    const MAX_FRAME_COUNT = 90;
    await document.fonts.ready;

    let previousGeometry = '';
    let stableFrameCount = 0;
    for (
      let index = 0;
      index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT;
      index += 1
    ) {
      await new Promise(requestAnimationFrame);
      const boxes = [
        ...document.querySelectorAll('div:not([role="progressbar"] *)'),
      ];
      const geometry = JSON.stringify(
        boxes.map(box => box.getBoundingClientRect()),
      );
      stableFrameCount =
        geometry === previousGeometry ? stableFrameCount + 1 : 0;
      previousGeometry = geometry;
    }
  });
}

export async function applyLayout(
  phone: TestPhone,
  { viewport, fontScale }: Layout,
): Promise<void> {
  await phone.page.setViewportSize(viewport);
  await phone.update({ fontScale });
  await expect(phone.page.locator('html')).toHaveAttribute(
    'data-font-scale',
    String(fontScale),
  );
  await waitForStableLayout(phone.page);
}
