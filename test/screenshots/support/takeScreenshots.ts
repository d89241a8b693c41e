import path from 'node:path';

import type { Browser } from '@playwright/test';

import type { TestPhone } from '../../e2e/support/TestPhone';
import { type Frame, writeContactSheet } from './contactSheet';
import { scrollThroughScreen } from './scrollThroughScreen';
import {
  applyLayout,
  COLOR_SCHEMES,
  isVariantSelected,
  LAYOUTS,
} from './variants';

export interface ScreenshotRequest {
  browser: Browser;
  phone: TestPhone;
  featureDirectory: string;
  stateName: string;
  prepare?(): Promise<unknown>;
}

/** Writes every frame of every selected variant, and one contact sheet per color scheme. */
export async function takeScreenshots({
  browser,
  phone,
  featureDirectory,
  stateName,
  prepare,
}: ScreenshotRequest): Promise<void> {
  const { page } = phone;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const frames: Frame[] = [];
    for (const layout of LAYOUTS.filter(candidate =>
      isVariantSelected(colorScheme, candidate),
    )) {
      await applyLayout(phone, layout);
      await prepare?.();
      await scrollThroughScreen(page, async frameIndex => {
        const caption = `${colorScheme}-${layout.name}.${frameIndex + 1}`;
        const filePath = path.join(
          featureDirectory,
          'frames',
          `${stateName}.${caption}.png`,
        );
        await page.screenshot({ path: filePath });
        frames.push({ caption, filePath });
      });
    }
    if (frames.length > 0) {
      await writeContactSheet(
        browser,
        path.join(featureDirectory, `${stateName}.${colorScheme}.png`),
        frames,
      );
    }
  }
}
